const MINUTE_MS = 60_000;
const LONG_CODE_CYCLE_COUNT = 80;

/** Speaks about three hours of VF cycles into the active code. */
function speakLongCode(cycleCount) {
  const {advanceClock, emitTranscript} = globalThis.devControls;
  for (let cycle = 0; cycle < cycleCount; cycle += 1) {
    advanceClock(120_000);
    emitTranscript('hold compressions');
    advanceClock(cycle % 9 === 4 ? 25_000 : 7000);
    emitTranscript(cycle % 6 === 0 ? 'shock delivered' : 'pea');
    emitTranscript('resume compressions');
    if (cycle % 2 === 0) {
      emitTranscript('epi is in');
    }
  }
}

module.exports = async phone => {
  const {captureState, tapControl, page} = phone;
  const findText = text =>
    page.getByText(text, {exact: true}).filter({visible: true}).last();
  const scrollToText = text =>
    findText(text).evaluate(node => node.scrollIntoView());

  await phone.skipOnboarding();
  await phone.loadSampleData();
  await findText('02:12').click();
  await phone.openTab('Debrief');
  await captureState('vf');
  await scrollToText('Totals');
  await captureState('totals');
  await scrollToText('Key times');
  await captureState('keyTimes');

  await tapControl('Share summary');
  await captureState('shareText');
  await phone.openTab('PDF');
  await captureState('sharePdf');
  await scrollToText('Totals');
  await captureState('sharePdfEvents');
  await phone.openTab('CSV');
  await page.getByRole('switch').last().click();
  await captureState('shareCsv');
  await page.evaluate(() => {
    globalThis.devControls.services.sharing.shareCsv = () =>
      Promise.reject(new Error('storage is full'));
  });
  await tapControl('Share CSV');
  await captureState('shareFailed');
  await tapControl('Back');
  await tapControl('Back');

  await findText('21:47').click();
  await phone.openTab('Debrief');
  await captureState('asystole');
  await tapControl('Share summary');
  await captureState('shareChecked');
  await tapControl('Back');
  await tapControl('Back');

  await tapControl('Start Code');
  await phone.advanceClock(2 * MINUTE_MS);
  await tapControl('Full log');
  await phone.openTab('Debrief');
  await captureState('empty');
  await page.evaluate(speakLongCode, LONG_CODE_CYCLE_COUNT);
  await phone.speakPhrase('we have a pulse');
  await phone.advanceClock(10 * MINUTE_MS);
  await captureState('threeHours');
};
