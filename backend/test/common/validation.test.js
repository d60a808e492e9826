const assert = require('node:assert/strict');
const { test } = require('node:test');
const fields = require('@estruendo/common/schemas/fields');
const { findFieldErrors, findQueryFieldErrors } = require('@estruendo/common/validation');
const fc = require('fast-check');
const mapValues = require('lodash/mapValues');

const SCHEMA = fields.buildObjectSchema({
  title: fields.buildTextSchema(2, 5),
  city: fields.citySchema,
  country: fields.allowNull(fields.countrySchema),
  date: fields.dateSchema,
  startsAt: fields.instantSchema,
  ticketUrl: fields.webUrlSchema,
  imageUrl: fields.imageUrlSchema,
  songCount: { type: 'integer', minimum: 5 },
  songs: { type: 'array', items: fields.buildTextSchema(1, 5), uniqueItems: true },
});

for (const [input, expectedCodes] of [
  [{ title: '   ' }, { title: 'required' }],
  [{ title: ' a ' }, { title: 'tooShort' }],
  [{ title: '🤘🤘🤘🤘🤘' }, {}],
  [{ city: '¿?' }, { city: 'name' }],
  [{ country: 'es' }, { country: 'invalid' }],
  [{ date: '2027-02-29' }, { date: 'date' }],
  [{ startsAt: '2027-03-05T20:00:00' }, { startsAt: 'instant' }],
  [{ startsAt: '2026-12-31T23:59:60Z' }, { startsAt: 'instant' }],
  [{ startsAt: '9999-12-31T23:59:59-05:00' }, { startsAt: 'instant' }],
  [{ ticketUrl: 'javascript:alert(1)' }, { ticketUrl: 'webUrl' }],
  [{ imageUrl: 'getImage?id=a1' }, {}],
  [{ imageUrl: 'data:image/png;base64,AA' }, { imageUrl: 'imageUrl' }],
  [{ songCount: '7' }, { songCount: 'invalid' }],
  [{ songs: ['a', ''] }, { 'songs.1': 'required' }],
  [{ songs: ['a', 'a'] }, { songs: 'repeated' }],
  [
    { role: 'editor', songCount: 4 },
    { role: 'unknownField', songCount: 'tooSmall' },
  ],
]) {
  test(`findFieldErrors reports ${JSON.stringify(expectedCodes)} for ${JSON.stringify(input)}`, () => {
    assert.deepEqual(mapValues(findFieldErrors(SCHEMA, input), 'code'), expectedCodes);
  });
}

test('findFieldErrors reports the limit that a value exceeds', () => {
  assert.equal(findFieldErrors(SCHEMA, { title: 'abcdef' }).title.limit, 5);
});

test('findFieldErrors trims text', () => {
  const input = { title: ' Sal ' };

  assert.equal(findFieldErrors(SCHEMA, input), null);
  assert.equal(input.title, 'Sal');
});

test('findFieldErrors sets an absent nullable field to null', () => {
  const input = { title: 'Sal' };

  findFieldErrors(SCHEMA, input);

  assert.deepEqual(input, { title: 'Sal', country: null });
});

test('findQueryFieldErrors converts a string to the number of the schema', () => {
  const query = { songCount: '7' };

  assert.equal(findQueryFieldErrors(SCHEMA, query), null);
  assert.equal(query.songCount, 7);
});

test('findFieldErrors reports only the given field for any JSON value', () => {
  const fieldArbitrary = fc.constantFrom(...Object.keys(SCHEMA.properties));
  const reportsOnlyField = (field, value) =>
    Object.keys(findFieldErrors(SCHEMA, { [field]: value }) ?? {}).every(
      (path) => path.split('.')[0] === field,
    );

  fc.assert(fc.property(fieldArbitrary, fc.jsonValue(), reportsOnlyField), {
    seed: 1,
    numRuns: 500,
  });
});
