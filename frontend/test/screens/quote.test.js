import { DAY_MS } from '@estruendo/common/durations';
import { screen } from '@testing-library/react-native';
import { resumeAppAt } from '../support/gameSupport';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const MEXICO_CITY_MIDNIGHT = new Date('2027-01-09T06:00:00Z');

const getQuote = () =>
  Date.now() < MEXICO_CITY_MIDNIGHT
    ? { id: 'friday', date: '2027-01-08', text: 'Sube el volumen', attribution: 'Yunque Negro' }
    : { id: 'saturday', date: '2027-01-09', text: 'Baja la afinación', attribution: 'Ánima' };

const renderQuote = (path = 'quote') => renderApp({ path, responses: { getQuote } });

const shareQuote = async () => {
  await pressControl('Compartir');
  await advanceTime(3000);
};

test('in Mexico City the quote stays at 18:01 and changes at 00:00 without a restart', async () => {
  const app = await renderQuote();

  await resumeAppAt(app, '2027-01-09T00:01:00Z');
  expect(screen.getByText('«Sube el volumen»')).toBeVisible();

  await resumeAppAt(app, MEXICO_CITY_MIDNIGHT);
  expect(screen.getByText('«Baja la afinación»')).toBeVisible();
});

test('the quote changes at midnight while its screen stays open', async () => {
  jest.setSystemTime(MEXICO_CITY_MIDNIGHT - 10_000);
  await renderQuote();

  await advanceTime(10_000);
  await advanceTime(1000);

  expect(screen.getByText('«Baja la afinación»')).toBeVisible();
});

test('offline on a later date, the screen shows the quote that the hub fetched last', async () => {
  const app = await renderQuote('fun');
  await resumeAppAt(app, MEXICO_CITY_MIDNIGHT);
  app.backend.isReachable = false;
  jest.setSystemTime(Date.now() + 2 * DAY_MS);

  await app.restart('quote');

  expect(screen.getByText('Frase del día · 9 de enero')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(/Sin conexión/);
});

test('the screen shows its empty state when no quote exists', async () => {
  await renderApp({ path: 'quote', responses: { getQuote: null } });

  expect(screen.getByText('Todavía no hay frase')).toBeVisible();
});

test('two taps on "Compartir" share the quote and its attribution once', async () => {
  const { adapters } = await renderQuote();

  await pressControl('Compartir');
  await shareQuote();

  expect(adapters.sharing.shareView.mock.calls.map(([, message]) => message)).toEqual([
    '«Sube el volumen»\n— Yunque Negro\nFrase del día en Estruendo',
  ]);
});

test('a failed share shows an error and can be repeated', async () => {
  const { adapters } = await renderQuote();
  adapters.sharing.shareView.mockRejectedValueOnce(new Error('Capture failed'));

  await shareQuote();
  expect(screen.getByText('No se pudo compartir. Inténtalo de nuevo.')).toBeOnTheScreen();

  await shareQuote();
  expect(adapters.sharing.shareView).toHaveBeenCalledTimes(2);
});
