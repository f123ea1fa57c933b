import {PERMISSIONS} from 'react-native-permissions/mock';
import {createPermissions} from '@adapters/createPermissions';
import {ANDROID_14, IOS_18} from './support/platforms';

function createHarness(platform) {
  const library = {
    PERMISSIONS,
    check: jest.fn(async () => 'denied'),
    request: jest.fn(async () => 'blocked'),
    requestNotifications: jest.fn(async () => ({status: 'granted'})),
    canScheduleExactAlarms: async () => false,
    openSettings: jest.fn(),
  };
  return {library, permissions: createPermissions(library, platform)};
}

test.each([
  [IOS_18, 'microphone', 'requestable'],
  [IOS_18, 'speechRecognition', 'requestable'],
  [IOS_18, 'exactAlarms', 'notApplicable'],
  [ANDROID_14, 'speechRecognition', 'notApplicable'],
  [ANDROID_14, 'exactAlarms', 'blocked'],
])('on a new %j install, %s is %s', async (platform, name, status) => {
  expect(await createHarness(platform).permissions.getStatus(name)).toBe(
    status,
  );
});

test('stays blocked on Android after a blocked request', async () => {
  const {permissions} = createHarness(ANDROID_14);
  await permissions.request('microphone');

  expect(await permissions.getStatus('microphone')).toBe('blocked');
});

test('reports a grant made in the system settings', async () => {
  const {permissions, library} = createHarness(ANDROID_14);
  await permissions.request('microphone');
  library.check.mockResolvedValue('granted');

  expect(await permissions.getStatus('microphone')).toBe('granted');
});

test('requests notifications with sound', async () => {
  const {permissions, library} = createHarness(IOS_18);

  expect(await permissions.request('notifications')).toBe('granted');
  expect(library.requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

test('opens the settings page of exact alarms', async () => {
  const {permissions, library} = createHarness(ANDROID_14);
  await permissions.openSettings('exactAlarms');

  expect(library.openSettings).toHaveBeenCalledWith('alarms');
});
