const assert = require('node:assert/strict');
const { test } = require('node:test');
const { toCanonicalTimeZone } = require('../../utils/dates');

test('toCanonicalTimeZone returns one spelling for every letter case', () => {
  assert.deepEqual(['Europe/Madrid', 'eUROPE/mADRID', 'utc'].map(toCanonicalTimeZone), [
    'Europe/Madrid',
    'Europe/Madrid',
    'UTC',
  ]);
});
