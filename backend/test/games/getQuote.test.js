const assert = require('node:assert/strict');
const { test } = require('node:test');
const { toCreations } = require('../../models/changes');
const { commitBatch } = require('../../models/database');
const { writeQuotes } = require('../../models/quoteModel');
const { buildQuote } = require('../../services/games/gameRecords');
const { setUpTestApi } = require('../support/testApi');
const { TEST_NOW } = require('../support/testRecords');

const api = setUpTestApi();

const createQuotes = (dates) => {
  const quotes = dates.map((date) =>
    buildQuote(
      { id: `quote-${date}`, text: 'Más volumen', attribution: 'Zarpazo', date },
      TEST_NOW,
    ),
  );
  return commitBatch((batch) => writeQuotes(batch, toCreations(quotes)));
};

test("getQuote returns today's quote", async () => {
  await createQuotes(['2027-01-07', '2027-01-08', '2027-01-09']);

  assert.deepEqual(await api.guest.call('getQuote'), {
    id: 'quote-2027-01-08',
    text: 'Más volumen',
    attribution: 'Zarpazo',
    date: '2027-01-08',
    updatedAt: '2027-01-08T12:00:00.000Z',
  });
});

test('getQuote returns the most recent earlier quote when today has none', async () => {
  await createQuotes(['2026-11-30', '2026-12-24', '2027-01-09']);

  assert.equal((await api.guest.call('getQuote')).date, '2026-12-24');
});

test('getQuote returns null when every quote is in the future', async () => {
  await createQuotes(['2027-01-09']);

  assert.equal(await api.guest.call('getQuote'), null);
});

test('getQuote changes at midnight in Mexico City, not at midnight UTC', async () => {
  await createQuotes(['2027-01-08', '2027-01-09']);
  const getQuoteDateAt = async (instant) => {
    api.setNow(instant);
    return (await api.guest.call('getQuote', {}, { 'X-Time-Zone': 'America/Mexico_City' })).date;
  };

  assert.equal(await getQuoteDateAt('2027-01-08T18:01:00-06:00'), '2027-01-08');
  assert.equal(await getQuoteDateAt('2027-01-09T00:00:00-06:00'), '2027-01-09');
});
