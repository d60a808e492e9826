import { screen } from '@testing-library/react-native';
import { buildTestSetlist, buildTestSongs, respondWithAnswer } from '../support/aiRecords';
import { neverRespond, refuseWith } from '../support/fakeBackend';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { TEST_ACCOUNT_ID, buildPage, buildTestBand } from '../support/testRecords';

const SONG_LABEL = 'Nombre de la canción';

const getSongLabels = () =>
  screen.getAllByRole('button', { name: /^\d+\. / }).map((row) => row.props.accessibilityLabel);

const renderGenerator = async (responses) => {
  const app = await renderApp({
    path: 'setlists/new',
    accountId: TEST_ACCOUNT_ID,
    responses: {
      listBands: buildPage([buildTestBand()]),
      generateAiResponse: respondWithAnswer(buildTestSetlist()),
      ...responses,
    },
  });
  await pressControl('Banda: Elegir');
  await pressControl(/^Yunque Negro/, 'radio');
  return app;
};

const renderDraft = async (responses) => {
  const app = await renderGenerator(responses);
  await pressControl('Generar setlist');
  await pressControl('Aceptar y continuar');
  return app;
};

const renderEditor = async (songCount = 6) => {
  const app = await renderApp({
    path: 'setlists',
    accountId: TEST_ACCOUNT_ID,
    responses: {
      listSetlists: buildPage([buildTestSetlist({ songs: buildTestSongs(songCount) })]),
      saveSetlist: neverRespond,
      deleteSetlist: neverRespond,
    },
  });
  await pressControl(/^Noche perfecta/);
  return app;
};

test('the generator sends the band, the song count and the mood', async () => {
  const { backend } = await renderGenerator();

  await pressControl('Sumar una canción');
  await pressControl('Rarezas', 'radio');
  await pressControl('Generar setlist');
  await pressControl('Aceptar y continuar');

  expect(backend.getInputs('generateAiResponse')).toMatchObject([
    { kind: 'setlist', bandId: 'yunque-negro', songCount: 13, mood: 'deepCuts' },
  ]);
});

test.each([
  ['4', 'El mínimo es 5'],
  ['26', 'El máximo es 25'],
  ['7,5', 'Este valor no es válido'],
])('a song count of %s gets an error before any request', async (songCount, expectedError) => {
  const { backend } = await renderGenerator();

  await typeText('Número de canciones', songCount);
  await pressControl('Generar setlist');

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(screen.queryByText('Aceptar y continuar')).toBeNull();
  expect(backend.getInputs('generateAiResponse')).toEqual([]);
});

test.each([
  ['a blank song', '   ', 'Completa este campo'],
  ['an 81-character song', 'a'.repeat(81), 'Usa 80 caracteres como máximo'],
])('%s gets an error and does not change the setlist', async (_, song, expectedError) => {
  await renderEditor();
  await pressControl('1. Tema 1');

  await typeText(SONG_LABEL, song);
  await pressControl('Listo');

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(getSongLabels()[0]).toBe('1. Tema 1');
});

test('the fifth song cannot be removed', async () => {
  await renderEditor(5);

  await pressControl('1. Tema 1');
  await pressControl('Quitar canción');

  expect(screen.getByText('Un setlist necesita al menos 5 canciones.')).toBeVisible();
  expect(getSongLabels()).toHaveLength(5);
});

test('a 26th song cannot be added', async () => {
  await renderEditor(25);

  await pressControl('Añadir canción');

  expect(screen.getByText('Un setlist admite 25 canciones como máximo.')).toBeVisible();
  expect(screen.queryByLabelText(SONG_LABEL)).toBeNull();
});

test('the buttons move a song', async () => {
  await renderEditor();

  await pressControl('3. Tema 3');
  await pressControl('Subir');
  await pressControl('Subir');

  expect(getSongLabels().slice(0, 3)).toEqual(['1. Tema 3', '2. Tema 1', '3. Tema 2']);
  expect(screen.getByRole('button', { name: 'Subir' })).toBeDisabled();
});

