module.exports = async phone => {
  const {captureState, tapControl} = phone;

  /** Taps each of `names`, captures the sheet and closes it. */
  async function captureSheet(stateName, ...names) {
    for (const name of names) {
      await tapControl(name);
    }
    await captureState(stateName);
    await tapControl('Close');
  }

  await phone.skipOnboarding();
  await tapControl('Start Code');
  await captureSheet('start', /^\d\d:\d\d$/);
  await phone.longPressControl('Epi');
  await captureSheet('secondDose', 'Epi');
  await phone.advanceClock(190_000);

  await captureSheet('dose', 'Epi');
  await captureSheet('calcium', 'Calcium');
  await captureSheet('shock', 'Shock');
  await captureSheet('fluid', 'Fluid');
  await captureSheet('airway', 'Airway');
  await captureSheet('access', 'Access');
  await captureSheet('note', 'Note');
  await captureSheet('more', 'More');
  await captureSheet('drugs', 'More', 'Other drugs');
  await captureSheet('timer', 'More', 'Procedure timer');
  await captureSheet('vitalSigns', 'More', 'Vital signs');
  await captureSheet('electricalTherapy', 'More', 'Electrical therapy');
  await tapControl('More');
  await tapControl('Hs and Ts');
  await captureState('causesUnanswered');
  await phone.page.getByRole('radio', {name: 'Treated'}).first().click();
  await captureSheet('causes');
  await captureSheet('end', 'End Code');

  await tapControl('Epi');
  await phone.typeText('Dose', '10');
  await tapControl('Log');
  await captureState('unusualDose');
};
