const assert = require('node:assert/strict');
const { beforeEach } = require('node:test');
const Papa = require('papaparse');
const { setUpTestApi } = require('../support/testApi');

const EVENT_ROW = {
  nombre: 'Noche de Acero',
  sala: 'Sala Caldera',
  ciudad: 'Madrid',
  país: 'España',
  inicio: '03/04/2027 21:00',
  bandas: '',
  'zona horaria': 'Madrid',
};

/** Returns a CSV file with one row of `defaultRow` for each of `cellSets`. */
const buildCsv = (defaultRow, cellSets) =>
  Papa.unparse(cellSets.map((cells) => ({ ...defaultRow, ...cells })));

const buildEventCsv = (...cellSets) => buildCsv(EVENT_ROW, cellSets);

const buildImportInput = (recordType, file, options) => ({
  recordType,
  fileBase64: Buffer.from(file).toString('base64'),
  ...options,
});

const summarizeErrors = ({ errors }) => errors.map(({ row, column, code }) => [row, column, code]);

/** As `setUpTestApi`, with a signed-in `editor` and that editor's import operations. */
const setUpImportApi = () => {
  const api = setUpTestApi();
  beforeEach(async () => {
    api.editor = await api.signInAsEditor();
  });

  api.importFile = (...args) => api.editor.call('importRecords', buildImportInput(...args));

  /** Imports one valid event row with `cells`, and resolves to the stored event. */
  api.importEvent = async (cells) => {
    const { errors } = await api.importFile('event', buildEventCsv(cells));
    assert.deepEqual(errors, []);
    return (await api.guest.listAll('listEvents'))[0];
  };
  return api;
};

module.exports = { buildCsv, buildEventCsv, buildImportInput, summarizeErrors, setUpImportApi };
