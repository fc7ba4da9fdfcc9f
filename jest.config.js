const preset = require('@react-native/jest-preset');

// Published as ES modules or as Flow, neither of which Jest runs as it is.
const TRANSFORMED = [
  '(jest-)?@?react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@dr.pogodin',
  '@reduxjs',
  '@exodus',
  'immer',
  'is-network-error',
  'jose',
  'kdbush',
  'p-retry',
  'react-redux',
  'supercluster',
  'uuid',
];

const project = (name, folders, settings) => ({
  displayName: name,
  testMatch: folders.map(
    folder => `<rootDir>/test/${folder}/**/*.test.{ts,tsx}`,
  ),
  transform: {...preset.transform, '\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/tmp/'],
  ...settings,
});

const LIKE_HERMES = './test/support/likeHermes.js';

const onEmulators = {
  setupFilesAfterEnv: ['./test/support/afterEmulatorTests.js'],
};

const onPhone = platform =>
  project(platform, ['screens', 'native'], {
    ...onEmulators,
    preset: '@react-native/jest-preset',
    haste: {...preset.haste, defaultPlatform: platform},
    resolver: './test/support/jestResolver.js',
    setupFiles: [LIKE_HERMES, './test/support/libraryMocks.js'],
  });

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  // RTK Query's cache timers would hold the process for half a minute.
  forceExit: true,
  projects: [
    project('unit', ['unit', 'contracts'], {setupFiles: [LIKE_HERMES]}),
    project('cases', ['cases'], {setupFiles: [LIKE_HERMES]}),
    project('rules', ['rules'], onEmulators),
    project('functions', ['functions'], onEmulators),
    onPhone('ios'),
    onPhone('android'),
  ],
};
