const assert = require('node:assert/strict');
const { test } = require('node:test');
const { getAuth } = require('firebase-admin/auth');
const logger = require('firebase-functions/logger');
const { finishAccountDeletions } = require('../../jobs/finishAccountDeletions');
const { getCollection } = require('../../models/database');
const { createFavourite } = require('../../models/favouriteModel');
const { createKeyedHash } = require('../../utils/keyedHash');
const { BAND_ID } = require('../ai/aiTestApi');
const { exchangeCustomToken } = require('../support/testAccounts');
const { setUpTestApi } = require('../support/testApi');
const { TEST_NOW } = require('../support/testRecords');
const { RECORD_ID, createAllDependencies, createPopulatedAccount } = require('./populatedAccount');
const {
  createBearerClient,
  findPathsContaining,
  formatOutcome,
  requestCode,
  signInWithCode,
} = require('./support');

const api = setUpTestApi(createAllDependencies);

const runJobAt = (instant) => {
  api.setNow(instant);
  return finishAccountDeletions(api.dependencies);
};

/** The Auth account is deleted first, so this failure leaves all but the User in place. */
const failNextPurge = (context) => {
  context.mock.method(logger, 'error', () => {});
  context.mock.method(getAuth(), 'deleteUser', () => Promise.reject(new Error('Unavailable')), {
    times: 1,
  });
};

/** Resolves to a populated account and the `identifiers` that only its documents contain. */
const createAccountWithIdentifiers = async () => {
  const member = await createPopulatedAccount(api);
  const { id, email } = member.user;
  await requestCode(api, email);
  await getCollection('notificationJobs').add({ lastUserId: id });
  const { profile, images, aiReports } = await member.call('exportAccountData');
  const hashes = [id, email].map((value) => createKeyedHash(value, api.dependencies.hashKey));
  const recordIds = [RECORD_ID, images[0].id, aiReports[0].id];
  return { member, identifiers: [id, email, profile.displayName, ...hashes, ...recordIds] };
};

const assertAuthAccountDeleted = async ({ id, email }) => {
  await assert.rejects(getAuth().getUser(id), { code: 'auth/user-not-found' });
  await assert.rejects(getAuth().getUserByEmail(email), { code: 'auth/user-not-found' });
};

test('deleteAccount leaves only the marker, which the daily job removes', async () => {
  const { member, identifiers } = await createAccountWithIdentifiers();

  await member.call('deleteAccount');

  await assertAuthAccountDeleted(member.user);
  assert.deepEqual(await findPathsContaining(identifiers), [`accountDeletions/${member.user.id}`]);
  await runJobAt('2027-01-09T03:00:00Z');
  assert.deepEqual(await findPathsContaining(identifiers), []);
});

test('two runs of the daily job finish an interrupted deletion', async (context) => {
  const { member, identifiers } = await createAccountWithIdentifiers();
  failNextPurge(context);
  await member.call('deleteAccount');

  await runJobAt('2027-01-09T03:00:00Z');
  assert.deepEqual(await findPathsContaining(identifiers), [`accountDeletions/${member.user.id}`]);
  await runJobAt('2027-01-10T03:00:00Z');

  assert.deepEqual(await findPathsContaining(identifiers), []);
  await assertAuthAccountDeleted(member.user);
});

test('the daily job deletes what a request in progress wrote after the deletion', async () => {
  const member = await api.signInAsMember();
  await member.call('deleteAccount');
  await runJobAt('2027-01-08T12:00:05Z');
  await createFavourite(member.user.id, { targetType: 'band', targetId: BAND_ID }, TEST_NOW);

  await runJobAt('2027-01-09T12:00:05Z');
  await runJobAt('2027-01-10T12:00:05Z');

  assert.deepEqual(await findPathsContaining([member.user.id]), []);
});

test('the daily job continues after a failed purge, then rejects', async (context) => {
  const members = [await api.signInAsMember(), await api.signInAsMember()];
  await Promise.all(members.map((member) => member.call('deleteAccount')));
  failNextPurge(context);

  await assert.rejects(runJobAt('2027-01-09T03:00:00Z'), {
    message: '1 of 2 account purges failed',
  });

  assert.equal((await findPathsContaining(['accountDeletions/'])).length, 1);
});

test("an editor's band, its image and the battle totals outlive the account", async () => {
  await (await createPopulatedAccount(api)).call('deleteAccount');

  const band = await api.guest.call('getBand', { id: BAND_ID });
  const battle = await api.guest.call('getBattle', { bandId: BAND_ID });

  assert.equal((await fetch(`${api.getBaseUrl()}/${band.imageUrl}`)).status, 200);
  assert.deepEqual([battle.voteCountA, battle.voteCountB], [1, 0]);
});

test('the old token can neither read nor recreate the profile', async () => {
  const member = await api.signInAsMember();

  await member.call('deleteAccount');

  assert.equal(formatOutcome(await member.request('initializeProfile')), '401 unauthenticated');
  assert.equal(formatOutcome(await member.request('getProfile')), '401 unauthenticated');
});

test('the old token has no access while the Auth account still exists', async (context) => {
  const member = await api.signInAsMember();
  failNextPurge(context);

  await member.call('deleteAccount');

  assert.equal(formatOutcome(await member.request('getProfile')), '401 profileMissing');
  assert.equal(formatOutcome(await member.request('initializeProfile')), '401 accountDeleted');
  await assertAuthAccountDeleted(member.user);
});

test('a custom token from before the deletion cannot recreate the profile', async () => {
  const member = await api.signInAsMember();
  const customToken = await getAuth().createCustomToken(member.user.id);
  await member.call('deleteAccount');
  await runJobAt('2027-01-09T03:00:00Z');

  const client = createBearerClient(api, await exchangeCustomToken(customToken));

  assert.equal(formatOutcome(await client.request('initializeProfile')), '403 emailNotVerified');
});

for (const isInterrupted of [false, true]) {
  test(`signing in after ${isInterrupted ? 'an interrupted' : 'a'} deletion gives a new, empty account that the job keeps`, async (context) => {
    const member = await createPopulatedAccount(api);
    if (isInterrupted) {
      failNextPurge(context);
    }
    await member.call('deleteAccount');

    const client = await signInWithCode(api, member.user.email);
    await client.call('initializeProfile');
    await runJobAt('2027-01-09T03:00:00Z');

    const { id, displayName, role, achievements } = await client.call('getProfile');
    assert.notEqual(id, member.user.id);
    assert.deepEqual([displayName, role, achievements], ['', 'member', []]);
  });
}

for (const [confirmation, expectedOutcome] of [
  ['Delete', '200'],
  [' eliminar ', '200'],
  ['borrar', '400 invalidInput'],
]) {
  test(`deleteAccount returns ${expectedOutcome} for the confirmation "${confirmation}"`, async () => {
    const member = await api.signInAsMember();

    assert.equal(
      formatOutcome(await member.request('deleteAccount', { confirmation })),
      expectedOutcome,
    );
  });
}
