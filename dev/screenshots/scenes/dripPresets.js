module.exports = async phone => {
  await phone.skipOnboarding();
  await phone.openTab('Critical Care');
  await phone.tapControl('Add bag');
  await phone.tapControl('Edit presets');
  await phone.waitForText('Hospitals differ');
  await phone.captureState('list');
  await phone.tapControl(/^Heparin/);
  await phone.captureState('edit');
  await phone.tapControl('Close');
  await phone.tapControl('Restore built-in presets');
  await phone.captureState('restore');
  await phone.tapControl('Cancel');
  await phone.tapControl('Add preset');
  await phone.typeText('Drug', 'heparin');
  await phone.tapControl('Save');
  await phone.captureState('error');
};
