const assert = require('node:assert/strict');
const { test } = require('node:test');
const { encodeCursor } = require('../../utils/cursor');
const { setUpTestApi } = require('../support/testApi');

const api = setUpTestApi();

const LIST_OPERATIONS = ['listNews', 'listBands', 'listVideos'];
const GET_OPERATIONS = ['getNewsItem', 'getBand', 'getEvent'];
const INVALID_CURSORS = ['not-a-cursor', encodeCursor(['a']), encodeCursor(['a', 'b/c'])];
const INVALID_IDS = ['', 'a/b', '..', '__id__', 'a'.repeat(129)];

const combineCases = (operations, field, values) =>
  operations.flatMap((operation) => values.map((value) => [operation, field, value]));

for (const [operation, field, value] of [
  ...combineCases(LIST_OPERATIONS, 'cursor', INVALID_CURSORS),
  ...combineCases(GET_OPERATIONS, 'id', INVALID_IDS),
  ...combineCases([...LIST_OPERATIONS, 'getBandFilters', 'getEventFilters'], 'pageSize', ['500']),
  ...combineCases(['listBands', 'listVideos', 'searchCatalogue'], 'searchText', ['a'.repeat(81)]),
  ['listBands', 'country', 'Spain'],
  ['listBands', 'city', '¿?'],
  ['listVideos', 'bandId', 'a/b'],
  ['searchCatalogue', 'searchText', ' '],
]) {
  test(`${operation} returns a 400 that names ${field} for "${value.slice(0, 20)}"`, async () => {
    const { status, body } = await api.guest.request(operation, { [field]: value });

    assert.deepEqual([status, Object.keys(body.error.fieldErrors)], [400, [field]]);
  });
}

for (const operation of GET_OPERATIONS) {
  test(`${operation} returns a 404 that names an unknown id`, async () => {
    const { status, body } = await api.guest.request(operation, { id: 'unknown-id' });

    assert.equal(status, 404);
    assert.match(body.error.message, /unknown-id/);
  });
}
