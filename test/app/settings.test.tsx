import {screen} from '@testing-library/react-native';
import {collectLicenses} from '../../dev/licenses/collectLicenses';
import licenses from '../../src/assets/licenses.json';
import {
  getControl,
  launchApp,
  openTab,
  relaunchApp,
  setForeground,
  tapControl,
  typeText,
} from '../support/appDriver';
import {createTestServices} from '../support/createTestServices';

async function openSettings(services = createTestServices()) {
  await launchApp(services);
  await openTab('Settings');
  return services;
}

async function openDefaultDose(drugName) {
  await openSettings();
  await tapControl(/^Default doses/);
  await tapControl(drugName);
}

test('the epinephrine interval survives a relaunch', async () => {
  await openSettings();
  await tapControl('3 min', 'radio');

  await relaunchApp();
  await openTab('Settings');

  expect(getControl('3 min', 'radio')).toBeChecked();
});

test('a default dose typed with a decimal comma is saved', async () => {
  await openDefaultDose(/^Atropine/);
  await typeText('First dose', '0,5');
  await tapControl('Save');

  expect(screen.getByText('0.5 mg')).toBeOnTheScreen();
});

test('an implausible default dose is rejected and stays in the field', async () => {
  await openDefaultDose(/^Epinephrine/);
  await typeText('First dose', '10');
  await tapControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter .* mg$/);
  expect(screen.getByDisplayValue('10')).toBeOnTheScreen();
});

test('closing a changed form asks first, and keeps the text', async () => {
  await openDefaultDose(/^Atropine/);
  await typeText('First dose', '0.5');
  await tapControl('Close');
  await tapControl('Keep editing');

  expect(screen.getByDisplayValue('0.5')).toBeOnTheScreen();
});

test('a blocked permission opens the system settings', async () => {
  const services = createTestServices();
  services.permissions.statuses.exactAlarms = 'blocked';
  await openSettings(services);

  await tapControl(/^Alarms & reminders/);

  expect(services.permissions.openedSettings).toEqual(['exactAlarms']);
});

test('permission states are read again on return to the app', async () => {
  const services = await openSettings();
  await setForeground(false);
  services.permissions.statuses.notifications = 'blocked';
  await setForeground(true);

  expect(getControl(/^Notifications/)).toHaveTextContent(/Turn on/);
});

test('a missing offline model can be downloaded', async () => {
  const services = createTestServices();
  services.speechRecognizer.state.modelStatus = 'downloadable';
  await openSettings(services);

  await tapControl(/^Offline speech/);

  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

test('deleting all data returns to the first launch', async () => {
  const services = await openSettings();
  await tapControl(/^Delete all data/);
  await tapControl('Delete everything');

  expect(services.storage.getString('settings')).toBeUndefined();
  expect(getControl('Skip')).toBeOnTheScreen();
});

test('a failed deletion is reported', async () => {
  const services = await openSettings();
  services.storage.failWrites();
  await tapControl(/^Delete all data/);
  await tapControl('Delete everything');

  expect(screen.getByText('Could not delete. Try again.')).toBeOnTheScreen();
});

test('About shows the version and the text of a license', async () => {
  await openSettings();
  await tapControl('About');
  await tapControl(/^rxjs/);

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  expect(screen.getByText(/Apache License/)).toBeOnTheScreen();
});

test('the bundled licenses match the dependencies (regenerate with npm run licenses)', () => {
  expect(licenses).toEqual(collectLicenses());
});
