const { runCommand } = require('../../dev/stack/command');
const { parseTestArguments, runNodeTests } = require('../../dev/stack/nodeTests');
const { ensureStack } = require('../support/stack');

runCommand(async () => {
  const { options, testFiles } = parseTestArguments('e2e');
  await ensureStack();
  // This module reads the stack's ports as it loads.
  const { resetData } = require('../support/backend');

  const failedFiles = [];
  for (const testFile of testFiles) {
    console.log(`\n${testFile}`);
    await resetData();
    const { hasFailed } = await runNodeTests({ options, testFiles: [testFile] });
    if (hasFailed) {
      failedFiles.push(testFile);
    }
  }
  console.log(`\n${testFiles.length - failedFiles.length} of ${testFiles.length} files passed.`);
  failedFiles.forEach((testFile) => console.log(`Failed: ${testFile}`));
});
