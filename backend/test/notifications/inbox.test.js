const assert = require('node:assert/strict');
const { beforeEach, test } = require('node:test');
const times = require('lodash/times');
const { createInboxPushGateway } = require('../../adapters/inboxPushGateway');
const { getCollection, getUserCollection, readQuery } = require('../../models/database');
const { assertFieldErrors } = require('../editor/editorApi');
const { setUpTestApi } = require('../support/testApi');
const { countReads } = require('../support/testDatabase');

const api = setUpTestApi();
const pushGateway = createInboxPushGateway();

const PAYLOAD = { kind: 'newEvent', eventId: 'gira', createdAt: '2027-01-08T12:00:00.000Z' };

let member;

beforeEach(async () => {
  member = await api.signInAsMember();
});

const deliverNotifications = (ids, fields) =>
  Promise.all(ids.map((id) => pushGateway.send(member.user.id, { id, ...PAYLOAD, ...fields })));

const listNotifications = (input) => member.call('listNotifications', input);

const getIds = (items) => items.map((item) => item.id);

const listUnreadIds = async () =>
  getIds((await listNotifications()).items.filter(({ isRead }) => !isRead));

test('listNotifications returns a sent payload as an unread notification', async () => {
  await deliverNotifications(['a']);

  const { items, unreadCount } = await listNotifications();

  assert.deepEqual(items, [{ id: 'a', ...PAYLOAD, isRead: false }]);
  assert.equal(unreadCount, 1);
});

test('listNotifications pages 45 notifications newest first', async () => {
  const ids = times(45, (index) => `n${index}`);
  await deliverNotifications(ids);

  assert.deepEqual(getIds(await member.listAll('listNotifications')), ids.toReversed());
});

test("a member can neither list nor mark another member's notifications", async () => {
  await deliverNotifications(['a']);
  const otherMember = await api.signInAsMember();

  await otherMember.call('markNotificationsRead', { ids: ['a'] });

  assert.deepEqual(await otherMember.listAll('listNotifications'), []);
  assert.deepEqual(await listUnreadIds(), ['a']);
});

test('polls from an empty inbox return each of 30 notifications once', async () => {
  const { pollCursor } = await listNotifications();
  const ids = times(30, (index) => `n${index}`);
  await deliverNotifications(ids.slice(0, 15));
  await deliverNotifications(ids.slice(15));

  const firstPoll = await listNotifications({ pollCursor });
  const secondPoll = await listNotifications({ pollCursor: firstPoll.pollCursor });
  const thirdPoll = await listNotifications({ pollCursor: secondPoll.pollCursor });

  assert.equal(firstPoll.items.length, 20);
  assert.deepEqual(getIds([...secondPoll.items, ...firstPoll.items]), ids.toReversed());
  assert.deepEqual([thirdPoll.items, thirdPoll.pollCursor], [[], secondPoll.pollCursor]);
});

test('a poll returns a notification that commits after one with a later createdAt', async () => {
  await deliverNotifications(['newer']);
  const { pollCursor } = await listNotifications();

  await deliverNotifications(['delayed'], { createdAt: '2027-01-08T11:00:00.000Z' });

  assert.deepEqual(getIds((await listNotifications({ pollCursor })).items), ['delayed']);
});

test('an empty poll reads only the User document', async () => {
  await deliverNotifications(['a', 'b', 'c']);
  const { pollCursor } = await listNotifications();

  assert.equal(await countReads(() => listNotifications({ pollCursor })), 1);
});

for (const input of [{ pollCursor: 'yesterday' }, { pollCursor: '0000000000', cursor: 'a' }]) {
  test(`listNotifications returns a 400 that names pollCursor for ${JSON.stringify(input)}`, async () => {
    assertFieldErrors(await member.request('listNotifications', input), { pollCursor: 'invalid' });
  });
}

test('a replayed markNotificationsRead leaves newer notifications unread', async () => {
  await deliverNotifications(['a', 'b']);
  const { pollCursor } = await listNotifications();
  await member.call('markNotificationsRead', { pollCursor });
  await deliverNotifications(['c']);

  assert.deepEqual(await member.call('markNotificationsRead', { pollCursor }), { unreadCount: 1 });
  assert.deepEqual(await listUnreadIds(), ['c']);
});

test('markNotificationsRead marks only ids', async () => {
  await deliverNotifications(['a', 'b']);

  await member.call('markNotificationsRead', { ids: ['b'] });

  assert.deepEqual(await listUnreadIds(), ['a']);
});

test('markNotificationsRead ignores the id of an expired notification', async () => {
  await deliverNotifications(['a']);

  await member.call('markNotificationsRead', { ids: ['expired', 'a'] });

  assert.deepEqual(await listUnreadIds(), []);
});

test('markNotificationsRead marks the whole inbox for an empty input', async () => {
  await deliverNotifications(['a', 'b']);

  assert.deepEqual(await member.call('markNotificationsRead'), { unreadCount: 0 });
});

test('a second delivery neither marks a notification unread nor repeats it in a poll', async () => {
  await deliverNotifications(['a']);
  const { pollCursor } = await listNotifications();
  await member.call('markNotificationsRead');

  await deliverNotifications(['a']);

  const { items, unreadCount } = await listNotifications({ pollCursor });
  assert.deepEqual([items, unreadCount], [[], 0]);
});

test('send writes nothing under a deleted account', async () => {
  const userReference = getCollection('users').doc(member.user.id);
  await userReference.delete();

  await deliverNotifications(['a']);

  assert.deepEqual(await userReference.listCollections(), []);
});

test('send sets the TTL field to 90 days after createdAt', async () => {
  await deliverNotifications(['a']);

  const [document] = await readQuery(getUserCollection(member.user.id, 'notifications'));

  assert.equal(document.expiresAt.toDate().toISOString(), '2027-04-08T12:00:00.000Z');
});
