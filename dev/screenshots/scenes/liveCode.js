module.exports = async phone => {
  const {advanceClock, captureState, speakPhrase, tapControl} = phone;

  await phone.skipOnboarding();
  await tapControl('Start Code');
  await captureState('started');

  await advanceClock(20_000);
  await phone.longPressControl('Epi');
  await advanceClock(86_000);
  await captureState('charge');
  await advanceClock(20_000);
  await captureState('overdue');

  await tapControl('Pulse Check');
  await advanceClock(4_000);
  await captureState('pulseCheck');
  await tapControl('Close pulse check');
  await advanceClock(8_000);
  await captureState('longPause');

  await tapControl('Pulse Check');
  await tapControl('VF');
  await captureState('energy');
  await tapControl('Shock delivered');
  await phone.waitForText('Cycle 2');
  await advanceClock(30_000);
  await speakPhrase('patient is intubated');
  await advanceClock(12_000);
  await speakPhrase('give amiodarone 300');
  await advanceClock(9_000);
  await speakPhrase('amiodarone 300 is in');
  await captureState('running');

  await advanceClock(70_000);
  await speakPhrase('give 2 grams of magnesium');
  await speakPhrase('can somebody call the family');
  await speakPhrase('they are in the waiting room down the hall on the left');
  await captureState('epinephrineDue');
  await tapControl('Undo');
  await captureState('undone');

  await tapControl('ROSC');
  await captureState('postRoscRhythms');
  await tapControl('Sinus tachycardia');
  await advanceClock(125_000);
  await phone.callControl('setPermission', 'microphone', 'blocked');
  await captureState('rosc');

  await tapControl('More');
  await tapControl('Procedure timer');
  await tapControl('Central line');
  await advanceClock(42_000);
  await phone.callControl('setWritesFailing', true);
  await phone.longPressControl('Calcium');
  await captureState('timerAndUnsaved');
  await phone.longPressControl('Bicarb');
  await tapControl('Undo');
  await captureState('timerAndUndone');
  await phone.callControl('setWritesFailing', false);

  await tapControl('Pulse Check');
  await tapControl('VT');
  await captureState('vtPulse');
  await tapControl('No pulse');
  await tapControl('Shock delivered');
  await phone.waitForText('Cycle 3');

  await phone.getControl('ROSC').waitFor();
  await advanceClock(3_900_000);
  await captureState('overOneHour');
  await tapControl('Full log');
  await captureState('fullLog');
};
