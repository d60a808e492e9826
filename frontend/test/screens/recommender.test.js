import { screen } from '@testing-library/react-native';
import { respondWithAnswer } from '../support/aiRecords';
import { refuseWith } from '../support/fakeBackend';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { TEST_ACCOUNT_ID, buildPage, buildTestBand } from '../support/testRecords';

const bands = ['Ánima', 'Bruma', 'Cuervo', 'Dräkon', 'Estaño', 'Fragua'].map((name, index) =>
  buildTestBand({ id: `band-${index}`, name }),
);
const recommendations = [
  { name: 'Yunque Negro', reason: 'Riffs afilados.', band: buildTestBand() },
  { name: 'Desconocida', reason: 'Una rareza.', band: null },
];

const renderRecommender = ({ favouriteBands, ...responses } = {}) =>
  renderApp({
    path: 'recommender',
    accountId: favouriteBands && TEST_ACCOUNT_ID,
    responses: {
      listBands: buildPage(bands),
      listFavourites: { bands: favouriteBands, events: [] },
      generateAiResponse: respondWithAnswer({ recommendations }),
      ...responses,
    },
  });

const requestBands = async () => {
  await pressControl('Descubrir bandas');
  await pressControl('Aceptar y continuar');
};

test('the recommender starts from five favourites and sends the chosen mood', async () => {
  const { backend } = await renderRecommender({ favouriteBands: bands });

  await pressControl('Oscuro', 'radio');
  await requestBands();

  expect(backend.getInputs('generateAiResponse')).toMatchObject([
    { bandIds: ['band-0', 'band-1', 'band-2', 'band-3', 'band-4'], mood: 'dark' },
  ]);
});

test('only a recommendation that is in the catalogue is a link', async () => {
  await renderRecommender({ favouriteBands: bands });

  await requestBands();

  expect(screen.getByRole('button', { name: /^Yunque Negro/ })).toBeVisible();
  expect(screen.getByText('Una rareza.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Desconocida/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'Reportar respuesta' })).toBeVisible();
});

test('no liked band gets an error before any request', async () => {
  const { backend } = await renderRecommender();

  await pressControl('Descubrir bandas');

  expect(screen.getByText('Elige al menos 1')).toBeVisible();
  expect(backend.getInputs('generateAiResponse')).toEqual([]);
});

test('the picker refuses a sixth band', async () => {
  await renderRecommender({ favouriteBands: bands.slice(0, 4) });

  await pressControl('Añadir banda');
  await pressControl(/^Estaño/, 'checkbox');
  await pressControl(/^Fragua/, 'checkbox');

  expect(screen.getByText('Elige 5 como máximo')).toBeVisible();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
});

test('the picker lists a favourite first, and once', async () => {
  await renderRecommender({ favouriteBands: [bands[5]] });

  await pressControl('Añadir banda');

  expect(screen.getAllByRole('checkbox')).toHaveLength(6);
  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(/^Fragua/);
});

test('the picker searches the cached bands offline', async () => {
  const app = await renderRecommender();
  await pressControl('Añadir banda');
  await app.setOnline(false);

  await typeText('Buscar banda o ciudad', 'DRAKON');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Dräkon/);
});

test('a guest who reaches the daily limit is offered sign-in', async () => {
  await renderRecommender({ generateAiResponse: refuseWith(429, 'dailyLimitReached') });
  await pressControl('Añadir banda');
  await pressControl(/^Bruma/, 'checkbox');
  await pressControl('Listo');

  await requestBands();

  expect(screen.getByText(/^Límite diario alcanzado. Con una cuenta/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Iniciar sesión' })).toBeVisible();
});
