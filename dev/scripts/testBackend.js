const { runCommand } = require('../stack/command');
const { ensureEmulators } = require('../stack/emulators');
const { parseTestArguments, runNodeTests } = require('../stack/nodeTests');

runCommand(async () => {
  const testArguments = parseTestArguments('backend/test');
  await ensureEmulators();
  await runNodeTests(testArguments);
});
