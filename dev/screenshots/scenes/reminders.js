const MINUTE_MS = 60_000;

module.exports = async phone => {
  const {captureState, tapControl, typeText} = phone;

  async function openReminders() {
    await phone.openTab('Critical Care');
    await phone.openTab('Reminders');
  }

  await phone.skipOnboarding();
  await openReminders();
  await captureState('empty');
  await tapControl('Add reminder');
  await tapControl('Save');
  await captureState('error');
  await typeText(
    'Title',
    'Call the renal fellow about the post-filter calcium and the citrate rate',
  );
  await tapControl('15 min', 'radio');
  await tapControl('Every 4 h', 'radio');
  await captureState('sheet');
  await tapControl('Save');
  await phone.advanceClock(20 * MINUTE_MS);
  await captureState('overdue');
  await phone.openTab('Codes');
  await tapControl('Start Code');
  await phone.waitForText('Cycle 1');
  await captureState('during-code');

  await phone.loadSampleData();
  await openReminders();
  await captureState('full');
  await tapControl('Done: Turn and reposition', 'checkbox');
  await captureState('done');
  await tapControl(/^Ionized calcium/);
  await captureState('edit');
};
