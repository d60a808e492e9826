import { act, fireEvent, screen } from '@testing-library/react-native';
import Touchable from '../../components/ui/Touchable';
import { neverRespond, refuseWith } from '../support/fakeBackend';
import { advanceTime, pressControl, renderApp, settleApp } from '../support/renderApp';
import { TEST_ACCOUNT_ID, buildPage, buildTestBand, buildTestEvent } from '../support/testRecords';

// Every row and every FavouriteButton renders a Touchable, so its calls show what rendered.
jest.mock('../../components/ui/Touchable', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../components/ui/Touchable').default),
}));

const ADD_LABEL = 'Añadir Fecha 1 (Madrid, Vie 5 mar · 21:00) a favoritos';
const REMOVE_LABEL = 'Quitar Fecha 1 (Madrid, Vie 5 mar · 21:00) de favoritos';

const buildEvents = (eventCount) =>
  Array.from({ length: eventCount }, (_, index) =>
    buildTestEvent({
      id: `event-${index}`,
      name: `Fecha ${index}`,
      bands: [buildTestBand({ id: `band-${index}`, name: `Banda ${index}` })],
    }),
  );

const events = buildEvents(5);
const pastEvent = buildTestEvent({ name: 'Fin de gira', startsAt: '2026-12-01T20:00:00.000Z' });

const renderFavourites = (path, favourites, responses) =>
  renderApp({
    path,
    accountId: TEST_ACCOUNT_ID,
    responses: {
      listEvents: buildPage(events),
      listFavourites: { bands: [], events: [], ...favourites },
      ...responses,
    },
  });

const refetchFavourites = async ({ services }) => {
  act(() => {
    services.queryClient.refetchQueries({ queryKey: ['listFavourites'] });
  });
  await settleApp();
};

test('a favourite shows before any request', async () => {
  const { backend } = await renderFavourites('agenda');

  fireEvent.press(screen.getByRole('button', { name: ADD_LABEL }));

  expect(screen.getByRole('button', { name: REMOVE_LABEL })).toBeVisible();
  expect(backend.getInputs('toggleFavourite')).toEqual([]);
  await settleApp();
});

test('a FavouriteButton renders no other row, from the tap to the response', async () => {
  await renderFavourites('agenda');
  Touchable.mockClear();

  await pressControl(ADD_LABEL);

  const names = Touchable.mock.calls.flatMap(([{ label }]) => label.match(/Fecha \d/g) ?? []);
  expect(new Set(names)).toEqual(new Set(['Fecha 1']));
});

test('a FavouriteButton in the bands browser renders no other row', async () => {
  await renderFavourites(
    'bands',
    {},
    { listBands: buildPage(events.flatMap(({ bands }) => bands)) },
  );
  Touchable.mockClear();

  await pressControl('Añadir Banda 1 a favoritos');

  const names = Touchable.mock.calls.flatMap(([{ label }]) => label.match(/Banda \d/g) ?? []);
  expect(new Set(names)).toEqual(new Set(['Banda 1']));
});

test('a refresh does not undo a pending favourite', async () => {
  const app = await renderFavourites('agenda', {}, { toggleFavourite: neverRespond });
  await pressControl(ADD_LABEL);

  await refetchFavourites(app);

  expect(screen.getByRole('button', { name: REMOVE_LABEL })).toBeVisible();
});

test('a slow refresh that predates an accepted favourite does not undo it', async () => {
  const app = await renderFavourites('agenda');
  app.backend.responses.listFavourites = () =>
    new Promise((resolve) => setTimeout(resolve, 5000, { bands: [], events: [] }));
  await refetchFavourites(app);
  app.backend.responses.listFavourites = neverRespond;

  await pressControl(ADD_LABEL);
  await advanceTime(6000);

  expect(screen.getByRole('button', { name: REMOVE_LABEL })).toBeVisible();
});

test('a refused favourite shows its message and deselects its button', async () => {
  const toggleFavourite = refuseWith(409, 'favouriteLimitReached');
  await renderFavourites('agenda', {}, { toggleFavourite });

  await pressControl(ADD_LABEL);

  expect(screen.getByText(/^Has llegado al máximo de favoritos/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: ADD_LABEL })).toBeVisible();
});

test('"Favoritos" asks the server for the favourites', async () => {
  const { backend } = await renderFavourites('agenda');

  await pressControl('Favoritos', 'checkbox');

  expect(backend.getInputs('listEvents')).toEqual([{}, { favouritesOnly: true }]);
});

test('offline, "Favoritos" lists the events of favourite bands and pending favourites', async () => {
  const app = await renderFavourites('agenda', { bands: events[3].bands });
  await app.setOnline(false);
  await pressControl(ADD_LABEL);

  await pressControl('Favoritos', 'checkbox');

  const labels = screen.getAllByLabelText(/^Fecha \d/).map((row) => row.props.accessibilityLabel);
  expect(labels).toEqual([expect.stringMatching(/^Fecha 1/), expect.stringMatching(/^Fecha 3/)]);
});

