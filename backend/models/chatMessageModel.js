const { DAY_MS } = require('@estruendo/common/durations');
const { getEventStatus } = require('@estruendo/common/events');
const { getFirestore } = require('firebase-admin/firestore');
const pick = require('lodash/pick');
const { getUserCollection, readDocument } = require('./database');
const { mapPage, readPage } = require('./pagination');

const RETENTION_MS = 365 * DAY_MS;

const getChatMessages = (userId) => getUserCollection(userId, 'chatMessages');

const toChatMessage = (document, now) => ({
  ...pick(document, 'id', 'requestId', 'userId', 'role', 'text', 'bands', 'createdAt'),
  events: document.events.map((event) => ({ ...event, status: getEventStatus(event, now) })),
});

const readNewestPage = (userId, pageOptions) =>
  readPage(getChatMessages(userId), { sortFields: ['sortKey'], direction: 'desc', ...pageOptions });

const listChatMessages = async (userId, { cursor }, now) =>
  mapPage(await readNewestPage(userId, { cursor }), (document) => toChatMessage(document, now));

/** Returns the newest `messageCount` messages with their `mentionedBandIds`, oldest first. */
const listChatHistory = async (userId, messageCount) =>
  (await readNewestPage(userId, { pageSize: messageCount })).items.reverse();

/** Returns the assistant's message `id` as `{ input, answer, createdAt }`, or null. */
const findChatResponse = async (userId, id) => {
  const document = await readDocument(getChatMessages(userId).doc(id));
  if (document?.role !== 'assistant') {
    return null;
  }
  const { input, createdAt } = document;
  return { input, answer: pick(document, 'text', 'bands', 'events'), createdAt };
};

/** Returns the member's message and the assistant's, which takes the request's id. */
const buildChatResponseDocuments = ({ userId, input, answer, prompt, createdAt }) => {
  const expiresAt = new Date(Date.parse(createdAt) + RETENTION_MS);
  const sharedFields = { userId, requestId: input.id, createdAt, expiresAt };
  const userFields = {
    ...sharedFields,
    role: 'user',
    text: input.text,
    bands: [],
    events: [],
    mentionedBandIds: prompt.mentionedBandIds,
    sortKey: `${createdAt} ${input.id} 0`,
  };
  const assistantFields = {
    ...sharedFields,
    role: 'assistant',
    ...answer,
    input,
    mentionedBandIds: answer.bands.map((band) => band.id),
    sortKey: `${createdAt} ${input.id} 1`,
  };
  return [
    { reference: getChatMessages(userId).doc(), fields: userFields },
    { reference: getChatMessages(userId).doc(input.id), fields: assistantFields },
  ];
};

const deleteChatMessages = (userId) => getFirestore().recursiveDelete(getChatMessages(userId));

module.exports = {
  listChatMessages,
  listChatHistory,
  findChatResponse,
  buildChatResponseDocuments,
  deleteChatMessages,
};
