const map = require('lodash/map');
const { BAND_ID, buildAiInput } = require('../ai/aiTestApi');
const { BAND_INPUT, RELEASE_INPUT } = require('../editor/editorInputs');
const { createTestQuestions } = require('../games/gameTestRecords');
const { runJobs } = require('../notifications/notificationSupport');
const { createFakeAiClient } = require('../support/fakeAiClient');
const { createTestBand } = require('../support/testRecords');
const { createAccountDependencies, uploadTestImage } = require('./support');

const RECORD_ID = 'private-record';

const createAllDependencies = () => ({
  ...createAccountDependencies(),
  aiClient: createFakeAiClient(),
});

/** Stores one record of every kind that a member can write, each with the id RECORD_ID. */
const writeMemberRecords = async (member) => {
  const id = RECORD_ID;
  const { questions } = await member.call('getTriviaQuestions');
  const avatar = await uploadTestImage(member);
  const writes = [
    ['updateProfile', { displayName: 'Nuria Privada', avatarUrl: avatar.url }],
    ['toggleFavourite', { targetType: 'band', targetId: BAND_ID, isFavourite: true }],
    [
      'submitTriviaRound',
      {
        id,
        questionIds: map(questions, 'id'),
        answers: map(questions, 'correctIndex'),
        finishedAt: '2027-01-08T11:00:00Z',
      },
    ],
    ['voteBattle', { id, bandAId: BAND_ID, bandBId: 'rival', winnerId: BAND_ID }],
    ['saveTestResult', { id, testType: 'style', answers: [0, 0, 0, 0, 0, 0, 0, 0] }],
    ['saveSetlist', { id, bandId: BAND_ID, title: 'Bis', mood: 'mixed', songs: [...'ABCDE'] }],
    ['generateAiResponse', buildAiInput('chat', { id })],
    ['generateAiResponse', buildAiInput('setlist', { id })],
    ['reportAiResponse', { id }],
  ];
  for (const [operation, input] of writes) {
    await member.call(operation, input);
  }
};

/** Signs in an editor who has a document in every collection that can hold a member's data. */
const createPopulatedAccount = async (api) => {
  const editor = await api.signInAsEditor();
  await Promise.all([createTestQuestions(10), createTestBand({ id: 'rival', name: 'Zarpazo' })]);
  const { url: imageUrl } = await uploadTestImage(editor, 'catalogue');
  await editor.call('saveBand', { ...BAND_INPUT, id: BAND_ID, imageUrl });
  await writeMemberRecords(editor);
  await editor.call('saveReleaseAlert', { ...RELEASE_INPUT, bandId: BAND_ID });
  await runJobs();
  return editor;
};

module.exports = { RECORD_ID, createAllDependencies, writeMemberRecords, createPopulatedAccount };
