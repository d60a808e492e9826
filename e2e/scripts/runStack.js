const { CommandError, runCommand } = require('../../dev/stack/command');
const { findRunningStack, recordStack, startStack } = require('../support/stack');

const runStack = async () => {
  if (await findRunningStack()) {
    throw new CommandError('A stack is already running; .output/e2e-stack.json has its processId.');
  }
  recordStack(await startStack());
  console.log(
    `The stack is ready for test:e2e and screenshots. Stop it with Ctrl-C or: kill ${process.pid}`,
  );
  await new Promise(() => {});
};

runCommand(runStack, { interruptedExitCode: 0 });
