import { DAY_MS, MINUTE_MS } from '@estruendo/common/durations';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, Linking } from 'react-native';
import { refuseWith } from '../support/fakeBackend';
import {
  advanceTime,
  pressControl,
  renderApp,
  restartOffline,
  settleApp,
} from '../support/renderApp';
import { resumeApp } from '../support/testNotifications';
import { buildPage, buildTestEvent } from '../support/testRecords';

const madridEvent = buildTestEvent();
const limaEvent = buildTestEvent({
  id: 'lima',
  name: 'Noche en Lima',
  city: 'Lima',
  country: 'PE',
});
const getEventFilters = {
  countries: [
    { country: 'ES', cities: ['Madrid'] },
    { country: 'PE', cities: ['Lima'] },
  ],
};

const renderAgenda = (events = [madridEvent, limaEvent]) =>
  renderApp({ path: 'agenda', responses: { listEvents: buildPage(events), getEventFilters } });

const chooseFilter = async (name, option) => {
  await pressControl(name);
  await pressControl(option, 'radio');
};

test('a row shows the time at the venue from the offset, for a time zone unknown to Intl', async () => {
  await renderAgenda([
    buildTestEvent({
      timeZone: 'Unknown/Buenos_Aires',
      startsAt: '2027-03-14T00:00:00.000Z',
      startOffsetMinutes: -180,
    }),
  ]);

  expect(screen.getByText('Sáb 13 mar · 21:00')).toBeVisible();
});

test('a cancelled event has its label', async () => {
  await renderAgenda([buildTestEvent({ status: 'cancelled' })]);

  expect(screen.getByText('Cancelado')).toBeVisible();
});

test('an event leaves the open Agenda when it ends', async () => {
  await renderAgenda([
    buildTestEvent({
      startsAt: '2027-01-08T10:00:00.000Z',
      endsAt: '2027-01-08T18:00:30.000Z',
      endOffsetMinutes: 60,
    }),
  ]);
  expect(screen.getByText(madridEvent.name)).toBeVisible();

  await advanceTime(MINUTE_MS);

  expect(screen.queryByText(madridEvent.name)).toBeNull();
});

test('choosing a city also chooses its country', async () => {
  const { backend } = await renderAgenda();

  await chooseFilter('Ciudad', 'Lima, Perú');

  expect(backend.getInputs('listEvents').pop()).toEqual({ country: 'PE', city: 'Lima' });
});

test('the weekend filter asks for Friday to Sunday', async () => {
  const { backend } = await renderAgenda();

  await chooseFilter('Fecha', 'Este fin de semana');

  expect(backend.getInputs('listEvents').pop()).toEqual({
    startDate: '2027-01-08',
    endDate: '2027-01-10',
  });
});

test('the filters are remembered after a restart', async () => {
  const app = await renderAgenda();
  await chooseFilter('País', 'Perú');

  await app.restart();

  expect(screen.getByRole('button', { name: 'Perú, País' })).toBeVisible();
});

test('a remembered filter is the first chip after a restart', async () => {
  const app = await renderAgenda();
  await chooseFilter('Fecha', 'Hoy');

  await app.restart();

  const [firstChip] = screen.getAllByRole('button', { name: /País|Género|Fecha/ });
  expect(firstChip).toHaveAccessibleName('Hoy, Fecha');
});

test('"Quitar filtros" restores the list after a filter matches nothing', async () => {
  await renderAgenda();
  await chooseFilter('Género', 'Grunge');

  await pressControl('Quitar filtros');

  expect(screen.getByText(madridEvent.name)).toBeVisible();
});

test('offline, a new filter runs over the cached events', async () => {
  await restartOffline(await renderAgenda());

  await chooseFilter('País', 'Perú');

  expect(screen.getByText(limaEvent.name)).toBeVisible();
  expect(screen.queryByText(madridEvent.name)).toBeNull();
});

test('offline, the events fetched 6 days ago are listed', async () => {
  await restartOffline(await renderAgenda(), { elapsedMs: 6 * DAY_MS });

  expect(screen.getByText(madridEvent.name)).toBeVisible();
});

test('offline, the events fetched 8 days ago are not listed', async () => {
  await restartOffline(await renderAgenda(), { elapsedMs: 8 * DAY_MS });

  expect(screen.getByRole('heading', { name: 'Sin conexión' })).toBeVisible();
});

test('offline, a band on a cached lineup opens with what the event knows of it', async () => {
  await restartOffline(await renderAgenda());

  await pressControl(/^Gira Hierro y Ceniza/);
  await pressControl(/^Yunque Negro/);

  expect(screen.getByRole('heading', { name: 'Yunque Negro' })).toBeVisible();
  expect(screen.getByText(limaEvent.name)).toBeVisible();
});

