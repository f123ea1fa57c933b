import type * as NativePermissions from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@services/Permissions';
import type {DevicePlatform} from './DevicePlatform';

type NativeStatus = NativePermissions.PermissionStatus;

type PermissionHandler = {
  check(): Promise<NativeStatus>;
  request(): Promise<NativeStatus>;
};

const STATUSES: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

const SETTINGS_PAGES = {
  microphone: 'application',
  speechRecognition: 'application',
  notifications: 'notifications',
  exactAlarms: 'alarms',
} as const;

function createHandlers(
  library: typeof NativePermissions,
  {os}: DevicePlatform,
): Partial<Record<PermissionName, PermissionHandler>> {
  const {ANDROID, IOS} = library.PERMISSIONS;

  const createHandler = (permission: NativePermissions.Permission) => ({
    check: () => library.check(permission),
    request: () => library.request(permission),
  });
  const notifications = {
    check: async () => (await library.checkNotifications()).status,
    request: async () =>
      (await library.requestNotifications(['alert', 'sound'])).status,
  };
  // Exact alarms have no system prompt, only a settings page.
  const checkExactAlarms = async () =>
    (await library.canScheduleExactAlarms()) ? 'granted' : 'blocked';

  return os === 'ios'
    ? {
        microphone: createHandler(IOS.MICROPHONE),
        speechRecognition: createHandler(IOS.SPEECH_RECOGNITION),
        notifications,
      }
    : {
        microphone: createHandler(ANDROID.RECORD_AUDIO),
        notifications,
        exactAlarms: {check: checkExactAlarms, request: checkExactAlarms},
      };
}

export function createPermissions(
  library: typeof NativePermissions,
  platform: DevicePlatform,
): Permissions {
  const handlers = createHandlers(library, platform);
  // Android reports `blocked` only from a request; a check returns `denied`.
  const blockedNames = new Set<PermissionName>();

  async function queryStatus(
    name: PermissionName,
    method: keyof PermissionHandler,
  ): Promise<PermissionStatus> {
    const handler = handlers[name];
    if (!handler) {
      return 'notApplicable';
    }
    const status = STATUSES[await handler[method]()];
    if (status === 'blocked') {
      blockedNames.add(name);
    } else if (status === 'granted' || method === 'request') {
      blockedNames.delete(name);
    }
    return blockedNames.has(name) ? 'blocked' : status;
  }

  return {
    getStatus: name => queryStatus(name, 'check'),
    request: name => queryStatus(name, 'request'),
    openSettings: name => library.openSettings(SETTINGS_PAGES[name]),
  };
}
