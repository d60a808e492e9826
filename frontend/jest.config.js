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

const SOURCE_PATTERN = '\\.[jt]sx?$';

// Without a Babel configuration file, the platform presets lose Expo's Babel preset.
const buildTransform = (platform) => {
  const [transformerName, options] = transform[SOURCE_PATTERN];
  const transformer = [transformerName, { ...options, caller: { ...options.caller, platform } }];
  return { [SOURCE_PATTERN]: transformer, '\\.mjs$': transformer };
};

const SHARED_OPTIONS = {
  roots: ['<rootDir>/test'],
  setupFiles: ['./test/support/reactNativeVersion.js', 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/support/setup.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('.pnpm|', `.pnpm|${ES_MODULE_PACKAGES.join('|')}|`),
  ),
};

const buildPhoneProject = (platform) => ({
  ...SHARED_OPTIONS,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone'],
  setupFiles: [...SHARED_OPTIONS.setupFiles, './test/phone/setup.js'],
  transform: buildTransform(platform),
});

module.exports = {
  // The first test of a file also pays for loading the app's modules.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'app',
      preset: 'jest-expo',
      testPathIgnorePatterns: ['<rootDir>/test/phone/'],
      transform: buildTransform('ios'),
    },
    buildPhoneProject('ios'),
    buildPhoneProject('android'),
  ],
};
