import { screen } from '@testing-library/react-native';
import { pressControl, typeText } from '../support/renderApp';
import { buildTestDashboard, renderConsole } from '../support/renderConsole';
import { buildPage, buildTestEvent, buildTestProfile } from '../support/testRecords';

const event = buildTestEvent();

const renderHome = (fields) =>
  renderConsole('editor', { getEditorDashboard: buildTestDashboard(fields) });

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

test('a working feed is among the tools, not the things that need attention', async () => {
  await renderHome({ activeQuestionCount: 7 });

  const [firstText, secondText] = screen.getAllByText(/^(Herramientas|Última lectura del blog)/);

  expect(firstText).toHaveTextContent('Herramientas');
  expect(secondText).toHaveTextContent(/^Última lectura/);
});

test('too few active questions lead to the question form', async () => {
  await renderHome({ activeQuestionCount: 7 });

  await pressControl(/^Faltan 3 preguntas/);

  expect(screen.getByText('Nueva pregunta')).toBeVisible();
});

test('an empty list offers to create its type of record', async () => {
  await renderConsole('editor/band');

  await pressControl('Nueva banda');

  expect(screen.getByText('Publicar banda')).toBeOnTheScreen();
});

describe('the event list', () => {
  const SEARCH_LABEL = 'Buscar evento, banda o ciudad';

  beforeEach(() =>
    renderConsole('editor/event', {
      listEvents: buildPage([event]),
      listEditorEvents: buildPage([
        buildTestEvent({ id: 'past', name: 'Despedida', status: 'past' }),
      ]),
    }),
  );

  test('starts with the upcoming events', () => {
    expect(screen.getByRole('radio', { name: 'Próximos' })).toBeChecked();
    expect(screen.getByText('Gira Hierro y Ceniza')).toBeVisible();
  });

  test('searches past events too', async () => {
    await typeText(SEARCH_LABEL, 'desp');

    expect(screen.getByRole('radio', { name: 'Todos' })).toBeChecked();
    expect(screen.getByText('Despedida')).toBeVisible();
  });

  test('ends a search when "Próximos" is selected', async () => {
    await typeText(SEARCH_LABEL, 'desp');

    await pressControl('Próximos', 'radio');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
    expect(screen.getByText('Gira Hierro y Ceniza')).toBeVisible();
  });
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
