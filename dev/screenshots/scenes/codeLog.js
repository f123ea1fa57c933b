const ROOM_TALK = [
  'can somebody call the family',
  'watch the cables',
  'who is next on the chest',
];

module.exports = async phone => {
  const {captureState, tapControl, typeText, page} = phone;
  const tapText = text =>
    page.getByText(text, {exact: true}).filter({visible: true}).last().click();

  async function captureEdit(stateName, description) {
    await tapText(description);
    await captureState(stateName);
    await tapControl('Close');
  }

  await phone.skipOnboarding();
  await phone.loadSampleData();
  await tapText('02:12');
  await captureState('ended');
  await tapControl('Debrief', 'tab');
  await captureState('debrief');
  await tapControl('Log', 'tab');

  await page.getByText('Voice · Heard 3 times').click();
  await captureState('editDrug');
  await page
    .getByText('How it was logged')
    .evaluate(node => node.scrollIntoView());
  await captureState('mentions');
  await typeText('Dose', '10');
  await tapControl('Save');
  await captureState('secondLook');
  await tapControl('Close');
  await tapControl('Discard');
  await captureEdit('editShock', 'Shock 2 · 200 J');
  await captureEdit('editAccess', 'IO, right tibia');
  await captureEdit('voided', 'Sodium bicarbonate 50 mEq');
  await captureState('marks');

  await tapText('family is in the waiting room');
  await typeText('Note', 'lidocaine 100 mg given');
  await captureState('conversion');
  await tapControl('Close');
  await tapControl('Discard');

  await tapControl('Add past event');
  await captureState('add');
  await tapControl('Fluid');
  await tapControl('Normal saline');
  await typeText('Time', '04:40');
  await captureState('timeError');
  await tapControl('Close');
  await tapControl('Discard');

  await tapControl('Code options');
  await captureState('menu');
  await tapText('Times and outcome');
  await captureState('times');
  await tapControl('Close');
  await tapControl('Code options');
  await tapText('Details');
  await captureState('details');
  await tapControl('Close');

  await tapText('2 entries to check');
  await captureState('reviewOrder');
  await tapControl('Close');
  await tapControl('Back');

  await tapText('21:47');
  await tapText('Missing: airway confirmation');
  await captureState('gaps');
  await tapControl('Done');
  await tapControl('Back');

  await tapControl('Start Code');
  await tapControl('Full log');
  for (const phrase of ROOM_TALK) {
    await phone.advanceClock(7000);
    await phone.speakPhrase(phrase);
  }
  await phone.callControl('setWritesFailing', true);
  await phone.speakPhrase('patient is intubated');
  await captureState('active');
  await tapText('3 entries to check');
  await captureState('reviewNote');
};
