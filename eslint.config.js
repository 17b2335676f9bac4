const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js?(x)', 'benchmarks/*.benchmark.js', 'test/**'];

const PHONE_ONLY_MODULES = [
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'expo-calendar',
  'expo-camera',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-local-authentication',
  'expo-notifications',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-sharing',
  'react-native-background-actions',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-incall-manager',
  'react-native-passkeys',
  'react-native-pdf',
  'react-native-webrtc',
  'react-native-webview',
];

function listDirectories(parentDirectory) {
  return readdirSync(`${__dirname}/${parentDirectory}`, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
}

const featureNames = listDirectories('src/features');
const sourceDirectories = listDirectories('src');

function selectSourceDirectories({ except }) {
  return sourceDirectories
    .filter(name => !except.includes(name))
    .map(name => `./src/${name}`);
}

const importZones = [
  {
    target: './src',
    from: ['./dev', './e2e', './test', './training'],
    message: 'The app does not import development code.',
  },
  {
    target: selectSourceDirectories({ except: ['navigation'] }),
    from: './src/navigation',
    message: 'Imports point from navigation to features to everything else.',
  },
  {
    target: selectSourceDirectories({ except: ['navigation', 'features'] }),
    from: './src/features',
    message: 'Imports point from navigation to features to everything else.',
  },
  {
    target: selectSourceDirectories({ except: ['platform'] }),
    from: './src/platform',
    message: 'Use usePlatform(); the entry point passes the adapters in.',
  },
  ...featureNames.map(name => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`, ...featureNames.map(other => `./${other}/index.js`)],
    message: "Import another feature through that feature's index.js.",
  })),
];

module.exports = defineConfig([
  globalIgnores([
    'android',
    'ios',
    'server',
    'test-results',
    '**/.expo',
    '**/dist',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaVersion: 'latest' },
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['src/**/*.js?(x)'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        {
          object: 'Intl',
          property: 'RelativeTimeFormat',
          message: 'Hermes lacks it.',
        },
        {
          object: 'Uint8Array',
          property: 'fromBase64',
          message: 'Hermes lacks it.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.js?(x)'],
    ignores: [...TEST_FILES, 'src/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: PHONE_ONLY_MODULES,
              message: 'Import it in an adapter in src/platform.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [
      '*.config.js',
      '.ci/**',
      'benchmarks/**',
      'dev/**',
      'e2e/**',
      'plugins/**',
      'training/**',
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
