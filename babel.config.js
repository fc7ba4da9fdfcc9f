const {join} = require('node:path');
const {version: runtimeVersion} = require('@babel/runtime/package.json');

const PRESET = 'module:@react-native/babel-preset';

// Only the named file sees the environment, and only the listed settings, so
// that a server's secret can't end up in the app.
const readsEnvironment = (file, options) => ({
  test: path => path === join(__dirname, file),
  plugins: [['module:react-native-dotenv', {quiet: true, ...options}]],
});

const ENVIRONMENT_READERS = [
  readsEnvironment('native/releaseSettings.ts', {
    allowlist: [
      'FIREBASE_API_KEY',
      'FIREBASE_APP_ID',
      'FIREBASE_PROJECT_ID',
      'PRIVACY_URL',
      'TERMS_URL',
    ],
    allowUndefined: false,
  }),
  readsEnvironment('native/deviceServices.ts', {
    allowlist: ['GOOGLE_MAPS_API_KEY'],
  }),
];

module.exports = api => ({
  presets: [PRESET],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    production: {
      // Unless told the version, Babel copies its newer helpers into each file.
      presets: [[PRESET, {enableBabelRuntime: runtimeVersion}]],
      // Debug builds keep the check that a class is called with `new`.
      assumptions: {noClassCalls: true},
    },
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
  overrides: api.env('test') ? [] : ENVIRONMENT_READERS,
});
