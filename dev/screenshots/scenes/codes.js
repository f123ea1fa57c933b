module.exports = async phone => {
  const {captureState, tapControl} = phone;

  await phone.skipOnboarding();
  await phone.waitForText('No codes yet');
  await captureState('empty');

  await phone.loadSampleData();
  await phone.waitForText('Transferred');
  await captureState('full');
  await tapControl('Delete the 21:47 code');
  await captureState('delete');
  await tapControl('Cancel');

  await tapControl('Start Code');
  await phone.longPressControl('Epi');
  await phone.advanceClock(95_000);
  await tapControl('Back');
  await captureState('active');
};
