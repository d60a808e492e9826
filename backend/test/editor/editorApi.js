const assert = require('node:assert/strict');
const { beforeEach } = require('node:test');
const mapValues = require('lodash/mapValues');
const { setUpTestApi } = require('../support/testApi');
const { createTestBand } = require('../support/testRecords');
const { BAND_INPUT } = require('./editorInputs');

/** As `setUpTestApi`. Each test also starts with the client `api.editor` and the stored `api.band`. */
const setUpEditorApi = () => {
  const api = setUpTestApi();
  beforeEach(async () => {
    [api.editor, api.band] = await Promise.all([api.signInAsEditor(), createTestBand(BAND_INPUT)]);
  });
  return api;
};

/** `expectedCodes` is `{ [fieldPath]: code }`. */
const assertFieldErrors = ({ status, body }, expectedCodes) => {
  assert.equal(status, 400);
  assert.deepEqual(mapValues(body.error.fieldErrors, 'code'), expectedCodes);
};

module.exports = { setUpEditorApi, assertFieldErrors };
