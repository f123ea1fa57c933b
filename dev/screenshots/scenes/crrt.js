const MINUTE_MS = 60_000;

module.exports = async phone => {
  const {captureState, tapControl, typeText, page} = phone;
  const scrollToText = text =>
    page
      .getByText(text, {exact: true})
      .last()
      .evaluate(element => element.scrollIntoView({block: 'start'}));

  async function openCrrt() {
    await phone.openTab('Critical Care');
    await phone.openTab('CRRT');
  }

  async function dismissBanners() {
    while (await phone.getControl('Dismiss').isVisible()) {
      await tapControl('Dismiss');
    }
  }

  await phone.skipOnboarding();
  await openCrrt();
  await captureState('empty');
  await typeText('Goal net balance', '1,000');
  await captureState('error');
  await typeText('Goal net balance', '1000');
  await typeText('Balance to date', '250');
  await captureState('balance-sign');
  await typeText('Balance to date', '0');
  await typeText('Hours remaining', '20');
  await typeText('Urine', '150');
  await captureState('below-goal');
  await typeText('Maintenance IV', '200');
  await tapControl('Save plan');
  await phone.advanceClock(60 * MINUTE_MS);
  await scrollToText('Goal net balance');
  await dismissBanners();
  await captureState('stale');

  await phone.loadSampleData();
  await openCrrt();
  await dismissBanners();
  await captureState('plan');
  await scrollToText('In and out');
  await captureState('in-and-out');
  await scrollToText('Scheduled');
  await captureState('scheduled');
  await scrollToText('Add bag');
  await captureState('bags');
  await tapControl('Add bag');
  await tapControl('Save');
  await captureState('bag-sheet');
  await tapControl('Close');
  await scrollToText('How it adds up');
  await captureState('breakdown');

  await typeText('Hours remaining', '4');
  await captureState('above-limit');
  await typeText('Downtime', '240');
  await captureState('insufficient-time');
  await tapControl('Discard changes');
  await captureState('discard');
  await tapControl('Discard');

  await tapControl('Add intake or output');
  await tapControl('Add');
  await captureState('line-sheet');
  await tapControl('Close');
  await tapControl('Add volume');
  await typeText('Volume', '500');
  await typeText('Name (optional)', 'Albumin 5% before the paracentesis');
  await captureState('volume-sheet');
  await tapControl('Save');

  await phone.advanceClock(10 * MINUTE_MS);
  await scrollToText('Remove');
  await dismissBanners();
  await captureState('older-balance');
  await phone.advanceClock(30 * MINUTE_MS);
  await dismissBanners();
  await captureState('empty-drip');
  await phone.advanceClock(10 * MINUTE_MS);
  await scrollToText('Window ends');
  await captureState('stale-alert');
  await dismissBanners();
  await scrollToText('Goal net balance');
  await captureState('drips-changed');
  await tapControl('Update balance');
  await captureState('balance-sheet');
  await tapControl('Close');

  await phone.advanceClock(20 * 60 * MINUTE_MS);
  await scrollToText('Goal net balance');
  await dismissBanners();
  await captureState('ended');
  await tapControl('Start next window');
  await captureState('next-window-sheet');
};
