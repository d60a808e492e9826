import { screen } from '@testing-library/react-native';
import { refuseWith } from '../support/fakeBackend';
import { pressControl, typeText } from '../support/renderApp';
import { buildTestDashboard, renderConsole } from '../support/renderConsole';
import { buildPage, buildTestEvent, buildTestProfile } from '../support/testRecords';

const NEWER_UPDATED_AT = '2027-01-08T17:59:00.000Z';
const event = buildTestEvent();
const newerEvent = buildTestEvent({ venue: 'Nave Sur', updatedAt: NEWER_UPDATED_AT });

const renderHome = (fields) =>
  renderConsole('editor', { getEditorDashboard: buildTestDashboard(fields) });

const renderEventActions = () =>
  renderConsole(`editor/events/${event.id}`, { getEditorRecord: event });

const renderEditedForm = async () => {
  const app = await renderEventActions();
  await pressControl('Editar evento');
  await typeText('Precio', '30 €');
  return app;
};

const storeNewerVersion = (backend) =>
  Object.assign(backend.responses, {
    getEditorRecord: newerEvent,
    saveEvent: refuseWith(409, 'editConflict'),
  });

test('a link to the console opens News for a member', async () => {
  await renderConsole('editor', { getProfile: buildTestProfile() });

  expect(screen.getByText('Todavía no hay noticias')).toBeVisible();
});

test('a link with an unknown record type opens News', async () => {
  await renderConsole('editor/constructor/form');

  expect(screen.getByText('Todavía no hay noticias')).toBeVisible();
});

test('the home shows the last success of the feed when nothing needs attention', async () => {
  await renderHome();

  expect(screen.getByText('Todo al día')).toBeVisible();
  expect(screen.getByText('Última lectura del blog: hace 5 min')).toBeVisible();
});

test('the home says why the feed failed', async () => {
  await renderHome({ feedStatus: { lastSucceededAt: null, failureCode: 'feedTimeout' } });

  expect(screen.getByText('El blog tarda demasiado en responder')).toBeVisible();
});

test('too few active questions lead to the question form', async () => {
  await renderHome({ activeQuestionCount: 7 });

  await pressControl(/^Faltan 3 preguntas/);

  expect(screen.getByText('Nueva pregunta')).toBeVisible();
});

test('the event list starts with the upcoming events, and a search covers them all', async () => {
  const pastEvent = buildTestEvent({ id: 'past', name: 'Despedida', status: 'past' });
  await renderConsole('editor/event', {
    listEvents: buildPage([event]),
    listEditorEvents: buildPage([pastEvent]),
  });
  expect(screen.getByRole('radio', { name: 'Próximos' })).toBeChecked();

  await typeText('Buscar evento, banda o ciudad', 'desp');

  expect(screen.getByRole('radio', { name: 'Todos' })).toBeChecked();
  expect(screen.getByText('Despedida')).toBeVisible();
});

test('a dismissed AI report leaves the list', async () => {
  const report = {
    id: 'r1',
    kind: 'chat',
    text: 'Falso',
    reason: null,
    createdAt: event.updatedAt,
  };
  const { backend } = await renderConsole('editor/reports', {
    listAiReports: buildPage([report]),
    deleteAiReport: { id: 'r1' },
  });
  backend.responses.listAiReports = buildPage([]);

  await pressControl(/^Descartar el reporte/);
  await pressControl('Sí, descartar');

  expect(backend.getInputs('deleteAiReport')).toEqual([{ id: 'r1' }]);
  expect(screen.getByText('Ni una queja')).toBeVisible();
});

test('an offline form says that it needs a connection and keeps its input', async () => {
  const { setOnline } = await renderEditedForm();
  await setOnline(false);

  await pressControl('Guardar cambios');

  expect(screen.getByText('Necesitas conexión para hacer esto.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Precio')).toHaveDisplayValue('30 €');
});

test('closing a changed form asks first', async () => {
  await renderEditedForm();

  await pressControl('Cerrar');

  expect(screen.getByText('¿Descartar los cambios?')).toBeOnTheScreen();
});

test('discarding after an edit conflict loads the newer version', async () => {
  const { backend } = await renderEditedForm();
  storeNewerVersion(backend);

  await pressControl('Guardar cambios');
  await pressControl('Descartar mis cambios');

  expect(screen.getByLabelText('Sala')).toHaveDisplayValue('Nave Sur');
  expect(screen.getByLabelText('Precio')).toHaveDisplayValue('');
});

test('a record that was deleted during an edit can be created again', async () => {
  const { backend } = await renderEditedForm();
  backend.responses.saveEvent = refuseWith(404, 'notFound');

  await pressControl('Guardar cambios');
  await pressControl('Seguir como nuevo');
  await pressControl('Publicar evento');

  expect(backend.getInputs('saveEvent')[1]).toMatchObject({
    id: event.id,
    updatedAt: null,
    price: '30 €',
  });
});

test('a status change that is repeated after an edit conflict keeps the newer version', async () => {
  const { backend } = await renderEventActions();
  storeNewerVersion(backend);

  await pressControl(/^Cancelar evento/);
  await pressControl('Sí, cancelar');
  await pressControl('Sí, cancelar');

  expect(backend.getInputs('saveEvent')[1]).toMatchObject({
    status: 'cancelled',
    venue: 'Nave Sur',
    updatedAt: NEWER_UPDATED_AT,
  });
});
