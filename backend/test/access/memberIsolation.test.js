const assert = require('node:assert/strict');
const { beforeEach, test } = require('node:test');
const map = require('lodash/map');
const pick = require('lodash/pick');
const {
  RECORD_ID,
  createAllDependencies,
  createPopulatedAccount,
  writeMemberRecords,
} = require('../accounts/populatedAccount');
const { formatOutcome } = require('../accounts/support');
const { BAND_ID, generateResponse } = require('../ai/aiTestApi');
const { setUpTestApi } = require('../support/testApi');

const api = setUpTestApi(createAllDependencies);

let owner;
let ownerData;
let otherMember;

beforeEach(async () => {
  owner = await createPopulatedAccount(api);
  ownerData = await owner.call('exportAccountData');
  // The editor role gives no access to another member's records either.
  otherMember = await api.signInAsEditor();
});

test("a member's reads return none of another member's records", async () => {
  const expectedFieldsByOperation = {
    getProfile: { displayName: '', achievements: [], bestTriviaScore: null },
    listFavourites: { bands: [], events: [] },
    listSetlists: { items: [] },
    listTestResults: { items: [] },
    listNotifications: { items: [] },
    listChatMessages: { items: [], remainingMessageCount: 30 },
  };

  for (const [operation, expectedFields] of Object.entries(expectedFieldsByOperation)) {
    const body = await otherMember.call(operation);
    assert.deepEqual(pick(body, Object.keys(expectedFields)), expectedFields, operation);
  }
});

test("exportAccountData returns none of another member's records", async () => {
  assert.deepEqual(await otherMember.call('exportAccountData'), {
    exportedAt: '2027-01-08T12:00:00.000Z',
    profile: otherMember.user,
    images: [],
    aiReports: [],
  });
});

test("writes with another member's record ids leave those records unchanged", async () => {
  api.setNow('2027-01-08T13:00:00Z');
  await writeMemberRecords(otherMember);
  api.setNow(ownerData.exportedAt);

  assert.deepEqual(await owner.call('exportAccountData'), ownerData);
});

test("a save with another member's userId is stored for its sender", async () => {
  const [setlist] = await owner.listAll('listSetlists');
  const [testResult] = await owner.listAll('listTestResults');

  const savedRecords = [
    await otherMember.call('saveSetlist', { ...setlist, title: 'Cambiado' }),
    await otherMember.call('saveTestResult', { ...testResult, testType: 'whichBand' }),
  ];

  assert.deepEqual(map(savedRecords, 'userId'), [otherMember.user.id, otherMember.user.id]);
  assert.deepEqual(await owner.call('exportAccountData'), ownerData);
});

test("removals with another member's record ids leave those records unchanged", async () => {
  await otherMember.call('toggleFavourite', {
    targetType: 'band',
    targetId: BAND_ID,
    isFavourite: false,
  });
  await otherMember.call('markNotificationsRead', { ids: map(ownerData.notifications, 'id') });
  await otherMember.call('deleteSetlist', { id: RECORD_ID });
  await otherMember.call('deleteTestResult', { id: RECORD_ID });
  await otherMember.call('deleteChatMessages');
  await otherMember.call('deleteAccount');

  assert.deepEqual(await owner.call('exportAccountData'), ownerData);
});

test('the profile operations refuse a userId', async () => {
  for (const operation of ['getProfile', 'updateProfile', 'exportAccountData', 'deleteAccount']) {
    const response = await otherMember.request(operation, { userId: owner.user.id });
    assert.equal(formatOutcome(response), '400 invalidInput', operation);
  }
});

test("updateProfile refuses another member's avatar", async () => {
  const { body } = await otherMember.request('updateProfile', pick(ownerData.profile, 'avatarUrl'));

  assert.equal(body.error.fieldErrors.avatarUrl.code, 'notOwnUpload');
});

test("generateAiResponse does not return another member's answer for the same id", async () => {
  api.dependencies.aiClient.setOutput({ text: 'Otra respuesta.' });

  assert.equal(
    (await generateResponse(otherMember, 'chat', { id: RECORD_ID })).text,
    'Otra respuesta.',
  );
});

test("reportAiResponse returns 404 for another member's answer", async () => {
  const response = await otherMember.request('reportAiResponse', { id: RECORD_ID });

  assert.equal(formatOutcome(response), '404 notFound');
});
