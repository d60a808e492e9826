const assert = require('node:assert/strict');
const { test } = require('node:test');
const { getIpRange } = require('../../utils/ipRange');
const { createAllDependencies } = require('../accounts/populatedAccount');
const { createUniqueEmail } = require('../accounts/support');
const { BAND_ID, generateResponse } = require('../ai/aiTestApi');
const { setUpTestApi } = require('../support/testApi');
const { createTestBand } = require('../support/testRecords');

const api = setUpTestApi(createAllDependencies);

for (const [clientIp, expectedRange] of [
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:DB8:0:1:aaaa:bbbb:cccc:dddd', '2001:db8:0:1::/64'],
  ['fe80::1%eth0', 'fe80::/64'],
  ['203.0.113.7:80', 'unknown'],
  [undefined, 'unknown'],
]) {
  test(`getIpRange returns ${expectedRange} for ${clientIp}`, () => {
    assert.equal(getIpRange(clientIp), expectedRange);
  });
}

const requestCodeStatus = async (forwardedFor) => {
  const headers = { 'X-Forwarded-For': forwardedFor };
  return (await api.guest.request('requestSignInCode', { email: createUniqueEmail() }, headers))
    .status;
};

test('requestSignInCode counts the addresses of one IPv6 /64 together', async () => {
  api.dependencies.ipLimits.signInCodesPerHour = 1;

  assert.equal(await requestCodeStatus('2001:db8:0:1::a'), 200);
  assert.equal(await requestCodeStatus('2001:db8:0:1::b'), 429);
  assert.equal(await requestCodeStatus('2001:db8:0:2::a'), 200);
});

test('requestSignInCode ignores an address that the client prepends to X-Forwarded-For', async () => {
  api.dependencies.ipLimits.signInCodesPerHour = 1;

  assert.equal(await requestCodeStatus('198.51.100.1, 203.0.113.7'), 200);
  assert.equal(await requestCodeStatus('198.51.100.2, 203.0.113.7'), 429);
});

test('the guests of one IPv6 /64 share an AI quota', async () => {
  await createTestBand({ id: BAND_ID });
  const generateSetlist = (clientIp) =>
    generateResponse(api.guest, 'setlist', {}, { 'X-Forwarded-For': clientIp });

  await generateSetlist('2001:db8:0:1::a');

  assert.equal((await generateSetlist('2001:db8:0:1::b')).remainingMessageCount, 8);
});
