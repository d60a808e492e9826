import { DAY_MS, MINUTE_MS } from '@estruendo/common/durations';
import { screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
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

const restartOffline = (app, elapsedMs = 0) => {
  app.backend.isReachable = false;
  jest.setSystemTime(Date.now() + elapsedMs);
  return app.restart();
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
  await restartOffline(await renderAgenda(), 6 * DAY_MS);

  expect(screen.getByText(madridEvent.name)).toBeVisible();
});

test('offline, the events fetched 8 days ago are not listed', async () => {
  await restartOffline(await renderAgenda(), 8 * DAY_MS);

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
