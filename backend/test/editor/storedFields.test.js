const assert = require('node:assert/strict');
const { test } = require('node:test');
const pick = require('lodash/pick');
const { setUpEditorApi } = require('./editorApi');
const inputs = require('./editorInputs');

const api = setUpEditorApi();

// Each input has its empty fields as the app's form sends them.
for (const [operation, recordType, input, expectedFields] of [
  [
    'saveEvent',
    'event',
    {
      ...inputs.EVENT_INPUT,
      timeZone: 'Atlantic/Canary',
      startsAt: '2027-02-10T21:00',
      endsAt: '2027-02-12T23:00',
      price: '',
    },
    { startsAt: '2027-02-10T21:00:00.000Z', endsAt: '2027-02-12T23:00:00.000Z' },
  ],
  [
    'saveVideo',
    'video',
    { ...inputs.VIDEO_INPUT, channel: '', publishedAt: null },
    { channel: 'Yunque Negro', publishedAt: '2027-01-08T12:00:00.000Z' },
  ],
  [
    'saveTriviaQuestion',
    'triviaQuestion',
    { ...inputs.QUESTION_INPUT, explanation: '', active: true },
    { ...inputs.QUESTION_INPUT, active: true },
  ],
  ['saveQuote', 'quote', inputs.QUOTE_INPUT, inputs.QUOTE_INPUT],
  ['saveReleaseAlert', 'releaseAlert', inputs.RELEASE_INPUT, inputs.RELEASE_INPUT],
]) {
  test(`${operation} stores the fields of its form`, async () => {
    await api.editor.call(operation, { ...input, updatedAt: null });

    const record = await api.editor.call('getEditorRecord', { recordType, id: input.id });
    assert.deepEqual(pick(record, Object.keys(expectedFields)), expectedFields);
  });
}

test('getEvent returns 404 after deleteEvent', async () => {
  const { id } = await api.editor.call('saveEvent', inputs.EVENT_INPUT);

  await api.editor.call('deleteEvent', { id });

  assert.equal((await api.guest.request('getEvent', { id })).status, 404);
});

test('saveQuote stores no second quote for a date', async () => {
  const quote = await api.editor.call('saveQuote', inputs.QUOTE_INPUT);

  await api.editor.request('saveQuote', { ...inputs.QUOTE_INPUT, id: 'second' });

  assert.deepEqual(await api.editor.listAll('listQuotes'), [quote]);
});
