/** Directories of src/, from the top layer down. A layer imports only from the layers below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['documents', 'theme'],
  ['i18n', 'repository'],
  ['services'],
  ['domain'],
  ['utils'],
  ['constants'],
  ['types'],
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  'react-native-html-to-pdf',
  'react-native-localize',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-vision-camera-barcode-scanner',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const APP_FILES = ['App.tsx', 'src/**'];
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

const toSourcePath = directory => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
}));

const deviceAdapterZone = {
  target: [
    './App.tsx',
    ...LAYERS.flat()
      .filter(directory => directory !== 'services')
      .map(toSourcePath),
  ],
  from: './src/services/device',
  message: 'Only index.js imports device adapters.',
};

const toolingZone = {
  target: ['./App.tsx', './src'],
  from: ['./benchmark', './dev', './test'],
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'output/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx', '.ios.tsx'] } },
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: APP_FILES,
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          { zones: [...layerZones, deviceAdapterZone, toolingZone] },
        ],
        'no-restricted-globals': [
          'error',
          ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { object: 'Map', property: 'groupBy' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Intl', property: 'ListFormat' },
            { object: 'Intl', property: 'PluralRules' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
          ].map(api => ({ ...api, message: HERMES_MESSAGE })),
        ],
      },
    },
    {
      files: APP_FILES,
      excludedFiles: [...TEST_FILES, 'src/services/device/**'],
      rules: { 'no-restricted-imports': ['error', ...DEVICE_LIBRARIES] },
    },
    {
      files: ['test/**'],
      env: { jest: true, node: true },
    },
    {
      files: ['scripts/**', 'benchmark/**', '*.config.js'],
      env: { node: true },
    },
  ],
};
