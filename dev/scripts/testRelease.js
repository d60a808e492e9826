// Installs a copy of backend/ alone, as a deployment does, and uses its production entry point on
// the emulators with a local feed, SMTP server and model server.
const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { execa, execaNode } = require('execa');
const { BAND_INPUT, RELEASE_INPUT } = require('../../backend/test/editor/editorInputs');
const { buildRss } = require('../../backend/test/news/testFeeds');
const { createApiClient } = require('../../backend/test/support/apiClient');
const { serveApp } = require('../../backend/test/support/serveApp');
const { exchangeCustomToken } = require('../../backend/test/support/testAccounts');
const { waitUntil } = require('../../e2e/support/waitUntil');
const { findSignInCode, startInbox } = require('../server/inbox');
const { LOOPBACK_HOST, PROJECT_ID, buildApiUrl } = require('../stack/addresses');
const { runCommand, stopOnExit } = require('../stack/command');
const { createDirectoryUntilExit, startEmulators } = require('../stack/emulators');
const { getRootPath } = require('../stack/paths');
const { getFreePorts } = require('../stack/ports');

const EXCLUDED_NAME_PATTERN = /^(node_modules|test|\.env.*|.*\.local)$/;
const EMAIL = 'release@estruendo.test';
const AI_API_KEY = randomUUID();

const installBackend = async () => {
  console.log('Installing a copy of backend/…');
  // Outside the repository, so that no import can resolve to the workspace's node_modules.
  const directory = createDirectoryUntilExit(path.join(os.tmpdir(), 'estruendo-release-'));
  const isDeployedFile = (filePath) => !EXCLUDED_NAME_PATTERN.test(path.basename(filePath));
  fs.cpSync(getRootPath('backend'), directory, { recursive: true, filter: isDeployedFile });
  await stopOnExit(execa('npm', ['ci', '--omit=dev', '--no-audit'], { cwd: directory }));
  return directory;
};

const serveFeedAndModel = () =>
  serveApp((request, response) => {
    if (request.path === '/feed') {
      return response.send(buildRss([{ title: 'Reseña: Corazón' }]));
    }
    const status = request.get('Authorization') === `Bearer ${AI_API_KEY}` ? 200 : 401;
    return response.status(status).json({ choices: [{ message: { content: '{"text":"Hola"}' } }] });
  });

const writeSettings = (filePath, settings) => {
  const lines = Object.entries(settings).map(([name, value]) => `${name}="${value}"`);
  fs.writeFileSync(filePath, lines.join('\n'));
};

const checkNews = async (guest, apiUrl) => {
  // The emulator fires no schedule, but serves each scheduled function under this name.
  await fetch(new URL('refreshNews-0', apiUrl), { method: 'POST' });
  assert.equal((await guest.call('listNews')).items[0]?.title, 'Reseña: Corazón');
  console.log('✔ refreshNews stores the feed, and listNews serves it');
};

const signInByCode = async (guest, apiUrl, inbox) => {
  await guest.call('requestSignInCode', { email: EMAIL });
  const code = findSignInCode(inbox.messages[0]);
  const { customToken } = await guest.call('verifySignInCode', { email: EMAIL, code });
  const idToken = await exchangeCustomToken(customToken);
  const member = createApiClient(() => apiUrl, { Authorization: `Bearer ${idToken}` });
  assert.equal((await member.call('initializeProfile')).email, EMAIL);
  console.log('✔ A member signs in with an e-mailed code');
  return member;
};

const checkOperatorScripts = async (member, directory) => {
  const options = { cwd: directory, env: { GOOGLE_CLOUD_PROJECT: PROJECT_ID }, ipc: false };
  await execaNode('scripts/loadSeedData.js', options);
  await execaNode('scripts/setRole.js', [EMAIL, 'editor'], options);
  assert.equal((await member.call('getTriviaQuestions')).questions.length, 10);
  assert.equal((await member.call('getProfile')).role, 'editor');
  console.log('✔ The scripts load the seed data and grant the editor role');
};

const checkUpload = async (member) => {
  const imageBase64 = fs.readFileSync(getRootPath('frontend/assets/icon.png'), 'base64');
  assert.match((await member.call('uploadImage', { imageBase64 })).url, /^getImage\?id=/);
  console.log('✔ uploadImage loads the native module of sharp');
};

const checkNotification = async (editor) => {
  const { id } = await editor.call('saveBand', BAND_INPUT);
  await editor.call('toggleFavourite', { targetType: 'band', targetId: id, isFavourite: true });
  await editor.call('saveReleaseAlert', RELEASE_INPUT);
  const findNotification = async () => (await editor.call('listNotifications')).items[0];
  assert.equal((await waitUntil(findNotification, { timeoutMs: 60_000 })).kind, 'newRelease');
  console.log('✔ The Firestore trigger notifies the member');
};

const checkChat = async (member) => {
  const input = { id: randomUUID(), kind: 'chat', text: '¿Qué escucho hoy?' };
  const { text, remainingMessageCount } = await member.call('generateAiResponse', input);
  assert.deepEqual([text, remainingMessageCount], ['Hola', 29]);
  console.log('✔ The model server answers a chat');
};

runCommand(async () => {
  const directory = await installBackend();
  const [inbox, { baseUrl }] = await Promise.all([startInbox(), serveFeedAndModel()]);
  writeSettings(path.join(directory, `.env.${PROJECT_ID}`), {
    NEWS_FEED_URL: `${baseUrl}/feed`,
    MAIL_FROM: 'Estruendo <acceso@estruendo.test>',
    SUPPORT_EMAIL: 'soporte@estruendo.test',
    AI_BASE_URL: `${baseUrl}/v1`,
    AI_MODEL: 'test-model',
  });
  // The emulator would request a secret that is missing here from Secret Manager.
  const secrets = { HASH_KEY: randomUUID(), SMTP_URL: inbox.smtpUrl, AI_API_KEY };
  writeSettings(path.join(directory, '.secret.local'), secrets);
  const ports = await getFreePorts(['auth', 'firestore', 'functions']);
  await startEmulators({ ports, functionsDirectory: directory });

  const apiUrl = buildApiUrl(LOOPBACK_HOST, ports.functions);
  const guest = createApiClient(() => apiUrl);
  await checkNews(guest, apiUrl);
  const member = await signInByCode(guest, apiUrl, inbox);
  await checkChat(member);
  await checkUpload(member);
  await checkOperatorScripts(member, directory);
  await checkNotification(member);
});
