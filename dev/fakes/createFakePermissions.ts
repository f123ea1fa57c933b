import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@services/Permissions';

export type FakePermissions = ReturnType<typeof createFakePermissions>;

/** Every permission starts granted, and the user accepts every prompt. */
export function createFakePermissions() {
  const statuses: Record<PermissionName, PermissionStatus> = {
    microphone: 'granted',
    speechRecognition: 'granted',
    notifications: 'granted',
    exactAlarms: 'granted',
  };
  const openedSettings: PermissionName[] = [];

  const permissions: Permissions = {
    getStatus: async name => statuses[name],
    async request(name) {
      if (statuses[name] === 'requestable') {
        statuses[name] = 'granted';
      }
      return statuses[name];
    },
    async openSettings(name) {
      openedSettings.push(name);
    },
  };

  return {...permissions, statuses, openedSettings};
}
