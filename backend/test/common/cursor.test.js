const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');
const { decodeCursor, encodeCursor } = require('../../utils/cursor');

const assertRefused = (cursor) =>
  assert.throws(() => decodeCursor(cursor, 2), { status: 400, message: /^cursor: / });

for (const values of [null, 'ab', ['a'], ['a', 'b', 'c'], [1, 'id'], ['a', ''], ['a', 'b/c']]) {
  test(`decodeCursor throws a 400 for the values ${JSON.stringify(values)}`, () => {
    assertRefused(encodeCursor(values));
  });
}

test('decodeCursor throws a 400 for arbitrary text', () => {
  fc.assert(fc.property(fc.string(), assertRefused), { seed: 1 });
});

test('decodeCursor inverts encodeCursor for a cursor read from a query string', () => {
  const assertRecovered = (...values) => {
    const cursor = new URLSearchParams(`cursor=${encodeCursor(values)}`).get('cursor');
    assert.deepEqual(decodeCursor(cursor, 2), values);
  };

  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), fc.uuid(), assertRecovered), { seed: 1 });
});
