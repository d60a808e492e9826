const { DAY_MS } = require('@estruendo/common/durations');
const map = require('lodash/map');
const { encodeCursor } = require('../../utils/cursor');
const { createSolidImage, requestCode, toBase64, uploadTestImage } = require('../accounts/support');
const { AI_KINDS, BAND_ID, buildAiInput, generateResponse } = require('../ai/aiTestApi');
const editorInputs = require('../editor/editorInputs');
const { createTestQuestions } = require('../games/gameTestRecords');
const { createTestNews } = require('../news/testFeeds');
const { createTestBand, createTestEvent } = require('../support/testRecords');

const INSTANT = '2027-01-08T11:00:00.000Z';
const WEB_URL = 'https://example.com/a';
const LOCATION = { country: 'ES', city: 'Madrid' };
const PAGE_INPUT = { cursor: encodeCursor(['a', 'id']) };
const SEARCH_INPUT = { ...PAGE_INPUT, searchText: 'yunque negro' };
const EVENT_FILTERS = {
  ...LOCATION,
  cursor: encodeCursor([INSTANT, INSTANT, '2027-01-08', '2027-01-08', 'id']),
  genre: 'thrashMetal',
  bandId: BAND_ID,
  startDate: '2027-01-01',
  endDate: '2027-12-31',
};
const BAND_CSV = 'nombre,país,ciudad,géneros\nZarpazo,España,Vigo,Heavy metal';

const buildDate = (index) => new Date(index * DAY_MS).toISOString().slice(0, 10);
const buildIdInput = (index) => ({ id: `record-${index}` });
const buildRecordInput = (fields) => (index) => ({ ...fields, ...buildIdInput(index) });

/**
 * `[operation, buildInput(index, fixture), createFixture(api, client)?]`. An input has every field
 * of its operation, and `index` makes it unique, so that no request is answered as a retry.
 */
