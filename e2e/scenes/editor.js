const { NEXT_YEAR, fillEventForm, fillTextFields } = require('../support/editorActions');
const { buildEditorScene } = require('../support/editorScenes');
const {
  buildListStateScenes,
  chainSteps,
  fillSearchField,
  goOfflineWhenIdle,
  pressControl,
} = require('../support/sceneSteps');

const EVENT_ID = 'gira-hierro-y-ceniza';
const EVENT_PATH = `/editor/events/${EVENT_ID}`;
const POSTPONED_PATH = '/editor/events/replica-nueve-epicentro';
const FESTIVAL_PATH = '/editor/events/festival-volcan-despierto';
const NOT_FOUND = { status: 404, code: 'notFound' };

const AI_REPORTS = [
  ['chat', 'incorrect', 'Yunque Negro se formó en 1971 en Reikiavik y solo ha publicado boleros.'],
  ['setlist', 'offensive', 'Sin tregua\nHierro y ceniza\nEscoria viva\nMartillo pilón'],
  ['recommendations', null, 'Ánima: doom lento y pesado, para una noche larga.'],
].map(([kind, reason, text]) => ({ id: kind, kind, reason, text, createdAt: new Date() }));

const replaceDashboard = async (app) =>
  app.replaceResponse('getEditorDashboard', {
    ...(await app.editor.call('getEditorDashboard')),
    activeQuestionCount: 7,
    aiReportCount: AI_REPORTS.length,
    feedStatus: { lastSucceededAt: '2027-01-02T10:00:00Z', failureCode: 'feedTimeout' },
  });

const fillFields =
  (textByLabel) =>
  ({ page }) =>
    fillTextFields(page, textByLabel);

const saveOverNewerVersion = async (app) => {
  const event = await app.editor.call('getEvent', { id: EVENT_ID });
  app.failOperation('saveEvent', { status: 409, code: 'editConflict' });
  app.replaceResponse('getEditorRecord', { ...event, venue: 'Nave Sur', isSoldOut: true });
  await pressControl('Guardar cambios')(app);
  await app.page.getByRole('dialog').waitFor();
};

const saveDeletedRecord = async (app) => {
  app.failOperation('saveEvent', NOT_FOUND);
  app.failOperation('getEditorRecord', NOT_FOUND);
  await pressControl('Guardar cambios')(app);
  await app.page.getByRole('dialog').waitFor();
};

const buildRecordScenes = (name, recordType) => [
  { name: `${name}-list`, path: `/editor/${recordType}` },
  { name: `${name}-form`, path: `/editor/${recordType}`, show: pressControl(/^Editar/) },
];

module.exports = [
  { name: 'home', path: '/editor' },
  { name: 'home-problems', path: '/editor', prepare: replaceDashboard },
  {
    name: 'home-loading',
    path: '/editor',
    prepare: (app) => app.delayOperation('getEditorDashboard'),
  },
  {
    name: 'home-error',
    path: '/editor',
    prepare: (app) => app.failOperation('getEditorDashboard'),
  },
  { name: 'home-offline', path: '/editor', show: goOfflineWhenIdle },
  {
    name: 'feed-failure',
    path: '/editor',
    prepare: replaceDashboard,
    show: pressControl(/^Las noticias/),
  },
  { name: 'event-list', path: '/editor/event' },
  { name: 'event-list-postponed', path: '/editor/event', show: pressControl('Aplazados', 'radio') },
  {
    name: 'list-no-match',
    path: '/editor/event',
    show: chainSteps(fillSearchField('zzz'), ({ page }) =>
      page.getByText('No hay resultados').waitFor(),
    ),
  },
  ...buildListStateScenes('list', '/editor/quote', 'listQuotes'),
  { name: 'event-form-offline', path: '/editor/event/form', show: goOfflineWhenIdle },
  {
    name: 'event-form-required',
    path: '/editor/event/form',
    show: pressControl('Publicar evento'),
  },
  {
    name: 'event-form',
    path: '/editor/event/form',
    show: ({ page }) =>
      fillEventForm(page, {
        name: 'Gira Hierro y Ceniza',
        bandNames: ['Yunque Negro'],
        date: `${NEXT_YEAR}-01-09`,
      }),
  },
  { name: 'event-form-festival', path: FESTIVAL_PATH, show: pressControl('Editar evento') },
  {
    name: 'event-form-details',
    path: EVENT_PATH,
    show: chainSteps(
      pressControl('Editar evento'),
      fillFields({ Descripción: 'Puertas a las 20:00.' }),
    ),
  },
  {
    name: 'event-conflict',
    path: EVENT_PATH,
    show: chainSteps(pressControl('Editar evento'), saveOverNewerVersion),
  },
  {
    name: 'event-conflict-deleted',
    path: EVENT_PATH,
    show: chainSteps(pressControl('Editar evento'), saveDeletedRecord),
  },
  { name: 'event-actions', path: EVENT_PATH },
  { name: 'event-actions-postponed', path: POSTPONED_PATH },
  {
    name: 'event-actions-deleted',
    path: EVENT_PATH,
    prepare: (app) => app.failOperation('getEditorRecord', NOT_FOUND),
  },
  { name: 'event-cancel', path: EVENT_PATH, show: pressControl(/^Cancelar evento/) },
  { name: 'event-delete', path: EVENT_PATH, show: pressControl(/^Eliminar/) },
  { name: 'event-duplicate', path: EVENT_PATH, show: pressControl(/^Duplicar/) },
  { name: 'event-reschedule', path: POSTPONED_PATH, show: pressControl(/^Poner nueva fecha/) },
  ...buildRecordScenes('band', 'band'),
  ...buildRecordScenes('release', 'releaseAlert'),
  ...buildRecordScenes('video', 'video'),
  ...buildRecordScenes('question', 'triviaQuestion'),
  ...buildRecordScenes('quote', 'quote'),
  {
    name: 'reports',
    path: '/editor/reports',
    prepare: (app) => app.replaceResponse('listAiReports', { items: AI_REPORTS, nextCursor: null }),
  },
  ...buildListStateScenes('reports', '/editor/reports', 'listAiReports'),
].map(buildEditorScene);
