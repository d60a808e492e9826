const os = require('node:os');
const { parseArgs, styleText } = require('node:util');
const { initializeApp } = require('firebase-admin/app');
const { renderUnicodeCompact } = require('uqr');
const { loadSampleData } = require('../sampleData/loadSampleData');
const { TEST_LOGINS } = require('../sampleData/testLogins');
const { findSignInCode } = require('../server/inbox');
const { scheduleJobs } = require('../server/jobs');
const { DEV_PORTS, LOOPBACK_HOST, buildApiUrl } = require('../stack/addresses');
const { startBackend, startWorkers } = require('../stack/backend');
const { CommandError, runCommand } = require('../stack/command');
const { runExpo } = require('../stack/expo');
const { getRootPath } = require('../stack/paths');
const { assertPortsAreFree } = require('../stack/ports');
const { restoreSessions } = require('../stack/sessions');

const findNetworkHost = () => {
  const host =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(os.networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!host) {
    throw new CommandError("No network address was found. Connect to the phone's network.");
  }
  return host;
};

const printSignInCode = (message) =>
  console.log(`Sign-in code for ${message.recipients.join(', ')}: ${findSignInCode(message)}`);

const printSummary = (host) =>
  console.log(`
${styleText(['bold', 'magenta'], 'Estruendo is running.')} Ctrl-C stops it and saves the data to dev/.data.

  App           http://${host}:${DEV_PORTS.app}
  API           ${buildApiUrl(host, DEV_PORTS.functions)}
  Inbox         http://${host}:${DEV_PORTS.devServer}/mail
  Sample blog   http://${host}:${DEV_PORTS.devServer}
  News feed     ${process.env.NEWS_FEED_URL}
  AI            ${process.env.AI_BASE_URL ? process.env.AI_MODEL : 'fake (AI_BASE_URL is not set)'}
  Test logins   ${TEST_LOGINS.map(({ email }) => email).join(', ')}
                Their sign-in codes appear here and in the inbox.
`);

// Expo prints no QR code in the headless mode that runExpo selects.
const printQrCode = (host) => {
  const url = `exp://${host}:${DEV_PORTS.app}`;
  const qrCode = renderUnicodeCompact(url, { border: 2 });
  console.log(qrCode.replaceAll(/.+/g, (row) => `  ${styleText(['whiteBright', 'bgBlack'], row)}`));
  console.log(`  Scan it to open ${url} in Expo Go.\n`);
};

const startDev = async () => {
  const { phone: isForPhone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const publicHost = isForPhone ? findNetworkHost() : LOOPBACK_HOST;
  const listenHost = isForPhone ? '0.0.0.0' : LOOPBACK_HOST;
  if (process.env.AI_BASE_URL && !process.env.AI_MODEL) {
    throw new CommandError('AI_MODEL is required when AI_BASE_URL is set.');
  }
  await assertPortsAreFree(DEV_PORTS, listenHost);

  await startBackend({
    ports: DEV_PORTS,
    listenHost,
    publicHost,
    dataDirectory: getRootPath('dev/.data'),
    onMessage: printSignInCode,
  });
  initializeApp();
  await Promise.all([restoreSessions(), loadSampleData(new Date()), scheduleJobs()]);
  printSummary(publicHost);
  if (isForPhone) {
    printQrCode(publicHost);
  }

  const expo = runExpo(
    'dev/frontend',
    ['start', '--port', String(DEV_PORTS.app), isForPhone ? '--lan' : '--localhost'],
    { stdio: 'inherit', env: { REACT_NATIVE_PACKAGER_HOSTNAME: publicHost } },
  );
  await Promise.all([expo, startWorkers(DEV_PORTS)]);
};

runCommand(startDev, { interruptedExitCode: 0 });
