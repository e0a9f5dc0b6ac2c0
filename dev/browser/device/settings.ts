import type {
  AuthenticationResult,
  PermissionStatus,
  PurchaseResult,
} from '../../../apps/mobile/src/native';

/** The switches of the simulated device. */
export interface DeviceSettings {
  isOnline: boolean;
  camera: PermissionStatus;
  microphone: PermissionStatus;
  notifications: PermissionStatus;
  /** `prompt` shows a dialog, and an authentication result answers without one. */
  biometrics: 'prompt' | 'notEnrolled' | AuthenticationResult;
  billing: PurchaseResult['status'] | 'unavailable';
  /** `browser` uses the Web Speech API, which can send audio to the browser's vendor. */
  speech: 'typed' | 'browser' | 'unavailable';
  clockOffsetMs: number;
}

export const SETTINGS_STORAGE_KEY = 'device:settings';

export const DEFAULT_SETTINGS: DeviceSettings = {
  isOnline: true,
  camera: 'granted',
  microphone: 'granted',
  notifications: 'granted',
  biometrics: 'prompt',
  billing: 'purchased',
  speech: 'typed',
  clockOffsetMs: 0,
};
