const reactNativeConfig = require('@react-native/eslint-config/flat');

const LAYERS = ['app', 'pages', 'widgets', 'features', 'entities', 'shared'];
const LAYERS_WITH_ISOLATED_SLICES = ['pages', 'widgets', 'features'];

const NATIVE_LIBRARIES = [
  '@dr.pogodin/*',
  '@notifee/*',
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  '@sayem314/*',
  'react-native-blob-util',
  'react-native-document-scanner-plugin',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-incall-manager',
  'react-native-keychain',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
  'react-native-webrtc',
];

const GLOBALS_MISSING_ON_HERMES = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'structuredClone',
  'window',
];

const PROPERTIES_MISSING_ON_HERMES = [
  ...['any', 'timeout'].map(property => ({ object: 'AbortSignal', property })),
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
  ...['canParse', 'parse'].map(property => ({ object: 'URL', property })),
  ...['formatRange', 'formatToParts', 'throwIfAborted', 'toSorted'].map(property => ({ property })),
];

function buildLayerPatterns(layer) {
  const forbiddenLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  if (LAYERS_WITH_ISOLATED_SLICES.includes(layer)) {
    forbiddenLayers.push(layer);
  }
  return [
    ...forbiddenLayers.map(name => ({ group: [`@/${name}/*`], message: 'Import only from lower layers.' })),
    { regex: '^@/[^/]+/[^/]+/', message: 'Import a slice through its index.ts.' },
    { regex: '^\\.\\./\\.\\./', message: "Import another slice by its '@/' path." },
    { group: ['react-dom', 'react-native-web'], message: 'Browser libraries belong in dev/.' },
  ];
}

const nativeLibraryPattern = {
  group: NATIVE_LIBRARIES,
  message: 'Only src/app/native-services imports native libraries. Use an interface of shared/services.',
};

function restrictImports(files, patterns) {
  return { files, ignores: ['**/__tests__/**'], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = [
  { ignores: ['android', 'ios', 'server', '.cache', '.data', 'src/shared/api/generated', '**/*.gen.ts'] },
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    rules: {
      'no-void': 'off',
      // Render props, such as a list's renderItem, are not components.
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_HERMES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_HERMES],
    },
  },
  ...LAYERS.map(layer =>
    restrictImports([`src/${layer}/**`], [...buildLayerPatterns(layer), nativeLibraryPattern]),
  ),
  restrictImports(['src/app/native-services/**'], buildLayerPatterns('app')),
];
