const assert = require('node:assert/strict');
const { test } = require('node:test');
const { findUser } = require('../../models/userModel');
const { deleteAccountByEmail } = require('../../services/accounts/accountDeletion');
const { setUpTestApi } = require('../support/testApi');
const { TEST_NOW } = require('../support/testRecords');
const { createUniqueEmail, formatOutcome, signInWithoutProfile } = require('./support');

const api = setUpTestApi();
const context = { now: new Date(TEST_NOW), hashKey: 'test-hash-key' };

test('deleteAccountByEmail deletes the User and ends its session', async () => {
  const member = await api.signInAsMember();

  await deleteAccountByEmail(member.user.email.toUpperCase(), context);

  assert.equal(await findUser(member.user.id), null);
  assert.equal(formatOutcome(await member.request('getProfile')), '401 unauthenticated');
});

test('deleteAccountByEmail refuses an account that holds the address unverified', async () => {
  const email = createUniqueEmail();
  await signInWithoutProfile(api, { email, emailVerified: false });

  await assert.rejects(deleteAccountByEmail(email, context), /No account has the verified/);
});
