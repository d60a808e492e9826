const assert = require('node:assert/strict');
const { test } = require('node:test');
const map = require('lodash/map');
const { USER_SUBCOLLECTIONS } = require('../rules/serverOnlyCollections');
const { setUpTestApi } = require('../support/testApi');
const { createAllDependencies, createPopulatedAccount } = require('./populatedAccount');

const api = setUpTestApi(createAllDependencies);

const exportPopulatedAccount = async () =>
  (await createPopulatedAccount(api)).call('exportAccountData');

test('exportAccountData returns the profile, images, AI reports and every subcollection', async () => {
  const expectedKeys = ['exportedAt', 'profile', 'images', 'aiReports', ...USER_SUBCOLLECTIONS];

  const accountData = await exportPopulatedAccount();

  assert.deepEqual(Object.keys(accountData).sort(), expectedKeys.sort());
  assert.equal(accountData.profile.displayName, 'Nuria Privada');
  assert.deepEqual(accountData.setlists[0].songs, ['A', 'B', 'C', 'D', 'E']);
});

test('exportAccountData returns the avatar as base64', async () => {
  const { profile, images } = await exportPopulatedAccount();
  const response = await fetch(`${api.getBaseUrl()}/${profile.avatarUrl}`);
  const expectedBase64 = Buffer.from(await response.arrayBuffer()).toString('base64');

  assert.deepEqual(map(images, 'bytes'), [expectedBase64]);
});

test('exportAccountData returns a Timestamp as an ISO instant', async () => {
  const { chatMessages } = await exportPopulatedAccount();

  assert.equal(chatMessages[0].expiresAt, '2028-01-08T12:00:00.000Z');
});
