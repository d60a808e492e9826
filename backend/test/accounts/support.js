const { randomUUID } = require('node:crypto');
const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');
const sharp = require('sharp');
const { IP_LIMITS } = require('../../config/ipLimits');
const { createApiClient } = require('../support/apiClient');
const { exchangeCustomToken } = require('../support/testAccounts');

const createFakeMailer = () => {
  const messages = [];
  return { messages, sendMail: async (message) => messages.push(message) };
};

const createAccountDependencies = () => ({
  mailer: createFakeMailer(),
  hashKey: 'test-hash-key',
  ipLimits: { ...IP_LIMITS },
});

// Test files share the Auth emulator.
const createUniqueEmail = () => `${randomUUID()}@example.com`;

/** Resolves to the code in the e-mail that the request sends. */
const requestCode = async (api, email) => {
  await api.guest.call('requestSignInCode', { email });
  return /\d{6}/.exec(api.dependencies.mailer.messages.at(-1).text)[0];
};

const createBearerClient = (api, idToken) =>
  createApiClient(api.getBaseUrl, { Authorization: `Bearer ${idToken}` });

const signInWithCode = async (api, email) => {
  const code = await requestCode(api, email);
  const { customToken } = await api.guest.call('verifySignInCode', { email, code });
  return createBearerClient(api, await exchangeCustomToken(customToken));
};

/** Resolves to a client for a new Auth account that has no User. */
const signInWithoutProfile = async (api, accountFields) => {
  const defaultFields = { email: createUniqueEmail(), emailVerified: true };
  const { uid } = await getAuth().createUser({ ...defaultFields, ...accountFields });
  return createBearerClient(api, await exchangeCustomToken(await getAuth().createCustomToken(uid)));
};

/** Returns `200`, or the status and error code, such as `400 wrongCode`. */
const formatOutcome = ({ status, body }) =>
  body.error ? `${status} ${body.error.code}` : `${status}`;

const createSolidImage = (width = 64, height = 64) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });

const toBase64 = async (image) => (await image.toBuffer()).toString('base64');

const uploadTestImage = async (client, purpose) =>
  client.call('uploadImage', { imageBase64: await toBase64(createSolidImage().png()), purpose });

/** Resolves to `{ [path]: fields }` for every document below `parent`, orphans included. */
const readAllDocuments = async (parent = getFirestore()) => {
  const documents = {};
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const snapshot = await reference.get();
      if (snapshot.exists) {
        documents[reference.path] = snapshot.data();
      }
      Object.assign(documents, await readAllDocuments(reference));
    }
  }
  return documents;
};

/** Resolves to the paths of the documents that have one of `texts` in their path or fields. */
const findPathsContaining = async (texts) =>
  Object.entries(await readAllDocuments())
    .filter((entry) => texts.some((text) => JSON.stringify(entry).includes(text)))
    .map(([path]) => path);

module.exports = {
  createAccountDependencies,
  createUniqueEmail,
  requestCode,
  createBearerClient,
  signInWithCode,
  signInWithoutProfile,
  formatOutcome,
  createSolidImage,
  toBase64,
  uploadTestImage,
  readAllDocuments,
  findPathsContaining,
};
