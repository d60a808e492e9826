const assert = require('node:assert/strict');
const { test } = require('node:test');
const { countReads } = require('../support/testDatabase');
const { createTestEvent } = require('../support/testRecords');
const { generateResponse, setUpAiTestApi } = require('./aiTestApi');

const api = setUpAiTestApi();

const sendMessages = async (member, messageCount) => {
  for (let index = 0; index < messageCount; index += 1) {
    api.setNow(Date.UTC(2027, 0, 8, 12, index));
    api.dependencies.aiClient.setOutput({ text: `A${index}` });
    await generateResponse(member, 'chat', { text: `Q${index}` });
  }
};

test('listChatMessages returns every message once across its pages, newest first', async () => {
  const member = await api.signInAsMember();
  await sendMessages(member, 11);

  const texts = (await member.listAll('listChatMessages')).map(({ text }) => text);

  assert.equal(
    texts.join(' '),
    'A10 Q10 A9 Q9 A8 Q8 A7 Q7 A6 Q6 A5 Q5 A4 Q4 A3 Q3 A2 Q2 A1 Q1 A0 Q0',
  );
});

test('a page of listChatMessages costs 23 reads', async () => {
  const member = await api.signInAsMember();
  await sendMessages(member, 15);

  assert.equal(await countReads(() => member.call('listChatMessages')), 23);
});

test('a listed answer keeps its cards, and an event that has ended is past', async () => {
  await createTestEvent({ id: 'concert', bands: [api.band], startsAt: '2027-01-09T20:00:00Z' });
  const member = await api.signInAsMember();
  api.dependencies.aiClient.setOutput({
    text: 'Mañana',
    bandNames: ['Yunque Negro'],
    eventIds: ['concert'],
  });
  const { bands, events } = await generateResponse(member, 'chat', {
    id: 'request',
    text: '¿Yunque Negro?',
  });
  api.setNow('2027-01-11T12:00:00Z');

  const [message] = await member.listAll('listChatMessages');

  assert.deepEqual(message, {
    id: 'request',
    requestId: 'request',
    userId: member.user.id,
    role: 'assistant',
    text: 'Mañana',
    bands,
    events: [{ ...events[0], status: 'past' }],
    createdAt: '2027-01-08T12:00:00.000Z',
  });
});

test("deleteChatMessages deletes only the caller's messages", async () => {
  const [member, otherMember] = [await api.signInAsMember(), await api.signInAsMember()];
  await sendMessages(member, 2);
  await sendMessages(otherMember, 1);

  await member.call('deleteChatMessages');

  assert.deepEqual(await member.listAll('listChatMessages'), []);
  assert.equal((await otherMember.listAll('listChatMessages')).length, 2);
});

test("another member's request id does not return their answer", async () => {
  await generateResponse(await api.signInAsMember(), 'chat', { id: 'request' });
  api.dependencies.aiClient.setOutput({ text: 'Otra respuesta' });

  const { text } = await generateResponse(await api.signInAsMember(), 'chat', { id: 'request' });

  assert.equal(text, 'Otra respuesta');
});

for (const operation of ['listChatMessages', 'deleteChatMessages']) {
  test(`${operation} returns 401 for a guest`, async () => {
    assert.equal((await api.guest.request(operation)).status, 401);
  });
}