test('undo returns a removed song to its position', async () => {
  await renderEditor();
  await pressControl('2. Tema 2');
  await pressControl('Quitar canción');
  expect(getSongLabels()[1]).toBe('2. Tema 3');

  await pressControl('Deshacer');

  expect(getSongLabels()[1]).toBe('2. Tema 2');
});

test('"Cancelar" returns a moved song to its position', async () => {
  await renderEditor();
  await pressControl('2. Tema 2');
  await pressControl('Subir');

  await pressControl('Cancelar');

  expect(getSongLabels()[1]).toBe('2. Tema 2');
});

test('a tap outside the sheet keeps the typed name', async () => {
  await renderEditor();
  await pressControl('1. Tema 1');

  await typeText(SONG_LABEL, 'Intro');
  await pressControl('Cerrar panel');

  expect(getSongLabels()[0]).toBe('1. Intro');
});

test('a save sends the trimmed title and songs, and shows before the response', async () => {
  const { backend } = await renderEditor(5);
  await pressControl('Noche perfecta, cambiar título');
  await typeText('Título del setlist', ' Despedida ');
  await pressControl('Listo');
  await pressControl('Añadir canción');
  await typeText(SONG_LABEL, ' Tema 1 ');
  await pressControl('Añadir al setlist');

  await pressControl('Guardar setlist');

  const expectedSongs = ['Tema 1', 'Tema 2', 'Tema 3', 'Tema 4', 'Tema 5', 'Tema 1'];
  expect(backend.getInputs('saveSetlist')).toEqual([
    buildTestSetlist({ title: 'Despedida', songs: expectedSongs }),
  ]);
  expect(screen.getByText('Guardado en tu perfil')).toBeVisible();
});

test('a deletion closes the editor without asking about changes', async () => {
  const { backend } = await renderEditor();

  await pressControl('Eliminar setlist');
  await pressControl('Eliminar');

  expect(screen.getByText('Aún no tienes setlists')).toBeVisible();
  expect(screen.queryByText('¿Descartar los cambios?')).toBeNull();
  expect(backend.getInputs('deleteSetlist')).toEqual([{ id: 'noche-perfecta' }]);
});

const reportSavedSetlist = async (reportAiResponse) => {
  const app = await renderEditor();
  app.backend.responses.reportAiResponse = reportAiResponse;
  await pressControl('Reportar respuesta');
  await pressControl('Enviar reporte');
  return app;
};

test('a saved setlist is reported by its id', async () => {
  const { backend } = await reportSavedSetlist({ id: 'noche-perfecta' });

  expect(backend.getInputs('reportAiResponse')).toEqual([{ id: 'noche-perfecta', reason: null }]);
});

test('the report of an expired answer says why it failed', async () => {
  await reportSavedSetlist(refuseWith(404, 'notFound'));

  expect(screen.getByText(/^Ya no conservamos la respuesta original/)).toBeVisible();
});

test('leaving an unsaved draft asks first', async () => {
  await renderDraft();

  await pressControl('Volver');

  expect(screen.getByText('¿Descartar los cambios?')).toBeVisible();
});

test('a refused save keeps the draft and offers to save again', async () => {
  await renderDraft({ saveSetlist: refuseWith(409, 'limitReached') });

  await pressControl('Guardar setlist');

  expect(screen.getByText(/ya tienes el máximo/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Guardar setlist' })).toBeEnabled();
});

test('a setlist saved offline is listed after a restart, though the list was never fetched', async () => {
  const app = await renderDraft({ listSetlists: refuseWith(500, 'internal') });
  await app.setOnline(false);
  await pressControl('Guardar setlist');

  await app.restart('setlists');

  expect(screen.getByText('Yunque Negro · 6 canciones')).toBeVisible();
});
