// With Expo's own fetch, Jest's preset would answer every request with an empty success.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Far from UTC and from the default venue, so that a date read in the wrong zone fails a test.
process.env.TZ = 'America/Mexico_City';

const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  'firebase',
  '@firebase',
  'immer',
  'react-redux',
  'p-timeout',
  'react-error-boundary',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/support/setup.js'],
  // The first test of a file also pays for loading the app's modules.
  testTimeout: 120_000,
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('.pnpm|', `.pnpm|${ES_MODULE_PACKAGES.join('|')}|`),
  ),
};
