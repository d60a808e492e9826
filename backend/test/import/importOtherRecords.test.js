const assert = require('node:assert/strict');
const { test } = require('node:test');
const omit = require('lodash/omit');
const { createTestBand } = require('../support/testRecords');
const { buildCsv, setUpImportApi, summarizeErrors } = require('./importSupport');

const api = setUpImportApi();

const DEFAULT_ROWS = {
  band: { nombre: 'Ánima', país: 'España', ciudad: 'Bilbao', géneros: 'Doom metal' },
  triviaQuestion: {
    pregunta: '¿Quién grabó Néboa?',
    A: 'Zarpazo',
    B: 'Ánima',
    C: 'Las Furias',
    D: 'Lobo de Mar',
    correcta: 'B',
    dificultad: 'Fácil',
  },
  quote: { frase: 'La montaña ya cantaba', autor: 'Trueno del Apu', fecha: '05/03/2027' },
};

const importRows = (recordType, ...cellSets) =>
  api.importFile(recordType, buildCsv(DEFAULT_ROWS[recordType], cellSets));

const getStatuses = ({ rows }) => rows.map((row) => row.status);

test('importRecords stores a band with its genres by name and its editor', async () => {
  await importRows('band', { géneros: 'Metal gótico, doom / Symphonic Metal', año: '2.006' });

  const [band] = await api.guest.listAll('listBands');
  assert.deepEqual(omit(band, 'id', 'updatedAt'), {
    name: 'Ánima',
    country: 'ES',
    city: 'Bilbao',
    genres: ['gothicMetal', 'doomMetal', 'symphonicMetal'],
    formedYear: 2006,
    imageUrl: null,
    createdBy: api.editor.user.id,
  });
});

test('importRecords skips a stored band and creates one of the same name in another country', async () => {
  await createTestBand({ name: 'ANIMA', city: 'bilbao' });

  const result = await importRows('band', {}, { país: 'Chile', ciudad: 'Santiago' });

  assert.deepEqual(getStatuses(result), ['existing', 'created']);
});

for (const answer of ['B', 'b)', '2', 'Opción 2', 'ANIMA']) {
  test(`importRecords reads the answer "${answer}" as the second option`, async () => {
    await importRows('triviaQuestion', { correcta: answer });

    const [question] = await api.editor.listAll('listTriviaQuestions');
    assert.equal(question.correctIndex, 1);
  });
}

test("importRecords reports an answer that is one option's text and another's number", async () => {
  const result = await importRows('triviaQuestion', {
    A: '4',
    B: '5',
    C: '6',
    D: '7',
    correcta: '4',
  });

  assert.deepEqual(summarizeErrors(result), [[2, 'correcta', 'ambiguousAnswer']]);
  assert.deepEqual(result.errors[0].params.options, ['opción A', 'opción D']);
});

test('importRecords reads the field names of a TriviaQuestion, with correctIndex from 0', async () => {
  await api.importFile(
    'triviaQuestion',
    'text,options,correctIndex,difficulty,active\nStrings?,4|5|6|7,0,hard,FALSE',
  );

  const [{ options, correctIndex, active }] = await api.editor.listAll('listTriviaQuestions');
  assert.deepEqual([options, correctIndex, active], [['4', '5', '6', '7'], 0, false]);
});

test('importRecords identifies a question by its text and its correct answer', async () => {
  await api.editor.call('saveTriviaQuestion', {
    id: 'from-form',
    text: 'Quien grabo Neboa',
    options: ['Ánima', 'Uno', 'Dos', 'Tres'],
    correctIndex: 0,
    difficulty: 'hard',
  });

  assert.deepEqual(getStatuses(await importRows('triviaQuestion', {}, { correcta: 'C' })), [
    'existing',
    'created',
  ]);
});

test('importRecords stores a quote on its day-first date', async () => {
  await importRows('quote', {});

  const [quote] = await api.editor.listAll('listQuotes');
  assert.equal(quote.date, '2027-03-05');
});

test('importRecords reports a date that a stored quote has', async () => {
  await api.editor.call('saveQuote', {
    id: 'from-form',
    text: 'Otra',
    attribution: 'Zarpazo',
    date: '2027-03-05',
  });

  assert.deepEqual(summarizeErrors(await importRows('quote', {})), [[2, 'fecha', 'duplicateDate']]);
});

test('importRecords reports a date that an earlier row has', async () => {
  assert.deepEqual(summarizeErrors(await importRows('quote', {}, { frase: 'Otra' })), [
    [3, 'fecha', 'duplicateDate'],
  ]);
});

for (const recordType of Object.keys(DEFAULT_ROWS)) {
  test(`importRecords creates a repeated ${recordType} once across rows and imports`, async () => {
    const first = await importRows(recordType, {}, {});
    const second = await importRows(recordType, {}, {});

    assert.deepEqual([first.createdCount, first.existingCount], [1, 1]);
    assert.deepEqual([second.createdCount, second.existingCount], [0, 2]);
  });
}

const INVALID_CELLS = [
  ['band', 'géneros', 'Doom, reguetón', 'unknownGenre'],
  ['band', 'géneros', '', 'required'],
  ['band', 'año', '88', 'invalidYear'],
  ['band', 'año', '2031', 'tooLarge'],
  ['triviaQuestion', 'C', '', 'required'],
  ['triviaQuestion', 'D', 'zarpazo', 'repeated'],
  ['triviaQuestion', 'correcta', '', 'required'],
  ['triviaQuestion', 'correcta', '0', 'unknownAnswer'],
  ['triviaQuestion', 'dificultad', 'brutal', 'unknownDifficulty'],
  ['triviaQuestion', 'activa', 'quizá', 'invalidBoolean'],
];

for (const [recordType, column, cell, code] of INVALID_CELLS) {
  test(`importRecords reports ${code} for "${cell}" in the column ${column}`, async () => {
    assert.deepEqual(summarizeErrors(await importRows(recordType, { [column]: cell })), [
      [2, column, code],
    ]);
  });
}

test("importRecords reports the form's limit for a quote that is too long", async () => {
  const { errors } = await importRows('quote', { frase: 'a'.repeat(281) });

  assert.deepEqual([errors[0].code, errors[0].params.limit], ['tooLong', 280]);
});