test('the app returns online by itself when an unreachable backend answers again', async () => {
  const app = await restartOffline(await renderAgenda());
  expect(screen.getByRole('alert')).toHaveTextContent(/Sin conexión/);
  app.backend.isReachable = true;

  await advanceTime(5000);
  await advanceTime(100);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('offline, the Agenda lists events although its tab was never opened', async () => {
  const app = await renderApp({ responses: { listEvents: buildPage([madridEvent]) } });

  await restartOffline(app, { path: 'agenda' });

  expect(screen.getByText(madridEvent.name)).toBeVisible();
});

test('the unopened Agenda is fetched once a day', async () => {
  const app = await (await renderApp()).restart();
  expect(app.backend.getInputs('listEvents')).toHaveLength(1);
  jest.setSystemTime(Date.now() + DAY_MS);

  await resumeApp(app);

  expect(app.backend.getInputs('listEvents')).toHaveLength(2);
});

test('two dates of a tour in one city have different FavouriteButton labels', async () => {
  await renderAgenda([
    madridEvent,
    buildTestEvent({ id: 'second', startsAt: '2027-03-06T20:00:00.000Z' }),
  ]);

  const labels = screen
    .getAllByLabelText(/a favoritos$/)
    .map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual([
    'Añadir Gira Hierro y Ceniza (Madrid, Vie 5 mar · 21:00) a favoritos',
    'Añadir Gira Hierro y Ceniza (Madrid, Sáb 6 mar · 21:00) a favoritos',
  ]);
});

describe('after the detail of a listed event is opened', () => {
  const visitDetail = async (getEvent) => {
    const app = await renderAgenda();
    app.backend.responses.getEvent = getEvent;
    await pressControl(/^Gira Hierro y Ceniza/);
    await pressControl('Volver');
    return app;
  };

  test('its row shows the cancellation that the detail found', async () => {
    await visitDetail({
      ...madridEvent,
      status: 'cancelled',
      updatedAt: '2027-01-08T18:00:00.000Z',
    });

    expect(screen.getByRole('button', { name: /^Gira Hierro y Ceniza/ })).toHaveTextContent(
      /Cancelado/,
    );
  });

  test('its row is removed if the detail got 404', async () => {
    await visitDetail(refuseWith(404, 'notFound'));

    expect(screen.getByText(limaEvent.name)).toBeOnTheScreen();
    expect(screen.queryByText(madridEvent.name)).toBeNull();
  });

  test('a later 404 also removes the stored copies', async () => {
    const app = await visitDetail(madridEvent);
    app.backend.responses.getEvent = refuseWith(404, 'notFound');

    await restartOffline(await app.restart('events/gira-hierro'));

    expect(screen.getByRole('heading', { name: 'Sin conexión' })).toBeVisible();
  });
});

describe('a list of five pages', () => {
  const listEvents = ({ cursor = '0' }) =>
    buildPage([buildTestEvent({ id: cursor })], cursor < '4' ? `${Number(cursor) + 1}` : null);

  /** Resolves to the inputs of the requests that a resume sends after `elapsedMs`. */
  const resumeLongList = async (elapsedMs) => {
    const app = await renderApp({ path: 'agenda', responses: { listEvents } });
    for (let pageIndex = 1; pageIndex < 5; pageIndex += 1) {
      fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
      await settleApp();
    }
    expect(app.backend.getInputs('listEvents')).toHaveLength(5);
    jest.setSystemTime(Date.now() + elapsedMs);
    await resumeApp(app);
    return app.backend.getInputs('listEvents').slice(5);
  };

  test('is kept on a resume after 5 minutes', async () => {
    expect(await resumeLongList(5 * MINUTE_MS)).toEqual([]);
  });

  test('has its first three pages fetched on a resume after 20 minutes', async () => {
    expect(await resumeLongList(20 * MINUTE_MS)).toEqual([{}, { cursor: '1' }, { cursor: '2' }]);
  });
});

test('a double tap on a row opens its event once', async () => {
  await renderAgenda();
  const row = screen.getByRole('button', { name: /^Noche en Lima/ });
  fireEvent.press(row);
  fireEvent.press(row);
  await settleApp();

  expect(screen.getAllByTestId('EventDetail', { includeHiddenElements: true })).toHaveLength(1);
});

test('a sheet does not cover the screen that a link opens', async () => {
  await renderAgenda();
  await pressControl('País');
  const [, openLink] = Linking.addEventListener.mock.lastCall;

  act(() => openLink({ url: 'estruendo://events/lima' }));
  await settleApp();

  expect(screen.queryByLabelText('Cerrar panel', { includeHiddenElements: true })).toBeNull();
});

test('going offline is announced once, however many screens are mounted', async () => {
  const app = await renderAgenda();
  await pressControl('Noticias', 'tab');

  await app.setOnline(false);

  expect(app.adapters.device.announceText.mock.calls).toEqual([
    [expect.stringMatching(/^Sin conexión/)],
  ]);
});
