const MINUTE_MS = 60_000;

module.exports = async phone => {
  await phone.loadSampleData();
  await phone.openTab('Critical Care');
  await phone.tapControl(/switch bed/);
  await phone.captureState('list');
  await phone.tapControl('Edit Bed 4');
  await phone.typeText('Dosing weight', '100');
  await phone.captureState('weight-change');
  await phone.tapControl('Remove bed');
  await phone.captureState('remove');
  await phone.tapControl('Cancel');

  await phone.tapControl(/switch bed/);
  await phone.tapControl('Add bed');
  await phone.typeText('Bed or room', '7');
  await phone.typeText('Dosing weight', '0');
  await phone.tapControl('Save');
  await phone.captureState('error');
  await phone.typeText('Bed or room', 'CVICU 2214 W');
  await phone.typeText('Dosing weight', '102.5');
  await phone.tapControl('Save');
  await phone.captureState('long-label');

  await phone.advanceClock(120 * MINUTE_MS);
  await phone.tapControl(/switch bed/);
  await phone.captureState('overdue');
};
