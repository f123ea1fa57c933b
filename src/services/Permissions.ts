export const PERMISSION_NAMES = [
  'microphone',
  'speechRecognition',
  'notifications',
  'exactAlarms',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

export type PermissionStatus =
  | 'granted'
  /** Not granted; `request` can still show the system prompt. */
  | 'requestable'
  /** Not granted; only the system settings can change it. */
  | 'blocked'
  /** The platform has no such permission. */
  | 'notApplicable';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(name: PermissionName): Promise<void>;
}
