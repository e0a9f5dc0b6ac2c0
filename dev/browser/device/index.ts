import { SIGN_IN_DEEP_LINK_PREFIX } from '@homnay/contracts';

import { version } from '../../../apps/mobile/package.json';
import { savePendingEmail } from '../../../apps/mobile/src/auth';
import {
  createBufferedEmitter,
  createObservable,
  type DeviceLocale,
  type LifecycleState,
  type MutableObservable,
  type Services,
  type Unsubscribe,
} from '../../../apps/mobile/src/native';
import { createBilling } from './billing';
import { createBiometrics } from './biometrics';
import { DateTimePicker } from './DateTimePicker';
import { createImagePicker } from './imagePicker';
import { createLifecycle } from './lifecycle';
import { createNetwork } from './network';
import { createNotificationCenter, type NotificationCenter } from './notifier';
import { createPermissions } from './permissions';
import { createPhotoStore } from './photoStore';
import { DEFAULT_SETTINGS, SETTINGS_STORAGE_KEY, type DeviceSettings } from './settings';
import { downloadFile } from './sharing';
import { createSpeechRecognizer } from './speech';
import { createSqlite } from './sqlite';
import { createKeyValueStore, createPersistentState, type PersistentState } from './storage';

/** A simulated phone: the services for `<App>`, and the controls for the panel and browser tests. */
export interface Device extends Omit<NotificationCenter, 'notifier'> {
  services: Services;
  settings: PersistentState<DeviceSettings>;
  lifecycle: MutableObservable<LifecycleState>;
  queuedPhotoUris: MutableObservable<string[]>;
  queuedSpeech: MutableObservable<string>;
  advanceClock: (durationMs: number) => void;
  openSignInLink: (token: string) => void;
  /** Opens a sign-in link as if the app had requested it for `email`. */
  signIn: (email: string, token: string) => Promise<void>;
}

declare global {
  interface Window {
    /** Set in the window that runs the app. */
    device?: Device;
  }
}

function getDeviceLocale(): DeviceLocale {
  return {
    languageCodes: navigator.languages.map(tag => tag.replace(/-.*/, '')),
    region: /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? null,
    currency: null,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

function handleUncaughtErrors(handler: (error: unknown) => Promise<void>): Unsubscribe {
  const handleError = (event: ErrorEvent): void => void handler(event.error);
  window.addEventListener('error', handleError);
  return () => window.removeEventListener('error', handleError);
}

export function createDevice(apiBaseUrl: string): Device {
  const settings = createPersistentState(SETTINGS_STORAGE_KEY, DEFAULT_SETTINGS);
  const clock = { now: () => new Date(Date.now() + settings.getValue().clockOffsetMs) };
  const network = createNetwork(settings);
  const lifecycle = createLifecycle();
  const deepLinks = createBufferedEmitter<string>();
  const preferences = createKeyValueStore('preferences');
  const queuedPhotoUris = createObservable<string[]>([]);
  const queuedSpeech = createObservable('');
  const { notifier, ...notificationControls } = createNotificationCenter(settings, clock);
  const openSignInLink = (token: string): void => deepLinks.emit(SIGN_IN_DEEP_LINK_PREFIX + token);

  return {
    ...notificationControls,
    settings,
    lifecycle,
    queuedPhotoUris,
    queuedSpeech,
    advanceClock: durationMs =>
      settings.updateValue({ clockOffsetMs: settings.getValue().clockOffsetMs + durationMs }),
    openSignInLink,
    signIn: async (email, token) => {
      await savePendingEmail(preferences, email);
      openSignInLink(token);
    },
    services: {
      ...network,
      apiBaseUrl,
      appInfo: { platform: 'web', version },
      clock,
      getMonotonicMs: () => performance.now(),
      generateId: () => crypto.randomUUID(),
      getDeviceLocale,
      lifecycle,
      deepLinks,
      handleUncaughtErrors,
      sqlite: createSqlite(),
      preferences,
      keychain: createKeyValueStore('keychain'),
      openPhotoStore: userId => createPhotoStore(userId, network.fetch),
      imagePicker: createImagePicker(queuedPhotoUris, clock),
      permissions: createPermissions(settings, lifecycle),
      notifier,
      biometrics: createBiometrics(settings),
      speech: createSpeechRecognizer(settings, queuedSpeech),
      billing: createBilling(settings),
      shareFile: downloadFile,
      DateTimePicker,
    },
  };
}
