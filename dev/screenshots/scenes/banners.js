const HOUR_MS = 3_600_000;

module.exports = async phone => {
  await phone.skipOnboarding();
  await phone.tapControl('Start Code');
  await phone.waitForText('Cycle 1');
  await phone.page.evaluate(changeMs => {
    const {services, setClock} = globalThis.devControls;
    setClock(services.clock.getNowMs() + changeMs);
  }, -HOUR_MS);
  await phone.waitForText('The phone’s clock changed');
  await phone.captureState('clock-changed');
  await phone.tapControl('Dismiss');

  await phone.callControl('setWritesFailing', true);
  await phone.speakPhrase('epi is in');
  await phone.tapControl('Back');
  await phone.captureState('unsaved');

  await phone.callControl('setWritesFailing', false);
  await phone.page.evaluate(() =>
    globalThis.devControls.services.storage.setString('settings', '{'),
  );
  await phone.callControl('relaunchApp');
  await phone.waitForText('can’t be opened');
  await phone.captureState('unreadable');
};
