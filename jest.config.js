const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

process.env.TZ = 'Europe/Istanbul';

// Name prefixes of the packages that publish untranspiled or ES module code.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@scure',
  'expo',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(
  { watchPlugins, passWithNoTests, maxWorkers, ...preset },
  testMatch,
) {
  return {
    ...preset,
    testMatch,
    roots: [
      '<rootDir>/src',
      '<rootDir>/test',
      '<rootDir>/training',
      '<rootDir>/plugins',
    ],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [...preset.setupFiles, '<rootDir>/test/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpTests.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject(iosPreset, ['**/*.test.js?(x)']),
    createProject(androidPreset, [
      '**/screens/*.test.jsx',
      '**/src/platform/*.test.js?(x)',
      '**/test/entryPoint.test.jsx',
    ]),
  ],
};