const VALID_INPUTS = [
  ['listEvents', () => EVENT_FILTERS],
  [
    'listEvents',
    () => ({ ...EVENT_FILTERS, favouritesOnly: true }),
    (api, client) =>
      client.call('toggleFavourite', { targetType: 'band', targetId: BAND_ID, isFavourite: true }),
  ],
  ['listBands', () => ({ ...SEARCH_INPUT, ...LOCATION })],
  ['listVideos', () => ({ ...SEARCH_INPUT, bandId: BAND_ID })],
  ['searchCatalogue', () => ({ searchText: 'yunque' })],
  ['getBand', () => ({ id: BAND_ID })],
  ['getEvent', (index, { id }) => ({ id }), () => createTestEvent()],
  ['getImage', (index, { id }) => ({ id }), (api, client) => uploadTestImage(client)],
  [
    'getNewsItem',
    (index, { items }) => ({ id: items[0].id }),
    (api) => createTestNews([{}]).then(() => api.guest.call('listNews')),
  ],
  ['getPrivacyPage', () => ({ language: 'en' })],
  ['getAccountDeletionPage', () => ({ language: 'en' })],
  ['requestSignInCode', (index) => ({ email: `fan${index}@example.com` })],
  [
    'verifySignInCode',
    (index, input) => input,
    async (api, { user: { email } }) => ({ email, code: await requestCode(api, email) }),
  ],
  [
    'updateProfile',
    (index, { url }) => ({
      ...LOCATION,
      displayName: 'Nuria',
      bio: 'Bajista',
      genres: ['hardRock'],
      notifyConcerts: false,
      avatarUrl: url,
    }),
    (api, client) => uploadTestImage(client),
  ],
  [
    'uploadImage',
    (index, imageBase64) => ({ imageBase64, purpose: 'avatar' }),
    () => toBase64(createSolidImage().png()),
  ],
  ['deleteAccount', () => ({ confirmation: 'ELIMINAR' })],
  ['toggleFavourite', () => ({ targetType: 'band', targetId: BAND_ID, isFavourite: true })],
  ['listNotifications', () => ({ pollCursor: '0000000001' })],
  ['markNotificationsRead', () => ({ ids: ['a', 'b'], pollCursor: '0000000001' })],
  ['getTriviaQuestions', () => ({ mode: 'daily' }), () => createTestQuestions(10)],
  [
    'submitTriviaRound',
    (index, questions) => ({
      ...buildIdInput(index),
      questionIds: map(questions, 'id'),
      answers: map(questions, 'correctIndex'),
      finishedAt: INSTANT,
    }),
    () => createTestQuestions(10),
  ],
  ['getBattle', () => ({ bandId: BAND_ID, excludedPairIds: 'a:b,c:d' })],
  [
    'voteBattle',
    buildRecordInput({ bandAId: BAND_ID, bandBId: 'rival', winnerId: 'rival' }),
    () => createTestBand({ id: 'rival' }),
  ],
  [
    'saveTestResult',
    buildRecordInput({ testType: 'style', answers: Array(8).fill(0), createdAt: INSTANT }),
  ],
  [
    'saveSetlist',
    buildRecordInput({
      bandId: 'deleted-band',
      bandName: 'Zarpazo',
      title: 'Bis',
      mood: 'mixed',
      songs: [...'ABCDE'],
    }),
  ],
  ...AI_KINDS.map((kind) => ['generateAiResponse', buildRecordInput(buildAiInput(kind))]),
  [
    'reportAiResponse',
    (index, { id }) => ({ id, reason: 'other' }),
    (api, client) => generateResponse(client, 'setlist'),
  ],
  [
    'saveBand',
    (index) => ({
      ...editorInputs.BAND_INPUT,
      ...buildIdInput(index),
      name: `Banda ${index}`,
      formedYear: 1990,
      imageUrl: WEB_URL,
      updatedAt: null,
    }),
  ],
  [
    'saveEvent',
    buildRecordInput({
      ...editorInputs.EVENT_INPUT,
      bandIds: [BAND_ID],
      timeZone: 'Europe/Madrid',
      endsAt: null,
      ticketUrl: WEB_URL,
      description: 'Gira',
      price: '25 €',
      isSoldOut: true,
      status: 'scheduled',
    }),
  ],
  [
    'saveVideo',
    buildRecordInput({
      ...editorInputs.VIDEO_INPUT,
      bandId: BAND_ID,
      channel: 'Yunque',
      publishedAt: INSTANT,
    }),
  ],
  [
    'saveTriviaQuestion',
    buildRecordInput({ ...editorInputs.QUESTION_INPUT, explanation: 'Cuatro', active: true }),
  ],
  [
    'saveQuote',
    (index) => ({ ...editorInputs.QUOTE_INPUT, ...buildIdInput(index), date: buildDate(index) }),
  ],
  ['saveReleaseAlert', buildRecordInput({ ...editorInputs.RELEASE_INPUT, bandId: BAND_ID })],
  [
    'importRecords',
    () => ({
      recordType: 'band',
      fileBase64: Buffer.from(BAND_CSV).toString('base64'),
      isDryRun: false,
    }),
  ],
  ['getEditorRecord', () => ({ recordType: 'band', id: BAND_ID })],
  ['listEditorEvents', () => ({ ...SEARCH_INPUT, status: 'postponed' })],
  ...['TriviaQuestions', 'Quotes', 'ReleaseAlerts'].map((name) => [
    `list${name}`,
    () => SEARCH_INPUT,
  ]),
  ...['News', 'Notifications', 'TestResults', 'Setlists', 'ChatMessages', 'AiReports'].map(
    (name) => [`list${name}`, () => PAGE_INPUT],
  ),
  ...['TestResult', 'Setlist', 'AiReport', 'Band', 'Event', 'Video']
    .concat('TriviaQuestion', 'Quote', 'ReleaseAlert')
    .map((name) => [`delete${name}`, buildIdInput]),
];

module.exports = { VALID_INPUTS };
