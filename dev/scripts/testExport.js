// Bundles the production entry point for both phones and checks that it holds no development code.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { TEST_LOGINS } = require('../sampleData/testLogins');
const { DEV_PORTS, PROJECT_ID } = require('../stack/addresses');
const { runCommand } = require('../stack/command');
const { runExpo } = require('../stack/expo');
const { getOutputPath } = require('../stack/paths');

const EXPORT_DIRECTORY = getOutputPath('export');
const PLATFORMS = ['android', 'ios'];

const FORBIDDEN_STRINGS = [
  ...TEST_LOGINS.map(({ email }) => email),
  ...[DEV_PORTS.functions, DEV_PORTS.auth, DEV_PORTS.devServer].map((port) => `:${port}`),
  PROJECT_ID,
  'estruendoDevPorts',
  'estruendoServices',
];

const isForbiddenSource = (sourcePath) =>
  sourcePath.includes('node_modules/')
    ? /node_modules\/(react-native-web|react-dom)\//.test(sourcePath)
    : /^\/(dev|e2e)\/|\/test\/|fake/i.test(sourcePath);

const readExportedFile = (fileName) => fs.readFileSync(path.join(EXPORT_DIRECTORY, fileName));

const checkBundle = (platform) => {
  const bundleName = JSON.parse(readExportedFile('metadata.json')).fileMetadata[platform].bundle;
  const bundle = readExportedFile(bundleName);
  const { sources } = JSON.parse(readExportedFile(`${bundleName}.map`));

  assert.ok(
    sources.includes('/frontend/App.js'),
    `The ${platform} source map lacks /frontend/App.js`,
  );
  assert.deepEqual(sources.filter(isForbiddenSource), []);
  assert.deepEqual(
    FORBIDDEN_STRINGS.filter((text) => bundle.includes(text)),
    [],
  );
  console.log(
    `✔ ${platform}: ${sources.length} modules, ${bundle.length} bytes, no development code`,
  );
};

runCommand(async () => {
  await runExpo('frontend', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // React Native ships no Hermes compiler for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
    '--output-dir',
    EXPORT_DIRECTORY,
    '--source-maps',
  ]);
  PLATFORMS.forEach(checkBundle);
});
