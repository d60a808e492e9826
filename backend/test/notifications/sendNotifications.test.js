const assert = require('node:assert/strict');
const { test } = require('node:test');
const { getFirestore } = require('firebase-admin/firestore');
const times = require('lodash/times');
const { createInboxPushGateway } = require('../../adapters/inboxPushGateway');
const { sendNotifications } = require('../../jobs/sendNotifications');
const { getCollection, readQuery } = require('../../models/database');
const { readRecipientPages } = require('../../models/recipientModel');
const { eventType } = require('../../services/editor/eventType');
const { createRecords } = require('../../services/editor/recordWrites');
const { setUpEditorApi } = require('../editor/editorApi');
const { EVENT_INPUT } = require('../editor/editorInputs');
const { TEST_NOW, createTestBands } = require('../support/testRecords');
const {
  createMembers,
  listJobIds,
  readInbox,
  readKinds,
  runJobs,
} = require('./notificationSupport');

const api = setUpEditorApi();

const createFans = async (fanCount, bandIds = ['yunque']) => {
  const userIds = times(fanCount, (index) => `fan${index}`).sort();
  await createMembers(userIds.map((id) => ({ id, bandIds })));
  return userIds;
};

const listNotifiedUserIds = async () => {
  const { docs } = await getFirestore().collectionGroup('notifications').select().get();
  return docs.map(({ ref }) => ref.parent.parent.id).sort();
};

test('saveEvent commits one job and sends nothing itself', async () => {
  await createFans(1);

  await api.editor.call('saveEvent', EVENT_INPUT);

  assert.equal((await listJobIds()).length, 1);
  assert.deepEqual(await listNotifiedUserIds(), []);
});

test('sendNotifications deletes the finished job and its announcements', async () => {
  await createFans(1);
  await api.editor.call('saveEvent', EVENT_INPUT);

  await runJobs();

  assert.deepEqual(await listJobIds(), []);
  assert.deepEqual(await readQuery(getCollection('announcements')), []);
});

test('a trigger that is delivered twice at once and again later notifies each member once', async () => {
  const userIds = await createFans(3);
  await api.editor.call('saveEvent', EVENT_INPUT);
  const [jobId] = await listJobIds();
  const runTrigger = () => sendNotifications(jobId, { pushGateway: createInboxPushGateway() });

  await Promise.all([runTrigger(), runTrigger()]);
  await runTrigger();

  assert.deepEqual(await listNotifiedUserIds(), userIds);
});

test('a trigger that fails halfway resumes at its page and notifies each member once', async (context) => {
  const userIds = await createFans(300);
  await api.editor.call('saveEvent', EVENT_INPUT);
  const { send } = createInboxPushGateway();
  const sendWithFailure = async (userId, payload) => {
    await send(userId, payload);
    assert.notEqual(userId, userIds[275], 'send failed');
  };
  const sendSpy = context.mock.fn(send);

  await assert.rejects(runJobs({ send: sendWithFailure }), /send failed/);
  await runJobs({ send: sendSpy });

  assert.equal(sendSpy.mock.callCount(), 50);
  assert.deepEqual(await listNotifiedUserIds(), userIds);
});

test("a member's favourites are merged across queries", async (context) => {
  const bands = await createTestBands(times(35, (index) => ({ name: `Banda ${index}` })));
  const bandIds = bands.map((band) => band.id);
  const userIds = await createFans(40, bandIds);
  await api.editor.call('saveEvent', { ...EVENT_INPUT, bandIds });
  const send = context.mock.fn();

  await runJobs({ send });

  assert.deepEqual(
    send.mock.calls.map(({ arguments: [userId, payload] }) => [
      userId,
      payload.favouriteBands.count,
    ]),
    userIds.map((userId) => [userId, 35]),
  );
});

test("readRecipientPages merges a member's favourites across a query's limit", async () => {
  const bandIds = times(35, (index) => `band-${index}`);
  const userIds = await createFans(40, bandIds);
  const audience = { targetKeys: bandIds.map((id) => `band_${id}`), cities: [] };

  const recipients = [];
  for await (const page of readRecipientPages(audience, null, 2000)) {
    recipients.push(...page.recipients);
  }

  assert.deepEqual(
    recipients.map(({ user, targetKeys }) => [user.id, targetKeys.size]),
    userIds.map((userId) => [userId, 35]),
  );
});

test('sendNotifications skips a deleted account whose favourites remain', async () => {
  await createFans(2);
  await getCollection('users').doc('fan0').delete();
  await api.editor.call('saveEvent', EVENT_INPUT);

  await runJobs();

  assert.deepEqual(await listNotifiedUserIds(), ['fan1']);
});

const buildTour = (eventCount) =>
  times(eventCount, (index) => {
    const input = { ...EVENT_INPUT, id: `date${index}`, startsAt: `2027-05-01T21:${59 - index}` };
    return eventType.prepareRecord(input, { bands: [api.band], now: TEST_NOW }).record;
  });

const importEvents = (events, recordType = eventType) =>
  createRecords(recordType, events, { now: TEST_NOW });

test('createRecords gives a member one notification for all their new dates', async () => {
  await createFans(1);

  await importEvents(buildTour(45));
  await runJobs();

  const summaries = (await readInbox('fan0')).map(({ kind, eventCount, eventId, bandId }) => ({
    kind,
    eventCount,
    eventId,
    bandId,
  }));
  assert.deepEqual(summaries, [
    { kind: 'newEvents', eventCount: 45, eventId: 'date44', bandId: 'yunque' },
  ]);
});

test('a repeated createRecords creates nothing and notifies no one again', async () => {
  await createFans(1);
  await importEvents(buildTour(1));
  await runJobs();

  assert.equal(await importEvents(buildTour(1)), 0);
  await runJobs();

  assert.deepEqual(await readKinds('fan0'), ['newEvent']);
});

test('createRecords also announces the events that an interrupted call stored', async (context) => {
  await createFans(1);
  const write = context.mock.fn(eventType.write);
  write.mock.mockImplementationOnce(() => assert.fail('commit failed'), 1);
  await assert.rejects(importEvents(buildTour(45), { ...eventType, write }), /commit failed/);

  assert.equal(await importEvents(buildTour(45)), 25);
  await runJobs();

  assert.deepEqual(
    (await readInbox('fan0')).map(({ eventCount }) => eventCount),
    [45],
  );
});
