import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import type { Services } from '../services';
import { billing } from './billing';
import { biometrics } from './biometrics';
import { DateTimePicker } from './DateTimePicker';
import { deleteTemporaryFiles } from './fileSystem';
import { imagePicker } from './imagePicker';
import { createNotifier } from './notifier';
import { permissions } from './permissions';
import { openPhotoStore } from './photoStore';
import { shareFile } from './sharing';
import { createSpeechRecognizer } from './speech';
import { sqlite } from './sqlite';
import { keychain, preferences } from './storage';
import {
  getDeviceLocale,
  handleUncaughtErrors,
  observeConnection,
  observeDeepLinks,
  observeLifecycle,
} from './system';

// React Native defines this global, and its type declarations omit it.
declare const performance: { now: () => number };

interface BuildSettings {
  apiBaseUrl: string;
  version: string;
}

/** Call once, outside the component tree: notification events can arrive with no UI mounted. */
export function createNativeServices({ apiBaseUrl, version }: BuildSettings): Services {
  void deleteTemporaryFiles();
  return {
    apiBaseUrl,
    appInfo: { platform: Platform.OS, version },
    fetch: (url, init) => fetch(url, init),
    clock: { now: () => new Date() },
    getMonotonicMs: () => performance.now(),
    generateId: () => generateUuid(),
    getDeviceLocale,
    isOnline: observeConnection(),
    lifecycle: observeLifecycle(),
    deepLinks: observeDeepLinks(),
    handleUncaughtErrors,
    sqlite,
    preferences,
    keychain,
    openPhotoStore,
    imagePicker,
    permissions,
    notifier: createNotifier(),
    biometrics,
    speech: createSpeechRecognizer(Voice, Platform.OS),
    billing,
    shareFile,
    DateTimePicker,
  };
}
