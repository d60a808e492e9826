const assert = require('node:assert/strict');
const { test } = require('node:test');
const omit = require('lodash/omit');
const { countAiReports } = require('../../models/aiReportModel');
const { getCollection, readQuery } = require('../../models/database');
const { generateResponse, setUpAiTestApi } = require('./aiTestApi');

const api = setUpAiTestApi();

const reportNewResponse = async (client, kind, reason) => {
  const { id } = await generateResponse(client, kind);
  return client.call('reportAiResponse', { id, reason });
};

const listReports = async () => (await api.signInAsEditor()).listAll('listAiReports');

test('an editor sees the text of a reported answer, without its reporter or question', async () => {
  await reportNewResponse(await api.signInAsMember(), 'chat', 'incorrect');

  const [report] = await listReports();

  assert.match(report.id, /^[0-9a-f]{64}$/);
  assert.deepEqual(omit(report, 'id'), {
    kind: 'chat',
    text: 'Empieza por el primer disco.',
    reason: 'incorrect',
    createdAt: '2027-01-08T12:00:00.000Z',
  });
});

for (const [kind, expectedText] of [
  ['recommendations', /^Banda 1: Riffs enormes\.\nBanda 2/],
  ['setlist', /^Yunque Negro: Noche perfecta\nCanción 1\n/],
]) {
  test(`a guest can report a ${kind} response`, async () => {
    await reportNewResponse(api.guest, kind);

    assert.match((await listReports())[0].text, expectedText);
  });
}

test("a stored report has the member's userId, or null for a guest", async () => {
  const member = await api.signInAsMember();
  await reportNewResponse(member, 'setlist');
  await reportNewResponse(api.guest, 'setlist');

  const reports = await readQuery(getCollection('aiReports').orderBy('userId'));

  assert.deepEqual(
    reports.map(({ userId }) => userId),
    [null, member.user.id],
  );
});

test('a member can report a response that they received as a guest', async () => {
  const { id } = await generateResponse(api.guest, 'setlist');

  await (await api.signInAsMember()).call('reportAiResponse', { id });

  assert.equal(await countAiReports(), 1);
});

test('a repeated report is stored once', async () => {
  const { id } = await reportNewResponse(api.guest, 'setlist');

  await api.guest.call('reportAiResponse', { id });

  assert.equal(await countAiReports(), 1);
});

test("reportAiResponse returns 404 for another member's response", async () => {
  const { id } = await generateResponse(await api.signInAsMember(), 'chat');
  const otherMember = await api.signInAsMember();

  assert.equal((await otherMember.request('reportAiResponse', { id })).status, 404);
});

test("reportAiResponse returns 404 for the member's own message", async () => {
  const member = await api.signInAsMember();
  await generateResponse(member, 'chat');
  const [, { id }] = await member.listAll('listChatMessages');

  assert.equal((await member.request('reportAiResponse', { id })).status, 404);
});

test('deleteAiReport closes a report and is safe to repeat', async () => {
  await reportNewResponse(api.guest, 'setlist');
  const [{ id }] = await listReports();
  const editor = await api.signInAsEditor();

  await editor.call('deleteAiReport', { id });
  await editor.call('deleteAiReport', { id });

  assert.equal(await countAiReports(), 0);
});

for (const operation of ['listAiReports', 'deleteAiReport']) {
  test(`${operation} returns 403 for a member`, async () => {
    assert.equal((await (await api.signInAsMember()).request(operation)).status, 403);
  });
}
