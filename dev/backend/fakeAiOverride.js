// Lets an acceptance test put its own model server behind the running backend. The address goes
// through the Firestore emulator, because the functions run in another process.
const {
  createChatCompletionsClient,
} = require('@estruendo/backend/adapters/chatCompletionsClient');
const { getCollection, readDocument } = require('@estruendo/backend/models/database');

const getOverrideReference = () => getCollection('devSettings').doc('aiServer');

/** Sends the fake's requests to `baseUrl`. Resolves to the function that undoes it. */
const overrideAiServer = async (baseUrl) => {
  await getOverrideReference().set({ baseUrl });
  return () => getOverrideReference().delete();
};

/** Resolves to the production client for the overriding server, or to null. */
const findOverrideClient = async () => {
  const override = await readDocument(getOverrideReference());
  return override && createChatCompletionsClient({ baseUrl: override.baseUrl, model: 'test' });
};

module.exports = { overrideAiServer, findOverrideClient };
