const {join, sep} = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// The emulators and tests write here all the time.
const scratch = join(__dirname, 'tmp', sep).replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: new RegExp(`^${scratch}`),
    // Metro's own order takes `./regions` to mean regions.json, where
    // TypeScript, Jest and Vite all find regions.ts.
    sourceExts: ['js', 'jsx', 'ts', 'tsx', 'json'],
  },
});
