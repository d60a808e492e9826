const assert = require('node:assert/strict');
const { test } = require('node:test');
const {
  buildSearchPrefixes,
  compareNames,
  matchesSearchText,
  normalizeSearchText,
  splitWords,
  toSearchPrefix,
} = require('@estruendo/common/text');
const fc = require('fast-check');

const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 40 });

for (const [text, expectedText] of [
  ['Dräkon de Sal', 'drakondesal'],
  ['Mørkæsk', 'morkaesk'],
  ['N\u0303andu\u0301', 'nandu'],
  ['АРИЯ', 'ария'],
  ['K.O./Técnico', 'kotecnico'],
  ['Weißglut', 'weissglut'],
  ['𝐀𝐜𝐞𝐫𝐨', 'acero'],
  ['🤘 ¿?', ''],
]) {
  test(`normalizeSearchText turns ${text} into "${expectedText}"`, () => {
    assert.equal(normalizeSearchText(text), expectedText);
  });
}

for (const [text, searchText, isMatchExpected] of [
  ['Sal, Humo y Acero', 'ace SAL', true],
  ['Sal, Humo y Acero', 'salhumo', true],
  ['Sal, Humo y Acero', 'umo', false],
  ['Sal, Humo y Acero', 'sal hierro', false],
  ['Αστραπή', 'ΑΣ', true],
  ['ガラス', 'ラス', false],
]) {
  test(`matchesSearchText returns ${isMatchExpected} for ${searchText} in ${text}`, () => {
    assert.equal(matchesSearchText([text], searchText), isMatchExpected);
  });
}

test('buildSearchPrefixes starts at each word and runs across words', () => {
  assert.deepEqual(buildSearchPrefixes(['El Sí']), ['e', 'el', 'els', 'elsi', 's', 'si']);
});

test('compareNames orders a name before the longer names that start with it', () => {
  assert.deepEqual(['Salar', 'Sal Negra', 'Sal'].sort(compareNames), ['Sal', 'Sal Negra', 'Salar']);
});

test('normalizeSearchText is idempotent', () => {
  const isStable = (key) => normalizeSearchText(key) === key;

  fc.assert(fc.property(textArbitrary.map(normalizeSearchText), isStable), { seed: 1 });
});

test('the prefixes of a text include the search prefix of each of its words', () => {
  const isSearchable = (text) =>
    splitWords(text).every((word) => buildSearchPrefixes([text]).includes(toSearchPrefix(word)));

  fc.assert(fc.property(textArbitrary, isSearchable), { seed: 1 });
});

test('compareNames agrees with the Spanish collator on words', () => {
  const { compare } = new Intl.Collator('es', { sensitivity: 'base' });
  const wordArbitrary = fc.string({ unit: fc.constantFrom(...'aÁmnNñÑoóüz') });
  const hasSameOrder = (first, second) => compareNames(first, second) === compare(first, second);

  fc.assert(fc.property(wordArbitrary, wordArbitrary, hasSameOrder), { seed: 1, numRuns: 1000 });
});
