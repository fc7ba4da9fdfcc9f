// From the top down. A folder imports only from those below it.
const LAYERS = [
  'test',
  'dev',
  'index.js',
  'functions',
  'native',
  'src/App.tsx',
  'src/navigations',
  'src/screens',
  'src/hooks',
  'src/components',
  'src/context',
  'src/store.ts',
  'src/features',
  'src/sync',
  'src/services',
  'src/ports',
  'src/theme',
  'src/i18n',
  'src/assets',
  'models',
];

const zones = [
  ...LAYERS.slice(1).map((target, above) => ({
    target,
    from: LAYERS.slice(0, above + 1),
  })),
  {target: 'functions', from: ['native', 'src']},
  {target: 'index.js', from: 'functions'},
];

const FIREBASE = {
  group: [
    'firebase',
    'firebase/*',
    '@firebase/*',
    'firebase-admin',
    'firebase-functions',
  ],
  message: 'Only src/services talks to Firebase.',
};

const DEVICE_ONLY = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@env',
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    'react-native-geolocation-service',
    'react-native-get-random-values',
    'react-native-image-crop-picker',
    'react-native-image-picker',
    'react-native-maps',
    'react-native-permissions',
  ],
  message: 'Only native/ imports device-only packages.',
};

const IMPURE = {
  group: ['react', 'react-*', '@react-*', 'node:*'],
  message: 'models/ is shared by app and server, and does no I/O.',
};

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});

const message = 'Hermes does not have it.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['tmp', 'functions/lib', 'src/assets/places', 'vendor'],
  settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}}},
  rules: {
    'import/no-restricted-paths': ['error', {zones}],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {alphabetize: {order: 'asc', caseInsensitive: true}},
    ],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['test/**', 'scripts/**'],
      env: {jest: true, node: true, es2022: true},
    },
    {
      files: ['src/**', 'models/**', 'native/**'],
      rules: {
        'no-console': ['error', {allow: ['error']}],
        'no-restricted-globals': [
          'error',
          {name: '__DEV__', message: 'An entry point hands stand-ins in.'},
          ...[
            'Buffer',
            'document',
            'structuredClone',
            'TextDecoder',
            'window',
          ].map(name => ({name, message})),
        ],
        'no-restricted-properties': [
          'error',
          ...['formatToParts', 'toSorted'].map(property => ({
            property,
            message,
          })),
          ...['Object', 'Map'].map(object => ({
            object,
            property: 'groupBy',
            message,
          })),
          ...[
            'DisplayNames',
            'ListFormat',
            'Locale',
            'PluralRules',
            'RelativeTimeFormat',
            'Segmenter',
          ].map(property => ({object: 'Intl', property, message})),
        ],
      },
    },
    {files: ['src/**'], rules: forbid(FIREBASE, DEVICE_ONLY)},
    {files: ['src/services/**'], rules: forbid(DEVICE_ONLY)},
    {files: ['models/**'], rules: forbid(FIREBASE, DEVICE_ONLY, IMPURE)},
    {
      files: ['src/**', 'native/**'],
      excludedFiles: ['src/theme/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Colours come from the theme.',
          },
        ],
      },
    },
  ],
};