test('the Agenda header shows the next favourite that is neither past nor cancelled', async () => {
  await renderFavourites('agenda', {
    events: [pastEvent, { ...events[0], status: 'cancelled' }, events[2], events[4]],
  });

  expect(screen.getByRole('button', { name: /^Tu próximo concierto.*Fecha 2/ })).toBeVisible();
});

test('Profile keeps a past favourite with its label', async () => {
  await renderFavourites('profile', { events: [pastEvent] });

  expect(screen.getByRole('button', { name: /^Fin de gira/ })).toHaveTextContent(/Pasado/);
});

test('with 1,000 favourites, Profile and the full lists mount at most 60 rows', async () => {
  const manyEvents = buildEvents(500);
  const countRows = () => screen.getAllByLabelText(/^(Fecha|Banda) \d/).length;
  await renderFavourites('profile', {
    events: manyEvents,
    bands: manyEvents.map(({ bands }) => bands[0]),
  });
  expect(countRows()).toBeLessThanOrEqual(60);

  await pressControl('Ver todas las bandas favoritas');
  expect(countRows()).toBeLessThanOrEqual(60);
  await pressControl('Volver');
  await pressControl('Ver todos los eventos favoritos');
  expect(countRows()).toBeLessThanOrEqual(60);
});

test('a removed favourite keeps its row in the open list, so that it can be restored', async () => {
  const { backend } = await renderFavourites('profile/events', { events });

  await pressControl(REMOVE_LABEL);
  await pressControl(ADD_LABEL);

  const states = backend.getInputs('toggleFavourite').map(({ isFavourite }) => isFavourite);
  expect(states).toEqual([false, true]);
});

test('"Descubrir bandas" opens the bands browser above Profile', async () => {
  await renderFavourites('profile');

  await pressControl('Descubrir bandas');
  expect(screen.getByRole('heading', { name: 'Bandas' })).toBeOnTheScreen();
  await pressControl('Volver');

  expect(screen.getByRole('heading', { name: 'Perfil' })).toBeOnTheScreen();
});

test('the empty list of events leads to the Agenda', async () => {
  await renderFavourites('profile/events');

  await pressControl('Buscar conciertos');

  expect(screen.getByRole('heading', { name: 'Agenda' })).toBeOnTheScreen();
});

test('"Favoritos" omits an event that only an older cached list has', async () => {
  const listEvents = ({ favouritesOnly }) => buildPage(favouritesOnly ? [events[3]] : events);
  await renderFavourites(
    'agenda',
    { bands: [...events[2].bands, ...events[3].bands] },
    { listEvents },
  );

  await pressControl('Favoritos', 'checkbox');

  expect(screen.getByLabelText(/^Fecha \d/)).toHaveTextContent(/Fecha 3/);
});

test('an accepted favourite refreshes the open "Favoritos" list', async () => {
  const { backend } = await renderFavourites('agenda', { bands: events[1].bands });
  await pressControl('Favoritos', 'checkbox');

  await pressControl(ADD_LABEL);

  expect(backend.getInputs('listEvents')).toEqual([
    {},
    { favouritesOnly: true },
    { favouritesOnly: true },
  ]);
});

test('an accepted favourite does not refresh the unfiltered list', async () => {
  const { backend } = await renderFavourites('agenda');

  await pressControl(ADD_LABEL);

  expect(backend.getInputs('listEvents')).toEqual([{}]);
});

test('an accepted favourite stays selected when the favourites had failed to load', async () => {
  const listFavourites = refuseWith(500, 'internal');
  const { backend } = await renderFavourites('agenda', {}, { listFavourites });
  backend.responses.listFavourites = { bands: [], events: [events[1]] };

  await pressControl(ADD_LABEL);

  expect(screen.getByRole('button', { name: REMOVE_LABEL })).toBeVisible();
});

describe('online, with a favourite that gets 500', () => {
  const failFavourite = async () => {
    const app = await renderFavourites(
      'agenda',
      {},
      { toggleFavourite: refuseWith(500, 'internal') },
    );
    await pressControl(ADD_LABEL);
    return app;
  };

  test('a notice counts the pending write', async () => {
    await failFavourite();

    expect(screen.getByText('1 cambio pendiente de enviar')).toBeVisible();
  });

  test('"Enviar ahora" sends it and removes the notice', async () => {
    const { backend } = await failFavourite();
    await advanceTime(8000);
    backend.responses.toggleFavourite = { newAchievements: [] };

    await pressControl('Enviar ahora');

    expect(screen.queryByText(/pendientes? de enviar/)).toBeNull();
  });
});
