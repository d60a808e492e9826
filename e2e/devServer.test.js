const assert = require('node:assert/strict');
const { test } = require('node:test');
const { exchangeCustomToken } = require('../backend/test/support/testAccounts');
const { loadSampleData } = require('../dev/sampleData/loadSampleData');
const { guest, readSignInCode } = require('./support/backend');
const { API_URL, DEV_SERVER_URL } = require('./support/stackAddresses');

const readMail = async (address) => (await fetch(`${DEV_SERVER_URL}/mail?to=${address}`)).json();

for (const [email, expectedRole] of [
  ['fan@estruendo.test', 'member'],
  ['editor@estruendo.test', 'editor'],
]) {
  test(`${email} signs in as ${expectedRole} with the code from the inbox`, async () => {
    await guest.call('requestSignInCode', { email });
    const code = await readSignInCode(email);
    const { customToken } = await guest.call('verifySignInCode', { email, code });
    const headers = { Authorization: `Bearer ${await exchangeCustomToken(customToken)}` };

    assert.equal((await guest.call('getProfile', {}, headers)).role, expectedRole);
  });
}

test('GET /mail?to= returns the subject and text of the messages to that address only', async () => {
  await guest.call('requestSignInCode', { email: 'first@example.com' });

  assert.deepEqual((await readMail('FIRST@example.com')).map(Object.keys), [['subject', 'text']]);
  assert.deepEqual(await readMail('second@example.com'), []);
});

test('the inbox page escapes an address', async () => {
  await guest.call('requestSignInCode', { email: 'rock&roll@example.com' });

  const html = await (await fetch(`${DEV_SERVER_URL}/mail`)).text();

  assert.match(html, /rock&amp;roll@example\.com/);
});

test('the feed returns 304 for its own ETag', async () => {
  const { headers } = await fetch(`${DEV_SERVER_URL}/feed/`, { method: 'HEAD' });

  const response = await fetch(`${DEV_SERVER_URL}/feed/`, {
    headers: { 'If-None-Match': headers.get('ETag'), 'Cache-Control': 'max-age=0' },
  });

  assert.equal(response.status, 304);
});

test('POST /jobs returns 404 for an unknown job', async () => {
  const response = await fetch(`${DEV_SERVER_URL}/jobs/unknownJob`, { method: 'POST' });

  assert.equal(response.status, 404);
});

test('each sample article is a news item whose page and image the blog serves', async () => {
  const newsItems = await guest.listAll('listNews');

  assert.equal(newsItems.length, 26);
  for (const url of newsItems.flatMap(({ link, imageUrl }) => [link, imageUrl])) {
    assert.equal((await fetch(url, { method: 'HEAD' })).status, 200, url);
  }
});

test('the sample Agenda has scheduled, postponed and cancelled events', async () => {
  const statuses = new Set((await guest.listAll('listEvents')).map(({ status }) => status));

  assert.deepEqual(statuses, new Set(['scheduled', 'postponed', 'cancelled']));
});

test("the API serves a sample band's image", async () => {
  const { imageUrl } = await guest.call('getBand', { id: 'yunque-negro' });

  const image = await (await fetch(`${API_URL}/${imageUrl}`)).blob();

  assert.equal(image.type, 'image/webp');
});

test('a second loadSampleData leaves the sample events as they are', async () => {
  const expectedEvents = await guest.listAll('listEvents');

  await loadSampleData(new Date('2040-01-01T00:00:00Z'));

  assert.deepEqual(await guest.listAll('listEvents'), expectedEvents);
});
