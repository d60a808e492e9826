import { act, screen } from '@testing-library/react-native';
import { setPreferences } from '../../store/preferencesSlice';
import { refuseWith } from '../support/fakeBackend';
import { pressControl, renderApp, settleApp } from '../support/renderApp';
import { buildTestBand, buildTestEvent } from '../support/testRecords';

const TICKET_URL = 'https://entradas.example.com/gira';

const renderEvent = (fields) =>
  renderApp({
    path: 'events/gira-hierro',
    responses: { getEvent: buildTestEvent({ ticketUrl: TICKET_URL, ...fields }) },
  });

test('an event without endsAt goes to the calendar for three hours, in its own time zone', async () => {
  const { adapters } = await renderEvent({
    timeZone: 'America/Lima',
    startsAt: '2027-05-16T02:00:00.000Z',
    startOffsetMinutes: -300,
  });

  await pressControl('Añadir al calendario');

  expect(adapters.calendar.addEntry).toHaveBeenCalledWith(
    expect.objectContaining({
      startDate: new Date('2027-05-16T02:00:00Z'),
      endDate: new Date('2027-05-16T05:00:00Z'),
      timeZone: 'America/Lima',
    }),
  );
});

test('a denied calendar permission is explained', async () => {
  const { adapters } = await renderEvent();
  adapters.calendar.addEntry.mockResolvedValue('denied');

  await pressControl('Añadir al calendario');

  expect(
    screen.getByText('Permite el acceso al calendario en los ajustes del sistema.'),
  ).toBeVisible();
});

test('"Comprar entradas" opens the ticket link', async () => {
  const { adapters } = await renderEvent();

  await pressControl('Comprar entradas');

  expect(adapters.browser.openPage).toHaveBeenCalledWith(TICKET_URL);
});

test('a cancelled event offers no tickets', async () => {
  await renderEvent({ status: 'cancelled' });

  expect(screen.getByText('Cancelado')).toBeVisible();
  expect(screen.queryByRole('button', { name: /entradas/ })).toBeNull();
});

test('a postponed event has no date and no calendar action', async () => {
  await renderEvent({ status: 'postponed' });

  expect(screen.getByText('Aplazado, sin nueva fecha')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Añadir al calendario' })).toBeNull();
});

test('a render error shows the recovery screen', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await renderEvent({ startsAt: 'not an instant' });

  expect(screen.getByRole('button', { name: 'Volver a empezar' })).toBeVisible();
});

test('a link with an invalid id shows the deleted state', async () => {
  const getEvent = refuseWith(400, 'invalidInput', { fieldErrors: { id: { code: 'invalid' } } });

  await renderApp({ path: 'events/__x__', responses: { getEvent } });

  expect(screen.getByText('Ya no está aquí')).toBeVisible();
});

test('an event with a poster offers to show it whole', async () => {
  await renderEvent({ imageUrl: 'https://img.example.com/gira.jpg' });

  await pressControl('Ver el póster entero');

  expect(screen.getByRole('heading', { name: 'Póster' })).toBeOnTheScreen();
});

test('an event without a poster has no poster button', async () => {
  await renderEvent({ imageUrl: null });

  expect(screen.queryByLabelText('Ver el póster entero')).toBeNull();
});

test("a mounted band row's genres follow a change of language", async () => {
  const { services } = await renderEvent({ bands: [buildTestBand({ genres: ['classicRock'] })] });

  act(() => {
    services.store.dispatch(setPreferences({ language: 'en' }));
  });
  await settleApp();

  expect(screen.getByText(/^Classic rock/)).toBeOnTheScreen();
});
