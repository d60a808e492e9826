const assert = require('node:assert/strict');
const { test } = require('node:test');
const { Timestamp } = require('firebase-admin/firestore');
const map = require('lodash/map');
const { fieldOverrides } = require('../../firestore.indexes.json');
const { createAllDependencies, createPopulatedAccount } = require('../accounts/populatedAccount');
const { readAllDocuments, requestCode } = require('../accounts/support');
const { BAND_ID } = require('../ai/aiTestApi');
const { EVENT_INPUT } = require('../editor/editorInputs');
const { setUpTestApi } = require('../support/testApi');

const api = setUpTestApi(createAllDependencies);

test('the collections with a TTL policy are those that store a Timestamp in expiresAt', async () => {
  const editor = await createPopulatedAccount(api);
  await editor.call('saveEvent', { ...EVENT_INPUT, bandIds: [BAND_ID] });
  await editor.call('getTriviaQuestions', { mode: 'daily' });
  await requestCode(api, editor.user.email);

  const expiringCollections = Object.entries(await readAllDocuments())
    .filter(([, { expiresAt }]) => expiresAt instanceof Timestamp)
    .map(([documentPath]) => documentPath.split('/').at(-2));

  const policies = fieldOverrides.filter(({ ttl, fieldPath }) => ttl && fieldPath === 'expiresAt');
  assert.deepEqual(new Set(expiringCollections), new Set(map(policies, 'collectionGroup')));
});
