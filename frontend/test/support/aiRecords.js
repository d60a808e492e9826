// AI responses and setlists as the API returns them.
import { TEST_NOW } from './testRecords';

export const buildTestSongs = (songCount) =>
  Array.from({ length: songCount }, (_, index) => `Tema ${index + 1}`);

export const buildTestSetlist = (fields) => ({
  id: 'noche-perfecta',
  bandId: 'yunque-negro',
  bandName: 'Yunque Negro',
  title: 'Noche perfecta',
  mood: 'classic',
  songs: buildTestSongs(6),
  ...fields,
});

/** Returns a `generateAiResponse` handler that responds with `answer`. */
export const respondWithAnswer =
  (answer) =>
  ({ id, kind }) => ({
    ...answer,
    id,
    kind,
    createdAt: TEST_NOW.toISOString(),
    remainingMessageCount: 26,
  });
