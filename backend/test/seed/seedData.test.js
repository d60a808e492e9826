const assert = require('node:assert/strict');
const { test } = require('node:test');
const { bandSchema } = require('@estruendo/common/schemas/band');
const { triviaQuestionSchema } = require('@estruendo/common/schemas/triviaQuestion');
const { videoSchema } = require('@estruendo/common/schemas/video');
const { findFieldErrors } = require('@estruendo/common/validation');
const { SEED_DATA } = require('../../data');

const SEED_FILES = [
  { name: 'bands', schema: bandSchema, minCount: 120 },
  { name: 'videos', schema: videoSchema, minCount: 40 },
  { name: 'triviaQuestions', schema: triviaQuestionSchema, minCount: 200 },
];

for (const { name, schema, minCount } of SEED_FILES) {
  const entries = SEED_DATA[name];

  test(`${name}.json has at least ${minCount} entries, each with its own id`, () => {
    assert.ok(entries.length >= minCount, `${name}.json has ${entries.length} entries`);
    assert.equal(new Set(entries.map(({ id }) => id)).size, entries.length);
  });

  test(`each entry of ${name}.json passes the editor's schema`, () => {
    for (const entry of entries) {
      assert.deepEqual({ [entry.id]: findFieldErrors(schema, { ...entry }) }, { [entry.id]: null });
    }
  });
}

test('each seed video names a seed band', () => {
  const bandIds = new Set(SEED_DATA.bands.map(({ id }) => id));

  assert.deepEqual(
    SEED_DATA.videos.filter(({ bandId }) => !bandIds.has(bandId)),
    [],
  );
});

test('each seed question has four different options', () => {
  assert.deepEqual(
    SEED_DATA.triviaQuestions.filter(({ options }) => new Set(options).size !== 4),
    [],
  );
});
