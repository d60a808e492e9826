const assert = require('node:assert/strict');
const { test } = require('node:test');
const omit = require('lodash/omit');
const pick = require('lodash/pick');
const { getUserReference } = require('../../models/userModel');
const { setUpTestApi } = require('../support/testApi');
const {
  createAccountDependencies,
  formatOutcome,
  signInWithoutProfile,
  uploadTestImage,
} = require('./support');

const api = setUpTestApi(createAccountDependencies);

const getImageStatus = async ({ url }) => (await fetch(`${api.getBaseUrl()}/${url}`)).status;

test('initializeProfile creates an empty member profile', async () => {
  const client = await signInWithoutProfile(api);

  const profile = await client.call('initializeProfile');

  assert.deepEqual(omit(profile, 'id', 'authId', 'email'), {
    displayName: '',
    bio: '',
    avatarUrl: null,
    city: null,
    country: null,
    genres: [],
    role: 'member',
    notifyConcerts: true,
    notifyReleases: true,
    notifyTrivia: true,
    notifyCityConcerts: false,
    pushToken: null,
    createdAt: '2027-01-08T12:00:00.000Z',
    achievements: [],
    bestTriviaScore: null,
    triviaStreak: 0,
    lastTriviaDate: null,
  });
  assert.deepEqual(await client.call('getProfile'), profile);
});

test('initializeProfile keeps an existing profile', async () => {
  const member = await api.signInAsMember({ displayName: 'Nuria', role: 'editor' });

  const { displayName, role } = await member.call('initializeProfile');

  assert.deepEqual([displayName, role], ['Nuria', 'editor']);
});

test('initializeProfile returns 403 for an unverified address and creates no User', async () => {
  const client = await signInWithoutProfile(api, { emailVerified: false });

  assert.equal(formatOutcome(await client.request('initializeProfile')), '403 emailNotVerified');
  assert.equal(formatOutcome(await client.request('getProfile')), '401 profileMissing');
});

test('updateProfile trims the given field and changes no other', async () => {
  const member = await api.signInAsMember({ bio: 'Doom', city: 'Lima', country: 'PE' });
  const expectedProfile = { ...(await member.call('getProfile')), displayName: 'Nuria' };

  assert.deepEqual(await member.call('updateProfile', { displayName: ' Nuria ' }), expectedProfile);
});

for (const changes of [
  {},
  { city: null, country: null, avatarUrl: null, bio: '', genres: [] },
  { displayName: '🤘'.repeat(30), bio: 'ñ'.repeat(160) },
  { genres: ['punk', 'doomMetal'], notifyTrivia: false, notifyCityConcerts: true },
]) {
  test(`updateProfile stores the fields [${Object.keys(changes)}]`, async () => {
    const member = await api.signInAsMember({ bio: 'Doom', city: 'Lima', country: 'PE' });

    await member.call('updateProfile', changes);

    assert.deepEqual(pick(await member.call('getProfile'), Object.keys(changes)), changes);
  });
}

test('concurrent updates of different fields are all stored', async () => {
  const member = await api.signInAsMember();
  const { url } = await uploadTestImage(member);
  const changes = { displayName: 'Nuria', bio: 'Doom', notifyTrivia: false, avatarUrl: url };

  await Promise.all(
    Object.keys(changes).map((field) => member.call('updateProfile', pick(changes, field))),
  );

  assert.deepEqual(pick(await member.call('getProfile'), Object.keys(changes)), changes);
});

test('updateProfile keeps cityKey equal to the normalized city', async () => {
  const member = await api.signInAsMember();

  await member.call('updateProfile', { city: ' Córdoba ' });
  await member.call('updateProfile', { bio: 'Doom' });

  assert.equal((await getUserReference(member.user.id).get()).get('cityKey'), 'cordoba');
});

for (const [field, value, expectedCode] of [
  ['displayName', 'ab\ud83e', 'invalid'],
  ['displayName', ' N ', 'tooShort'],
  ['displayName', '   ', 'required'],
  ['displayName', 'N'.repeat(31), 'tooLong'],
  ['bio', 'b'.repeat(161), 'tooLong'],
  ['city', '???', 'name'],
  ['country', 'Spain', 'invalid'],
  ['genres', ['punk', 'punk'], 'repeated'],
  ['notifyTrivia', 'false', 'invalid'],
  ['avatarUrl', 'https://example.com/avatar.png', 'notOwnUpload'],
  ['avatarUrl', 'getImage?id=missing', 'notOwnUpload'],
  ['role', 'editor', 'unknownField'],
  ['email', 'other@example.com', 'unknownField'],
  ['id', 'other', 'unknownField'],
  ['bestTriviaScore', 10, 'unknownField'],
]) {
  test(`updateProfile returns ${expectedCode} on ${field} and stores nothing`, async () => {
    const member = await api.signInAsMember();
    const expectedProfile = await member.call('getProfile');

    const { body } = await member.request('updateProfile', {
      notifyConcerts: false,
      [field]: value,
    });

    assert.equal(body.error.fieldErrors[field].code, expectedCode);
    assert.deepEqual(await member.call('getProfile'), expectedProfile);
  });
}

const signInWithAvatar = async () => {
  const member = await api.signInAsMember();
  const avatar = await uploadTestImage(member);
  await member.call('updateProfile', { avatarUrl: avatar.url });
  return { member, avatar };
};

test('updateProfile deletes a replaced avatar', async () => {
  const { member, avatar } = await signInWithAvatar();
  const newAvatar = await uploadTestImage(member);

  await member.call('updateProfile', { avatarUrl: newAvatar.url });

  assert.deepEqual(await Promise.all([avatar, newAvatar].map(getImageStatus)), [404, 200]);
});

test('updateProfile deletes a cleared avatar', async () => {
  const { member, avatar } = await signInWithAvatar();

  await member.call('updateProfile', { avatarUrl: null });

  assert.equal(await getImageStatus(avatar), 404);
});

test('a repeated updateProfile keeps its avatar', async () => {
  const { member, avatar } = await signInWithAvatar();

  await member.call('updateProfile', { avatarUrl: avatar.url });

  assert.equal(await getImageStatus(avatar), 200);
});
