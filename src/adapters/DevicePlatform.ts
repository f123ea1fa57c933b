export type DevicePlatform = {
  os: 'ios' | 'android';
  /** The major iOS version, or the Android API level. */
  version: number;
};
