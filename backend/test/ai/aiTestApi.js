const { randomUUID } = require('node:crypto');
const { beforeEach, mock } = require('node:test');
const logger = require('firebase-functions/logger');
const { IP_LIMITS } = require('../../config/ipLimits');
const { createFakeAiClient } = require('../support/fakeAiClient');
const { setUpTestApi } = require('../support/testApi');
const { createTestBand } = require('../support/testRecords');

const BAND_ID = 'yunque-negro';

const DEFAULT_FIELDS_BY_KIND = {
  chat: { text: '¿Qué escucho hoy?' },
  recommendations: { bandIds: [BAND_ID], mood: 'dark' },
  setlist: { bandId: BAND_ID, songCount: 12, mood: 'classic' },
};

const AI_KINDS = Object.keys(DEFAULT_FIELDS_BY_KIND);

const buildAiInput = (kind, fields) => ({
  id: randomUUID(),
  kind,
  ...DEFAULT_FIELDS_BY_KIND[kind],
  ...fields,
});

/** Resolves to the body of a successful `generateAiResponse`. */
const generateResponse = (client, kind, fields, headers) =>
  client.call('generateAiResponse', buildAiInput(kind, fields), headers);

/** Resolves to the status and error code of `generateAiResponse`, such as `502 aiFailed`. */
const requestOutcome = async (client, kind, fields, headers) => {
  const input = buildAiInput(kind, fields);
  const { status, body } = await client.request('generateAiResponse', input, headers);
  return body.error ? `${status} ${body.error.code}` : String(status);
};

const getRemainingCount = async (member, headers) =>
  (await member.call('listChatMessages', {}, headers)).remainingMessageCount;

/**
 * As `setUpTestApi`, with the fake AI client and the band BAND_ID. `api.warningSpy` receives the
 * logged warnings.
 */
const setUpAiTestApi = () => {
  const api = setUpTestApi(() => ({
    aiClient: createFakeAiClient(),
    hashKey: 'test-hash-key',
    ipLimits: IP_LIMITS,
  }));
  api.warningSpy = mock.method(logger, 'warn', () => {});
  beforeEach(async () => {
    api.warningSpy.mock.resetCalls();
    api.band = await createTestBand({ id: BAND_ID, name: 'Yunque Negro' });
  });
  return api;
};

module.exports = {
  AI_KINDS,
  BAND_ID,
  buildAiInput,
  generateResponse,
  requestOutcome,
  getRemainingCount,
  setUpAiTestApi,
};
