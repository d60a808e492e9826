const assert = require('node:assert/strict');
const { spawnSync } = require('node:child_process');
const { test } = require('node:test');
const { getAuth } = require('firebase-admin/auth');
const { setRole } = require('../../services/accounts/roles');
const { setUpTestApi } = require('../support/testApi');
const { createUniqueEmail, formatOutcome, signInWithoutProfile } = require('./support');

const api = setUpTestApi();

test('setRole grants editor access to a session that is already signed in', async () => {
  const member = await api.signInAsMember();

  await setRole(member.user.email.toUpperCase(), 'editor');

  assert.equal(formatOutcome(await member.request('listQuotes')), '200');
});

test('setRole revokes editor access from a session that is already signed in', async () => {
  const editor = await api.signInAsEditor();

  await setRole(editor.user.email, 'member');

  assert.equal(formatOutcome(await editor.request('listQuotes')), '403 forbidden');
});

test('setRole refuses an unknown role', async () => {
  await assert.rejects(setRole('fan@example.com', 'admin'), {
    message: 'role must be editor or member; received admin',
  });
});

test('setRole refuses an account without a User', async () => {
  const email = createUniqueEmail();
  await signInWithoutProfile(api, { email });

  await assert.rejects(setRole(email, 'editor'), /No member has the verified address/);
});

test('setRole refuses a member who holds the address unverified', async () => {
  const { user } = await api.signInAsMember();
  const email = createUniqueEmail();
  await getAuth().updateUser(user.id, { email, emailVerified: false });

  await assert.rejects(setRole(email, 'editor'), /No member has the verified address/);
});

test('the role script prints its usage and exits with 1 without arguments', () => {
  const { status, stderr } = spawnSync(process.execPath, [
    require.resolve('../../scripts/setRole'),
  ]);

  assert.deepEqual([status, String(stderr)], [1, 'Usage: npm run role -- ADDRESS editor|member\n']);
});
