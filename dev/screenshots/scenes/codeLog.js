const MAX_SCROLL_COUNT = 40;
const ROOM_TALK = [
  'can somebody call the family',
  'watch the cables',
  'who is next on the chest',
];

const LONG_NOTE =
  'Attending at bedside, the chaplain is with the family in the quiet room, and the night supervisor is on the way. '.repeat(
    3,
  );

/** Runs in the page. Makes the records whose key contains `keyPart` unreadable. */
function corruptRecords(keyPart) {
  const {storage} = globalThis.devControls.services;
  storage
    .getAllKeys()
    .filter(key => key.includes(keyPart))
    .forEach(key => storage.setString(key, '{'));
}

module.exports = async phone => {
  const {captureState, tapControl, typeText, page} = phone;
  const tapText = text =>
    page.getByText(text, {exact: true}).filter({visible: true}).last().click();

  /** The log is virtualized, so a row is rendered only after scrolling towards it. */
  async function tapRow(text) {
    const row = page.getByText(text, {exact: true}).filter({visible: true});
    await page.mouse.move(180, 450);
    for (
      let count = 0;
      count < MAX_SCROLL_COUNT && (await row.count()) === 0;
      count += 1
    ) {
      await page.mouse.wheel(0, 200);
      await page.waitForTimeout(100);
    }
    await row.last().click();
  }
  async function captureEdit(stateName, description) {
    await tapRow(description);
    await captureState(stateName);
    await tapControl('Close');
  }

  await phone.skipOnboarding();
  await phone.loadSampleData();
  await tapText('02:12');
  await captureState('ended');

  await captureEdit('editAccess', 'IO, right tibia');
  await captureEdit('editShock', 'Shock 2 · 200 J');

  await tapRow('Voice · Heard 3 times');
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
  await tapRow('family is in the waiting room');
  await typeText('Note', 'lidocaine 100 mg given');
  await captureState('conversion');
  await tapControl('Close');
  await tapControl('Discard');

  await captureEdit('voided', 'Sodium bicarbonate 50 mEq');
  await captureState('marks');

  await tapControl('Add past event');
  await captureState('add');
  await tapControl('Epinephrine');
  await typeText('Time', '02:16');
  await captureState('nearbyDose');
  await tapControl('Close');
  await tapControl('Discard');
  await tapControl('Add past event');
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
  await tapControl('Close');
  await phone.callControl('setWritesFailing', false);
  await tapControl('Back');
  await tapControl('Note');
  await typeText('Note', LONG_NOTE);
  await tapControl('Save note');
  await tapControl('Full log');
  await captureState('longText');
  await tapControl('Back');
  await tapControl('End Code');
  await tapControl('Death', 'radio');
  await tapControl('End and review');
  await phone.waitForText('Add past event');

  await page.evaluate(corruptRecords, '/event/');
  await phone.callControl('relaunchApp');
  await tapText('02:12');
  await captureState('empty');
  await tapControl('Back');
  await page.evaluate(corruptRecords, '/record');
  await tapText('03:12');
  await captureState('unavailable');
};
