const assert = require('node:assert/strict');
const { test } = require('node:test');
const { getAuth } = require('firebase-admin/auth');
const logger = require('firebase-functions/logger');
const { ROUTES } = require('../../routes');
const {
  createAccountDependencies,
  createBearerClient,
  formatOutcome,
  signInWithoutProfile,
} = require('../accounts/support');
const { setUpTestApi } = require('../support/testApi');

const api = setUpTestApi(createAccountDependencies);

const PAGE_OPERATIONS = ['getAccountDeletionPage', 'getGoogleRedirect', 'getPrivacyPage'];

const GUEST_OPERATIONS = [
  'generateAiResponse',
  'getBand',
  'getBandFilters',
  'getBattle',
  'getEvent',
  'getEventFilters',
  'getImage',
  'getNewsItem',
  'getQuote',
  'getStatus',
  'getSupportContact',
  'getTriviaQuestions',
  'listBands',
  'listEvents',
  'listNews',
  'listVideos',
  'reportAiResponse',
  'requestSignInCode',
  'searchCatalogue',
  'verifySignInCode',
];

const MEMBER_OPERATIONS = [
  'deleteAccount',
  'deleteChatMessages',
  'deleteSetlist',
  'deleteTestResult',
  'exportAccountData',
  'getProfile',
  'listChatMessages',
  'listFavourites',
  'listNotifications',
  'listSetlists',
  'listTestResults',
  'markNotificationsRead',
  'saveSetlist',
  'saveTestResult',
  'submitTriviaRound',
  'toggleFavourite',
  'updateProfile',
  'uploadImage',
  'voteBattle',
];

const EDITOR_OPERATIONS = [
  'deleteAiReport',
  'deleteBand',
  'deleteEvent',
  'deleteQuote',
  'deleteReleaseAlert',
  'deleteTriviaQuestion',
  'deleteVideo',
  'getEditorDashboard',
  'getEditorRecord',
  'importRecords',
  'listAiReports',
  'listEditorEvents',
  'listQuotes',
  'listReleaseAlerts',
  'listTriviaQuestions',
  'saveBand',
  'saveEvent',
  'saveQuote',
  'saveReleaseAlert',
  'saveTriviaQuestion',
  'saveVideo',
];

const PROFILE_OPERATIONS = [...MEMBER_OPERATIONS, ...EDITOR_OPERATIONS];
const TOKEN_OPERATIONS = ['initializeProfile', ...PROFILE_OPERATIONS];

const assertOutcomes = async (client, operations, expectedOutcome) => {
  for (const operation of operations) {
    const outcome = formatOutcome(await client.request(operation));
    assert.equal(`${operation}: ${outcome}`, `${operation}: ${expectedOutcome}`);
  }
};

// Access is checked first, so the refusal of an empty input also shows that it was granted.
const assertAccessGranted = async (client, operation) => {
  const { status } = await client.request(operation);
  assert.ok([200, 400, 404, 409].includes(status), `${operation} returned ${status}`);
};

test('every route is in exactly one access list', () => {
  assert.deepEqual(
    ROUTES.map((route) => route.name).sort(),
    [...PAGE_OPERATIONS, ...GUEST_OPERATIONS, ...TOKEN_OPERATIONS].sort(),
  );
});

test('a guest has access to every guest operation that returns JSON', async () => {
  for (const operation of GUEST_OPERATIONS) {
    await assertAccessGranted(api.guest, operation);
  }
});

test('a member has access to every member operation', async () => {
  for (const operation of MEMBER_OPERATIONS) {
    await assertAccessGranted(await api.signInAsMember(), operation);
  }
});

test('an editor has access to every editor operation', async () => {
  const editor = await api.signInAsEditor();

  for (const operation of EDITOR_OPERATIONS) {
    await assertAccessGranted(editor, operation);
  }
});

test('a guest gets 401 on every other operation', async () => {
  await assertOutcomes(api.guest, TOKEN_OPERATIONS, '401 unauthenticated');
});

test('a guest gets 401 on generateAiResponse for the kind chat', async () => {
  const response = await api.guest.request('generateAiResponse', {
    id: 'a',
    kind: 'chat',
    text: 'Hola',
  });

  assert.equal(formatOutcome(response), '401 unauthenticated');
});

test('a malformed token gets 401 on every operation that needs a token', async () => {
  await assertOutcomes(createBearerClient(api, 'a.b.c'), TOKEN_OPERATIONS, '401 unauthenticated');
});

test('a disabled editor gets 401 on every operation that needs a token', async () => {
  const editor = await api.signInAsEditor();
  await getAuth().updateUser(editor.user.id, { disabled: true });

  await assertOutcomes(editor, TOKEN_OPERATIONS, '401 unauthenticated');
});

test('an account without a User gets 401 on every member and editor operation', async () => {
  await assertOutcomes(await signInWithoutProfile(api), PROFILE_OPERATIONS, '401 profileMissing');
});

test('a member gets 403 on every editor operation', async () => {
  await assertOutcomes(await api.signInAsMember(), EDITOR_OPERATIONS, '403 forbidden');
});

// The Auth emulator checks revocation with any arguments, so no other test can detect its absence.
test('verifyIdToken receives true for checkRevoked', async (context) => {
  const member = await api.signInAsMember();
  const verifySpy = context.mock.method(getAuth(), 'verifyIdToken');

  await member.call('getProfile');

  assert.deepEqual(verifySpy.mock.calls[0].arguments, [member.idToken, true]);
});

test('an outage of the Auth service is a server error, which signs no member out', async (context) => {
  const member = await api.signInAsMember();
  context.mock.method(logger, 'error', () => {});
  context.mock.method(getAuth(), 'verifyIdToken', () => Promise.reject(new Error('Unavailable')));

  assert.ok((await member.request('getProfile')).status >= 500);
});
