export type PermissionStatus = 'granted' | 'denied' | 'undetermined' | 'unavailable';

/** On iOS, `microphone` includes speech recognition. */
export type DevicePermission = 'camera' | 'microphone';

export interface Permissions {
  /** Prompts only while the system still allows a prompt. */
  requestPermission: (permission: DevicePermission) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}
