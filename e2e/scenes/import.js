const { chooseFile } = require('../support/editorActions');
const { buildEditorScene } = require('../support/editorScenes');
const { WORKBOOK_FILE, buildEventCsv, buildFile } = require('../support/importFiles');
const { chainSteps, goOfflineWhenIdle, pressControl } = require('../support/sceneSteps');

const PATH = '/editor/import/event';

const VALID_FILE = buildFile(
  buildEventCsv(['Hierro y Ceniza', 'Noche de fragua', 'Último asalto'].map((name) => ({ name }))),
);

const INVALID_FILE = buildFile(
  buildEventCsv([
    { name: 'Hierro y Ceniza' },
    { name: 'Noche de fragua', start: '31/02/2027 21:00' },
    { name: 'Último asalto', bands: 'Yunque Nergo', timeZone: '' },
  ]),
);

const pickFile =
  (file) =>
  ({ page }) =>
    chooseFile(page, 'Elegir archivo', file);

/** `interceptImport(app)` answers the confirmed import, so that the scene stores nothing. */
const confirmImport = (interceptImport) =>
  chainSteps(
    pickFile(VALID_FILE),
    ({ page }) => page.getByRole('tablist').waitFor(),
    interceptImport,
    pressControl(/^Importar/),
  );

const delayImport = (app) => app.delayOperation('importRecords');

module.exports = [
  { name: 'types', path: '/editor/import' },
  { name: 'file', path: PATH },
  { name: 'file-offline', path: '/editor/import/triviaQuestion', show: goOfflineWhenIdle },
  { name: 'checking', path: PATH, prepare: delayImport, show: pickFile(VALID_FILE) },
  { name: 'preview', path: PATH, show: pickFile(VALID_FILE) },
  { name: 'problems', path: PATH, show: pickFile(INVALID_FILE) },
  {
    name: 'workbook',
    path: PATH,
    prepare: (app) => app.allowFailure('importRecords'),
    show: pickFile(WORKBOOK_FILE),
  },
  { name: 'progress', path: PATH, show: confirmImport(delayImport) },
  {
    name: 'interrupted',
    path: PATH,
    show: confirmImport((app) => app.failOperation('importRecords')),
  },
  {
    name: 'result',
    path: PATH,
    show: confirmImport((app) =>
      app.replaceResponse('importRecords', { createdCount: 2, existingCount: 1, errors: [] }),
    ),
  },
].map(buildEditorScene);
