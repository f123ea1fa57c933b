module.exports = async phone => {
  const {captureState, page} = phone;

  await phone.skipOnboarding();
  await phone.openTab('Settings');
  await phone.tapControl(/^Try voice/);
  await captureState('listening');
  await phone.speakPhrase(
    'okay shark delivered at two hundred back on the chest and give happy',
  );
  await captureState('result');

  await phone.callControl('setPermission', 'microphone', 'blocked');
  await captureState('denied');
  await page.getByText('Fix').click();
  await captureState('remedy');
};
