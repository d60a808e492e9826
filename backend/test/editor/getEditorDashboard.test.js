const assert = require('node:assert/strict');
const { test } = require('node:test');
const { createTestEvents } = require('../support/testRecords');
const { setUpEditorApi } = require('./editorApi');
const { QUESTION_INPUT, QUOTE_INPUT } = require('./editorInputs');

const api = setUpEditorApi();

const getDashboard = (headers) => api.editor.call('getEditorDashboard', {}, headers);

test('getEditorDashboard lists postponed events, also after their old date', async () => {
  await createTestEvents([
    { id: 'scheduled' },
    { id: 'upcoming', status: 'postponed' },
    { id: 'overdue', status: 'postponed', startsAt: '2026-11-05T20:00:00Z' },
  ]);

  const { postponedEvents } = await getDashboard();

  assert.deepEqual(
    postponedEvents.map((event) => event.id),
    ['upcoming', 'overdue'],
  );
});

test("getEditorDashboard lists the next 14 dates without a quote in the editor's zone", async () => {
  await api.editor.call('saveQuote', { ...QUOTE_INPUT, date: '2027-01-09' });
  api.setNow('2027-01-09T03:00:00Z');

  const { datesWithoutQuote } = await getDashboard({ 'X-Time-Zone': 'America/Mexico_City' });

  assert.deepEqual(datesWithoutQuote.slice(0, 2), ['2027-01-08', '2027-01-10']);
  assert.equal(datesWithoutQuote.at(-1), '2027-01-21');
});

test('getEditorDashboard counts only active questions', async () => {
  await api.editor.call('saveTriviaQuestion', QUESTION_INPUT);
  await api.editor.call('saveTriviaQuestion', { ...QUESTION_INPUT, id: 'draft', active: false });

  assert.equal((await getDashboard()).activeQuestionCount, 1);
});

test('getEditorDashboard reports no feed run and no AI report for a new deployment', async () => {
  const { feedStatus, aiReportCount } = await getDashboard();

  assert.deepEqual([feedStatus.lastSucceededAt, aiReportCount], [null, 0]);
});
