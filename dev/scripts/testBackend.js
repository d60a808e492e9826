const os = require('node:os');
const { runCommand } = require('../stack/command');
const { ensureEmulators } = require('../stack/emulators');
const { parseTestArguments, runNodeTests } = require('../stack/nodeTests');

// A file spends much of its time waiting for the emulators, and on two cores Node would run only one.
const CONCURRENCY_OPTION = `--test-concurrency=${os.availableParallelism() + 1}`;

runCommand(async () => {
  const { options, testFiles } = parseTestArguments('backend/test');
  await ensureEmulators();
  await runNodeTests({ options: [CONCURRENCY_OPTION, ...options], testFiles });
});
