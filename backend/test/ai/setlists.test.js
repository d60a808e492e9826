const assert = require('node:assert/strict');
const { test } = require('node:test');
const times = require('lodash/times');
const { writeBands } = require('../../models/bandModel');
const { commitBatch } = require('../../models/database');
const { storeSetlist } = require('../../models/setlistModel');
const { BAND_ID, setUpAiTestApi } = require('./aiTestApi');

const api = setUpAiTestApi();

const SONGS = ['Hierro y ceniza', 'Sin tregua', 'Ciudad de humo', 'La fragua', 'Óxido'];
const SETLIST = {
  id: 'setlist',
  bandId: BAND_ID,
  title: 'Noche perfecta',
  mood: 'classic',
  songs: SONGS,
};

const deleteBand = () =>
  commitBatch((batch) => writeBands(batch, [{ before: api.band, after: null }]));

const signInWithSetlist = async () => {
  const member = await api.signInAsMember();
  return { member, setlist: await member.call('saveSetlist', SETLIST) };
};

test("saveSetlist stores trimmed songs and the catalogue's band name", async () => {
  const member = await api.signInAsMember();

  await member.call('saveSetlist', {
    ...SETLIST,
    bandName: 'Otra',
    songs: SONGS.map((song) => ` ${song} `),
  });

  assert.deepEqual(await member.listAll('listSetlists'), [
    {
      ...SETLIST,
      userId: member.user.id,
      bandName: 'Yunque Negro',
      createdAt: '2027-01-08T12:00:00.000Z',
      updatedAt: '2027-01-08T12:00:00.000Z',
    },
  ]);
});

test('only the first saved setlist grants firstSetlist', async () => {
  const { member, setlist } = await signInWithSetlist();

  const secondSetlist = await member.call('saveSetlist', { ...SETLIST, id: 'second' });

  assert.deepEqual(
    setlist.newAchievements.map(({ kind }) => kind),
    ['firstSetlist'],
  );
  assert.deepEqual(secondSetlist.newAchievements, []);
});

test('a repeated saveSetlist leaves one unchanged setlist', async () => {
  const { member } = await signInWithSetlist();
  api.setNow('2027-01-08T13:00:00Z');

  await member.call('saveSetlist', SETLIST);

  const setlists = await member.listAll('listSetlists');
  assert.deepEqual(
    setlists.map(({ updatedAt }) => updatedAt),
    ['2027-01-08T12:00:00.000Z'],
  );
});

test('a setlist can be sent back as it was returned, with a renamed song', async () => {
  const { member, setlist } = await signInWithSetlist();
  api.setNow('2027-01-08T13:00:00Z');

  await member.call('saveSetlist', { ...setlist, songs: SONGS.with(1, 'Con tregua') });

  const [{ songs, createdAt, updatedAt }] = await member.listAll('listSetlists');
  assert.deepEqual(
    [songs[1], createdAt, updatedAt],
    ['Con tregua', '2027-01-08T12:00:00.000Z', '2027-01-08T13:00:00.000Z'],
  );
});

test('a setlist keeps its bandName when it is edited after its band is deleted', async () => {
  const { member } = await signInWithSetlist();
  await deleteBand();

  assert.equal(
    (await member.call('saveSetlist', { ...SETLIST, title: 'Otra' })).bandName,
    'Yunque Negro',
  );
});

test('a pending save with bandName succeeds after its band is deleted', async () => {
  const member = await api.signInAsMember();
  await deleteBand();

  assert.equal(
    (await member.call('saveSetlist', { ...SETLIST, bandName: 'Yunque' })).bandName,
    'Yunque',
  );
});

test('saveSetlist returns 404 for an unknown band without bandName', async () => {
  const { member } = await signInWithSetlist();

  assert.equal(
    (await member.request('saveSetlist', { ...SETLIST, bandId: 'unknown' })).status,
    404,
  );
});

test('listSetlists returns the newest setlist first', async () => {
  const { member } = await signInWithSetlist();
  api.setNow('2027-01-08T13:00:00Z');
  await member.call('saveSetlist', { ...SETLIST, id: 'newer' });

  assert.deepEqual(
    (await member.listAll('listSetlists')).map(({ id }) => id),
    ['newer', 'setlist'],
  );
});

test('deleteSetlist removes the setlist and is safe to repeat', async () => {
  const { member } = await signInWithSetlist();

  await member.call('deleteSetlist', { id: 'setlist' });
  await member.call('deleteSetlist', { id: 'setlist' });

  assert.deepEqual(await member.listAll('listSetlists'), []);
});

test('another member can neither list, replace nor delete a setlist', async () => {
  const { member, setlist } = await signInWithSetlist();
  const otherMember = await api.signInAsMember();
  assert.deepEqual(await otherMember.listAll('listSetlists'), []);

  await otherMember.call('saveSetlist', { ...setlist, title: 'Otra' });
  await otherMember.call('deleteSetlist', { id: setlist.id });

  assert.equal((await member.listAll('listSetlists'))[0].title, 'Noche perfecta');
});

const store99Setlists = ({ user }) =>
  Promise.all(
    times(99, (index) => storeSetlist({ ...SETLIST, id: `stored-${index}`, userId: user.id })),
  );

test('a member with 100 setlists can edit one but not add one', async () => {
  const { member } = await signInWithSetlist();
  await store99Setlists(member);

  const { status, body } = await member.request('saveSetlist', { ...SETLIST, id: 'extra' });

  assert.deepEqual([status, body.error.code], [409, 'limitReached']);
  assert.equal((await member.call('saveSetlist', { ...SETLIST, title: 'Otra' })).title, 'Otra');
});

test('a member with 99 setlists stores one of two concurrent new setlists', async () => {
  const member = await api.signInAsMember();
  await store99Setlists(member);

  const responses = await Promise.all(
    ['first', 'second'].map((id) => member.request('saveSetlist', { ...SETLIST, id })),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

for (const [title, fields, expectedField, expectedCode] of [
  ['4 songs', { songs: SONGS.slice(1) }, 'songs', 'tooFew'],
  ['26 songs', { songs: times(26, String) }, 'songs', 'tooMany'],
  ['a blank song', { songs: SONGS.with(0, '  ') }, 'songs.0', 'required'],
  ['a song of 81 characters', { songs: SONGS.with(3, 'a'.repeat(81)) }, 'songs.3', 'tooLong'],
  ['a title of 61 characters', { title: 'a'.repeat(61) }, 'title', 'tooLong'],
  ['an unknown mood', { mood: 'dark' }, 'mood', 'invalid'],
]) {
  test(`saveSetlist returns 400 for ${title} and stores nothing`, async () => {
    const member = await api.signInAsMember();

    const { status, body } = await member.request('saveSetlist', { ...SETLIST, ...fields });

    assert.deepEqual([status, body.error.fieldErrors[expectedField].code], [400, expectedCode]);
    assert.deepEqual(await member.listAll('listSetlists'), []);
  });
}

for (const operation of ['saveSetlist', 'listSetlists', 'deleteSetlist']) {
  test(`${operation} returns 401 for a guest`, async () => {
    assert.equal((await api.guest.request(operation)).status, 401);
  });
}
