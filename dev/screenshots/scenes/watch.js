module.exports = async phone => {
  const setConnected = isConnected =>
    phone.page.evaluate(
      value =>
        globalThis.devControls.services.simulatedWatch.setConnected(value),
      isConnected,
    );
  const tapWatch = action =>
    phone.page.evaluate(
      value =>
        globalThis.devControls.services.simulatedWatch.client.tapAction(value),
      action,
    );
  const showRow = title =>
    phone.page
      .getByText(title)
      .evaluate(element => element.scrollIntoView({block: 'center'}));

  await phone.skipOnboarding();
  await phone.openTab('Settings');
  await showRow('Watch connected');
  await phone.captureState('settings-connected');
  await setConnected(false);
  await showRow('Watch not connected');
  await phone.captureState('settings-unreachable');

  await setConnected(true);
  await phone.openTab('Codes');
  await phone.tapControl('Start Code');
  await setConnected(false);
  await phone.advanceClock(40_000);
  await tapWatch('epinephrine');
  await tapWatch('pulseCheck');
  await tapWatch('shock');
  await phone.advanceClock(30_000);
  await phone.captureState('live-unreachable');
  await setConnected(true);
  await phone.captureState('live-reconnected');
};
