const assert = require('node:assert/strict');
const { test } = require('node:test');
const { GENRES } = require('@estruendo/common/genres');
const times = require('lodash/times');
const { setUpTestApi } = require('../support/testApi');
const { countReads } = require('../support/testDatabase');
const { createTestBands } = require('../support/testRecords');
const { buildTestVote } = require('./gameTestRecords');

const api = setUpTestApi();

/** Resolves to the distinct pair ids of `battleCount` battles. */
const collectPairIds = async (client, input, battleCount = 12) => {
  const battles = await Promise.all(times(battleCount, () => client.call('getBattle', input)));
  return [...new Set(battles.map((battle) => battle.pairId))].sort();
};

test('getBattle returns the band of bandId, a rival and their shared genre', async () => {
  const [bandA, bandB] = await createTestBands([
    { id: 'b', genres: ['grunge', 'punk'] },
    { id: 'a', genres: ['hardcore', 'punk'] },
    { id: 'c', genres: ['doomMetal'] },
  ]);

  assert.deepEqual(await api.guest.call('getBattle', { bandId: 'b' }), {
    pairId: 'a:b',
    genre: 'punk',
    bandA,
    bandB,
    voteCountA: 0,
    voteCountB: 0,
    hasVotedToday: false,
  });
});

test('getBattle always finds the only two bands that share a genre', async () => {
  const bandsWithoutRival = GENRES.filter((genre) => genre !== 'thrashMetal').map((genre) => ({
    genres: [genre],
  }));
  await createTestBands([{ id: 'a' }, { id: 'b' }, ...bandsWithoutRival]);

  assert.deepEqual(await collectPairIds(api.guest), ['a:b']);
});

test('getBattle draws every pair of three bands', async () => {
  await createTestBands([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);

  assert.deepEqual(await collectPairIds(api.guest, {}, 50), ['a:b', 'a:c', 'b:c']);
});

test('getBattle returns a null bandB for a band without a rival', async () => {
  await createTestBands([{ id: 'a', genres: ['punk'] }, { id: 'b' }]);

  const { bandA, bandB } = await api.guest.call('getBattle', { bandId: 'a' });

  assert.deepEqual([bandA.id, bandB], ['a', null]);
});

test('getBattle returns null bands when no two bands share a genre', async () => {
  await createTestBands([{ genres: ['punk'] }, { genres: ['grunge'] }]);

  const { bandA, bandB } = await api.guest.call('getBattle');

  assert.deepEqual([bandA, bandB], [null, null]);
});

test('getBattle returns 404 for an unknown bandId', async () => {
  assert.equal((await api.guest.request('getBattle', { bandId: 'unknown' })).status, 404);
});

test("getBattle avoids the member's votes of today and excludedPairIds", async () => {
  await createTestBands([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
  const member = await api.signInAsMember();
  await member.call('voteBattle', buildTestVote());

  assert.deepEqual(await collectPairIds(member, { excludedPairIds: 'b:c' }), ['a:c']);
});

test("getBattle avoids a guest's excludedPairIds", async () => {
  await createTestBands([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);

  assert.deepEqual(await collectPairIds(api.guest, { excludedPairIds: 'a:b,a:c' }), ['b:c']);
});

test('getBattle returns the only pair with hasVotedToday and its counts after a vote', async () => {
  await createTestBands([{ id: 'a' }, { id: 'b' }]);
  const member = await api.signInAsMember();
  await member.call('voteBattle', buildTestVote({ winnerId: 'a' }));

  const battle = await member.call('getBattle', { bandId: 'b' });

  assert.deepEqual([battle.hasVotedToday, battle.voteCountA, battle.voteCountB], [true, 0, 1]);
});

test('getBattle accepts 20 excludedPairIds and returns 400 for 21', async () => {
  const getStatus = async (count) => {
    const excludedPairIds = times(count, (index) => `a:b${index}`).join();
    return (await api.guest.request('getBattle', { excludedPairIds })).status;
  };

  assert.deepEqual([await getStatus(20), await getStatus(21)], [200, 400]);
});

test('getBattle makes a bounded number of reads with 5,000 bands', async () => {
  for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) {
    await createTestBands(times(500, (index) => ({ id: `${batchIndex}-${index}`, name: 'X' })));
  }
  const member = await api.signInAsMember();

  const readCounts = {
    guest: await countReads(() => api.guest.call('getBattle')),
    memberWithBand: await countReads(() => member.call('getBattle', { bandId: '0-0' })),
  };

  assert.deepEqual(readCounts, { guest: 28, memberWithBand: 31 });
});
