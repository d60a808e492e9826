const assert = require('node:assert/strict');
const { test } = require('node:test');
const times = require('lodash/times');
const { getCollection, readDocument } = require('../../models/database');
const { assertFieldErrors, setUpEditorApi } = require('./editorApi');
const inputs = require('./editorInputs');

const api = setUpEditorApi();

const testRefusals = (operation, collectionName, validInput, cases) => {
  for (const [fields, expectedCodes] of cases) {
    test(`${operation} refuses ${JSON.stringify(fields).slice(0, 70)} and stores nothing`, async () => {
      const response = await api.editor.request(operation, { ...validInput, id: 'new', ...fields });

      assertFieldErrors(response, expectedCodes);
      assert.equal(await readDocument(getCollection(collectionName).doc('new')), null);
    });
  }
};

testRefusals('saveEvent', 'events', inputs.EVENT_INPUT, [
  [{ ticketUrl: 'javascript:alert(1)' }, { ticketUrl: 'webUrl' }],
  [{ imageUrl: 'data:text/html,hola' }, { imageUrl: 'imageUrl' }],
  [{ bandIds: ['yunque', 'missing'] }, { bandIds: 'unknownBand' }],
  [{ bandIds: ['yunque', 'yunque'] }, { bandIds: 'repeated' }],
  [{ bandIds: times(201, String) }, { bandIds: 'tooMany' }],
  [{ startsAt: '2027-03-28T02:30' }, { startsAt: 'nonexistentTime' }],
  [{ endsAt: '2027-03-28T02:30' }, { endsAt: 'nonexistentTime' }],
  [{ startsAt: '2027-02-31T21:00' }, { startsAt: 'invalid' }],
  [{ startsAt: '2027-02-31T21:00:00Z' }, { startsAt: 'invalid' }],
  [{ startsAt: '2027-03-05' }, { startsAt: 'invalid' }],
  [{ startsAt: '9999-12-31T23:00' }, { startsAt: 'invalid' }],
  [{ endsAt: '2027-03-05T20:00' }, { endsAt: 'beforeStart' }],
  [{ endsAt: '2027-04-06T21:00' }, { endsAt: 'durationTooLong' }],
  [{ timeZone: 'Europe/Vallecas' }, { timeZone: 'invalid' }],
  [{ status: 'past' }, { status: 'invalid' }],
  [
    { name: '   ', country: 'España' },
    { name: 'required', country: 'invalid' },
  ],
  [{ id: 'a/b' }, { id: 'invalid' }],
]);

testRefusals('saveBand', 'bands', { ...inputs.BAND_INPUT, name: 'Las Furias' }, [
  [{ name: ' YUNQUE négro', city: 'madrid' }, { name: 'duplicateBand' }],
  [{ formedYear: 2028 }, { formedYear: 'tooLarge' }],
  [{ genres: ['polka'] }, { 'genres.0': 'invalid' }],
]);

testRefusals('saveVideo', 'videos', inputs.VIDEO_INPUT, [
  [{ videoId: 'https://example.com/watch?v=aaaaaaaaaaa' }, { videoId: 'youtubeUrl' }],
  [{ bandId: 'missing' }, { bandId: 'unknownBand' }],
]);

testRefusals('saveTriviaQuestion', 'triviaQuestions', inputs.QUESTION_INPUT, [
  [{ options: ['Cuatro', 'Cinco', ' cuatro', 'Siete'] }, { 'options.2': 'repeated' }],
  [{ correctIndex: 4 }, { correctIndex: 'tooLarge' }],
]);

testRefusals('saveQuote', 'quotes', inputs.QUOTE_INPUT, [
  [{ text: 'a'.repeat(281) }, { text: 'tooLong' }],
]);

testRefusals('saveReleaseAlert', 'releaseAlerts', inputs.RELEASE_INPUT, [
  [{ bandId: 'missing' }, { bandId: 'unknownBand' }],
  [{ releaseDate: '2027-02-31' }, { releaseDate: 'date' }],
]);

test('saveQuote refuses a second quote for a date', async () => {
  await api.editor.call('saveQuote', inputs.QUOTE_INPUT);

  const response = await api.editor.request('saveQuote', { ...inputs.QUOTE_INPUT, id: 'second' });

  assertFieldErrors(response, { date: 'duplicateDate' });
});
