const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { after, before, beforeEach, test } = require('node:test');
const {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} = require('@firebase/rules-unit-testing');
const { deleteField, setLogLevel } = require('firebase/firestore');
const { buildNewUser } = require('../../models/userModel');
const { TEST_NOW } = require('../support/testRecords');
const { TOP_LEVEL_COLLECTIONS, USER_SUBCOLLECTIONS } = require('./serverOnlyCollections');

const BACKEND_DIRECTORY = path.join(__dirname, '../..');
const USER_PATH = 'users/owner';
const USER = buildNewUser({ authId: 'owner', email: 'owner@example.com', now: TEST_NOW });

let environment;
let clients;

const readBackendFile = (...segments) =>
  fs.readFileSync(path.join(BACKEND_DIRECTORY, ...segments), 'utf8');

const storeDocuments = (fieldsByPath) =>
  environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    return Promise.all(
      Object.entries(fieldsByPath).map(([documentPath, fields]) =>
        firestore.doc(documentPath).set(fields),
      ),
    );
  });

before(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readBackendFile('firestore.rules') },
  });
  clients = {
    guest: environment.unauthenticatedContext().firestore(),
    owner: environment.authenticatedContext('owner').firestore(),
    otherMember: environment.authenticatedContext('otherMember').firestore(),
    editor: environment.authenticatedContext('editor').firestore(),
  };
});

beforeEach(() =>
  storeDocuments({ [USER_PATH]: USER, 'users/editor': { ...USER, role: 'editor' } }),
);

after(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});

test('the owner reads their User', async () => {
  assert.deepEqual((await clients.owner.doc(USER_PATH).get()).data(), USER);
});

for (const [description, changes] of [
  ['the shortest displayName', { displayName: 'Al' }],
  ['the longest displayName and bio', { displayName: 'Ñ'.repeat(30), bio: 'ñ'.repeat(160) }],
  [
    'every toggle, while displayName is empty',
    { notifyConcerts: false, notifyReleases: false, notifyTrivia: false, notifyCityConcerts: true },
  ],
]) {
  test(`the owner can store ${description}`, async () => {
    await assertSucceeds(clients.owner.doc(USER_PATH).update(changes));
  });
}

for (const [description, changes] of [
  ['a new role', { role: 'editor' }],
  ['a new role beside a valid field', { displayName: 'Nuria', role: 'editor' }],
  ['a new email', { email: 'other@example.com' }],
  ['an avatarUrl', { avatarUrl: 'getImage?id=other' }],
  ['an unknown field', { bestTriviaScore: 10 }],
  ['a displayName of 1 character', { displayName: 'N' }],
  ['a displayName of 31 characters', { displayName: 'N'.repeat(31) }],
  ['a displayName of spaces', { displayName: '   ' }],
  ['an array as displayName', { displayName: ['a', 'b'] }],
  ['a bio of 161 characters', { bio: 'b'.repeat(161) }],
  ['the removal of bio', { bio: deleteField() }],
  ['a string as notifyConcerts', { notifyConcerts: 'true' }],
  ['a number as notifyReleases', { notifyReleases: 1 }],
  ['null as notifyTrivia', { notifyTrivia: null }],
  ['a map as notifyCityConcerts', { notifyCityConcerts: {} }],
]) {
  test(`the owner cannot store ${description}`, async () => {
    await assertFails(clients.owner.doc(USER_PATH).update(changes));
  });
}

test('the owner cannot delete their User', async () => {
  await assertFails(clients.owner.doc(USER_PATH).delete());
});

test('an account cannot create its own User', async () => {
  await assertFails(clients.otherMember.doc('users/otherMember').set(USER));
});

for (const clientName of ['guest', 'otherMember', 'editor']) {
  test(`${clientName} cannot read, list, update or delete the owner's User`, async () => {
    const client = clients[clientName];

    await assertFails(client.doc(USER_PATH).get());
    await assertFails(client.collection('users').get());
    await assertFails(client.doc(USER_PATH).update({ displayName: 'Nuria' }));
    await assertFails(client.doc(USER_PATH).delete());
  });
}

for (const collectionPath of [
  ...TOP_LEVEL_COLLECTIONS,
  ...USER_SUBCOLLECTIONS.map((name) => `${USER_PATH}/${name}`),
]) {
  test(`no client reads or writes ${collectionPath}`, async () => {
    const fields = { userId: 'owner', ownerId: 'owner' };
    await storeDocuments({ [`${collectionPath}/stored`]: fields });

    const assertAccessDenied = async (client) => {
      const collection = client.collection(collectionPath);
      await assertFails(collection.get());
      await assertFails(collection.doc('stored').get());
      await assertFails(collection.doc('new').set(fields));
      await assertFails(collection.doc('stored').update({ score: 10 }));
      await assertFails(collection.doc('stored').delete());
    };
    await Promise.all(Object.values(clients).map(assertAccessDenied));
  });
}

const findModelCollections = (callPattern) => {
  const fileNames = fs.readdirSync(path.join(BACKEND_DIRECTORY, 'models'));
  const source = fileNames.map((fileName) => readBackendFile('models', fileName)).join('\n');
  return new Set([...source.matchAll(callPattern)].map(([, name]) => name));
};

test('TOP_LEVEL_COLLECTIONS has every collection that the models use, except users', () => {
  assert.deepEqual(
    findModelCollections(/getCollection\('(\w+)'/g),
    new Set(['users', ...TOP_LEVEL_COLLECTIONS]),
  );
});

test('USER_SUBCOLLECTIONS has every subcollection that the models use', () => {
  assert.deepEqual(
    findModelCollections(/getUserCollection\([^,]+,\s*'(\w+)'/g),
    new Set(USER_SUBCOLLECTIONS),
  );
});
