module.exports = async phone => {
  const {captureState, tapControl, page} = phone;
  const tapRow = title => page.getByText(title, {exact: true}).last().click();

  await phone.waitForText('Skip');
  await captureState('welcome');
  await phone.skipOnboarding();
  await phone.openTab('Settings');
  await captureState('top');

  await phone.callControl('setPermission', 'microphone', 'requestable');
  await phone.callControl('setPermission', 'exactAlarms', 'blocked');
  await page.getByText('Delete all data').scrollIntoViewIfNeeded();
  await captureState('denied');
  await tapRow('Delete all data');
  await captureState('delete');
  await tapControl('Cancel');

  await tapRow('Speech language');
  await captureState('language');
  await tapControl('Close');

  await tapRow('Default doses');
  await captureState('doses');
  await tapRow('Amiodarone');
  await phone.typeText('First dose', '3,000');
  await tapControl('Save');
  await captureState('doseError');
  await tapControl('Close');
  await captureState('discard');
  await tapControl('Discard');
  await tapControl('Back');

  await tapRow('About');
  await captureState('about');
  await tapRow('Inter');
  await captureState('license');
};
