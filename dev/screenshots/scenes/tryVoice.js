module.exports = async phone => {
  const {captureState, page} = phone;
  const options = {maxTextScale: 1.3};

  await phone.skipOnboarding();
  await phone.openTab('Settings');
  await phone.tapControl(/^Try voice/);
  await captureState('listening', options);
  await phone.speakPhrase(
    'okay shark delivered at two hundred back on the chest and give happy',
  );
  await captureState('result', options);

  await phone.callControl('setPermission', 'microphone', 'blocked');
  await captureState('denied', options);
  await page.getByText('Fix').click();
  await captureState('remedy');
};
