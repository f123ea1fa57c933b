import {screen} from '@testing-library/react-native';
import {launchApp, relaunchApp, tapControl} from '../support/appDriver';
import {createTestServices} from '../support/createTestServices';

function launchFirstTime() {
  const services = createTestServices({settings: null});
  services.permissions.statuses.microphone = 'requestable';
  return launchApp(services);
}

test('the first launch states the privacy promise and the limit of the app', async () => {
  await launchFirstTime();

  expect(screen.getByText('Everything stays on this phone')).toBeOnTheScreen();
  expect(
    screen.getByText(/does not replace clinical judgment/),
  ).toBeOnTheScreen();
});

test('continuing requests the permissions', async () => {
  const services = await launchFirstTime();
  await tapControl('Allow and continue');

  expect(services.permissions.statuses.microphone).toBe('granted');
});

test('Skip requests nothing', async () => {
  const services = await launchFirstTime();
  await tapControl('Skip');

  expect(services.permissions.statuses.microphone).toBe('requestable');
});

test('the second launch opens the tabs', async () => {
  await launchFirstTime();
  await tapControl('Skip');
  await relaunchApp();

  expect(screen.getByLabelText('Codes')).toBeOnTheScreen();
});
