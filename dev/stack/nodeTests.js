const fs = require('node:fs');
const path = require('node:path');
const { execa } = require('execa');
const partition = require('lodash/partition');
const { CommandError, stopOnExit } = require('./command');

const listTestFiles = (testPath) => {
  if (!fs.existsSync(testPath)) {
    throw new CommandError(`The test path ${testPath} does not exist.`);
  }
  if (fs.statSync(testPath).isFile()) {
    return [testPath];
  }
  return fs
    .readdirSync(testPath, { recursive: true })
    .filter((fileName) => fileName.endsWith('.test.js'))
    .map((fileName) => path.join(testPath, fileName));
};

/** Splits the command line into `--name=value` options of `node --test` and test files. */
const parseTestArguments = (defaultDirectory) => {
  const [options, paths] = partition(process.argv.slice(2), (argument) => argument.startsWith('-'));
  const testPaths = paths.length > 0 ? paths : [defaultDirectory];
  const testFiles = testPaths.flatMap(listTestFiles);
  if (testFiles.length === 0) {
    throw new CommandError(`There is no *.test.js file in ${testPaths.join(', ')}.`);
  }
  return { options, testFiles };
};

const runNodeTests = async ({ options, testFiles }) => {
  const { failed } = await stopOnExit(
    execa(process.execPath, ['--test', '--test-reporter=spec', ...options, ...testFiles], {
      stdio: 'inherit',
      reject: false,
    }),
  );
  if (failed) {
    process.exitCode = 1;
  }
  return { hasFailed: failed };
};

module.exports = { parseTestArguments, runNodeTests };
