import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { DateTimePicker } from './dateTimePicker';
import type { DeviceLocale } from './locale';
import type { Notifier } from './notifier';
import type { EventSource, Observable, Unsubscribe } from './observable';
import type { Permissions } from './permissions';
import type { ImagePicker, PhotoStore } from './photos';
import type { ShareFile } from './sharing';
import type { SpeechRecognizer } from './speech';
import type { KeyValueStore, Sqlite } from './storage';

export interface Clock {
  now: () => Date;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

/** Everything outside the app's own code. An entry point hands these to `<App>`. */
export interface Services {
  apiBaseUrl: string;
  appInfo: { platform: string; version: string };
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  clock: Clock;
  /** Milliseconds from an arbitrary origin. Setting the device's clock does not affect it. */
  getMonotonicMs: () => number;
  /** Returns a UUID. */
  generateId: () => string;
  getDeviceLocale: () => DeviceLocale;
  isOnline: Observable<boolean>;
  lifecycle: Observable<LifecycleState>;
  /** Deep link URLs. The first subscriber receives the one that launched the app. */
  deepLinks: EventSource<string>;
  /** A fatal error ends the process only after `handler` has had a short time to finish. */
  handleUncaughtErrors: (handler: (error: unknown) => Promise<void>) => Unsubscribe;
  sqlite: Sqlite;
  preferences: KeyValueStore;
  keychain: KeyValueStore;
  openPhotoStore: (userId: string) => PhotoStore;
  imagePicker: ImagePicker;
  permissions: Permissions;
  notifier: Notifier;
  biometrics: Biometrics;
  speech: SpeechRecognizer;
  billing: Billing;
  shareFile: ShareFile;
  DateTimePicker: DateTimePicker;
}
