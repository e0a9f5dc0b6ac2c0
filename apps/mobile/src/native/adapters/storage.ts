import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStore } from '../storage';

/** The default instance is the one that the library excludes from iCloud backups. */
export const preferences: KeyValueStore = AsyncStorage;

// iOS keeps keychain items after an uninstall, but not the app lock's setting. Without this marker,
// reinstalling would restore the session with the lock turned off.
function toMarkerKey(key: string): string {
  return `keychain:${key}`;
}

export const keychain: KeyValueStore = {
  getItem: async key => {
    if ((await preferences.getItem(toMarkerKey(key))) === null) return null;
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  setItem: async (key, value) => {
    const result = await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) throw new Error(`The keychain did not store key ${key}`);
    await preferences.setItem(toMarkerKey(key), 'stored');
  },
  removeItem: async key => {
    await preferences.removeItem(toMarkerKey(key));
    await resetGenericPassword({ service: key });
  },
};
