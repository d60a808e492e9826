const assert = require('node:assert/strict');
const { test } = require('node:test');
const { COUNTRIES } = require('@estruendo/common/countries');
const { LANGUAGES } = require('@estruendo/common/languages');
const { getTimeZoneName } = require('@estruendo/common/timeZoneNames');
const { getCountryTimeZones } = require('@estruendo/common/timeZones');
const { parseTimeZone } = require('../../services/import/timeZoneCells');

for (const language of LANGUAGES) {
  test(`parseTimeZone accepts every zone name that the app shows in ${language}`, () => {
    for (const country of COUNTRIES) {
      for (const timeZone of getCountryTimeZones(country)) {
        assert.equal(parseTimeZone(getTimeZoneName(timeZone, language), country), timeZone);
      }
    }
  });
}
