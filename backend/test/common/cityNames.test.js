const assert = require('node:assert/strict');
const { test } = require('node:test');
const { capitalizeCityName } = require('@estruendo/common/cityNames');
const { buildObjectSchema, citySchema } = require('@estruendo/common/schemas/fields');
const { findFieldErrors } = require('@estruendo/common/validation');
const fc = require('fast-check');

const SCHEMA = buildObjectSchema({ city: citySchema });

for (const [city, expectedCity] of [
  [' madrid ', 'Madrid'],
  ['alcalá de henares', 'Alcalá de Henares'],
  ['la paz', 'La Paz'],
  ['ávila', 'Ávila'],
  ['vitoria-gasteiz', 'Vitoria-Gasteiz'],
  ["st john's", "St John's"],
  ['CDMX', 'CDMX'],
  ["l'Hospitalet", "l'Hospitalet"],
]) {
  test(`the city "${city}" is stored as "${expectedCity}"`, () => {
    const input = { city };

    assert.equal(findFieldErrors(SCHEMA, input), null);

    assert.equal(input.city, expectedCity);
  });
}

test('capitalizeCityName changes nothing but letter case', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (text) => {
      const name = text.toLowerCase();
      assert.equal(capitalizeCityName(name).toLowerCase(), name);
    }),
    { seed: 1 },
  );
});
