const assert = require('node:assert/strict');
const { test } = require('node:test');
const { COUNTRIES, getCountryName } = require('@estruendo/common/countries');
const { LANGUAGES } = require('@estruendo/common/languages');

for (const [country, language, expectedName] of [
  ['ES', 'es', 'España'],
  ['MX', 'es', 'México'],
  ['US', 'es', 'Estados Unidos'],
  ['US', 'en', 'United States'],
  ['GB', 'en', 'United Kingdom'],
  ['RU', 'en', 'Russia'],
]) {
  test(`getCountryName returns ${expectedName} for ${country} in ${language}`, () => {
    assert.equal(getCountryName(country, language), expectedName);
  });
}

for (const language of LANGUAGES) {
  test(`every country has a distinct name in ${language}`, () => {
    const names = COUNTRIES.map((country) => getCountryName(country, language));

    assert.deepEqual(
      names.filter((name, index) => !name || names.indexOf(name) !== index),
      [],
    );
  });
}
