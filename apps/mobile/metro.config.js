import { resolve } from 'node:path';
import process from 'node:process';

import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';

export default mergeConfig(getDefaultConfig(import.meta.dirname), {
  watchFolders: [resolve(import.meta.dirname, '../..')],
  // Babel inlines the address, so a cached transform is valid for one address only.
  cacheVersion: process.env.HOMNAY_API_URL ?? 'development',
});
