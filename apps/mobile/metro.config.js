const path = require('node:path');
const process = require('node:process');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  // Babel inlines the address, so a cached transform is valid for one address only.
  cacheVersion: process.env.HOMNAY_API_URL ?? 'development',
});
