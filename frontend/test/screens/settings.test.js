import { act, screen } from '@testing-library/react-native';
import { selectPreferences, setPreferences } from '../../store/preferencesSlice';
import { refuseWith } from '../support/fakeBackend';
import { pressControl, renderApp, settleApp, typeText } from '../support/renderApp';
import { TEST_ACCOUNT_ID, buildTestBand, buildTestEvent } from '../support/testRecords';
import { buildProfileWrite, countPendingWrites } from '../support/testWrites';

const ACCOUNT_DATA_PATTERN = /member-a|member@example|riff_norte|yunque|gira-hierro|Pendiente/;

const renderSettings = async (responses, accountId = TEST_ACCOUNT_ID) => {
  const listFavourites = { bands: [buildTestBand()], events: [buildTestEvent()] };
  const app = await renderApp({
    path: 'profile',
    accountId,
    responses: { listFavourites, ...responses },
  });
  await pressControl('Abrir ajustes');
  return app;
};

const getPreferences = ({ services }) => selectPreferences(services.store.getState());

const getStoredText = ({ adapters }) => [...adapters.storage.values].join();

const expectSignedOut = (app) => {
  expect(screen.getByText('Tu sitio en primera fila')).toBeVisible();
  expect(app.adapters.auth.signOut).toHaveBeenCalled();
  expect(app.adapters.device.clearCachedFiles).toHaveBeenCalled();
  expect(getStoredText(app)).not.toMatch(ACCOUNT_DATA_PATTERN);
};

const submitDeletion = async (confirmation) => {
  await pressControl('Eliminar mi cuenta');
  await typeText('Escribe ELIMINAR para confirmar', confirmation);
  await pressControl('Eliminar para siempre');
};

test('the theme, trivia timer and language of a guest survive a restart', async () => {
  const app = await renderSettings({}, null);
  await pressControl('Claro', 'radio');
  await pressControl(/^Más tiempo en la trivia/, 'switch');
  await pressControl('Idioma, Español');
  await pressControl('English', 'radio');

  await app.restart('settings');

  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  expect(screen.getByRole('switch', { name: /^More time in trivia/ })).toBeChecked();
  expect(screen.queryByText('Delete my account')).toBeNull();
});

test('AI consent can be withdrawn once it is given', async () => {
  const app = await renderSettings();
  expect(screen.queryByText(/^Retirar mi permiso/)).toBeNull();
  act(() => app.services.store.dispatch(setPreferences({ hasAiConsent: true })));

  await pressControl(/^Retirar mi permiso/);

  expect(getPreferences(app).hasAiConsent).toBe(false);
});

test('"Descargar mis datos" shares the export as a dated JSON file', async () => {
  const exportAccountData = { exportedAt: '2027-01-09T02:00:00.000Z' };
  const { adapters } = await renderSettings({ exportAccountData });

  await pressControl('Descargar mis datos');

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
    fileName: 'estruendo-2027-01-08.json',
    mimeType: 'application/json',
    text: '{\n  "exportedAt": "2027-01-09T02:00:00.000Z"\n}',
  });
});

test('a failed export shows its error', async () => {
  await renderSettings({ exportAccountData: refuseWith(500, 'internal') });

  await pressControl('Descargar mis datos');

  expect(screen.getByText(/^El fallo es nuestro/)).toBeOnTheScreen();
});

test('signing out leaves nothing of the account in storage', async () => {
  const app = await renderSettings();
  expect(getStoredText(app)).toMatch(/riff_norte/);

  await pressControl('Cerrar sesión');

  expectSignedOut(app);
});

describe('signing out with a pending write', () => {
  let app;

  beforeEach(async () => {
    app = await renderSettings();
    await app.setOnline(false);
    act(() => app.services.writeQueue.enqueue(buildProfileWrite({ bio: 'Pendiente' })));
    await settleApp();
    await pressControl('Cerrar sesión');
  });

  test('asks first, and cancelling keeps the write', async () => {
    expect(screen.getByText(/^Tienes 1 cambio sin enviar/)).toBeOnTheScreen();

    await pressControl('Cancelar');

    expect(countPendingWrites(app)).toBe(1);
  });

  test('removes the write after the confirmation', async () => {
    await pressControl('Salir de todos modos');

    expectSignedOut(app);
  });
});

test.each(['ELIMINAR', ' delete '])('"%s" deletes the account and signs out', async (text) => {
  const app = await renderSettings({ deleteAccount: {} });

  await submitDeletion(text);

  expect(app.backend.getInputs('deleteAccount')).toEqual([{ confirmation: text }]);
  expectSignedOut(app);
});

test.each(['', 'borrar'])('"%s" does not delete the account', async (text) => {
  const { backend } = await renderSettings();

  await submitDeletion(text);

  expect(screen.getByText('La palabra no coincide con ELIMINAR')).toBeOnTheScreen();
  expect(backend.getInputs('deleteAccount')).toEqual([]);
});

test('offline, deletion says that it needs a connection and keeps the session', async () => {
  const app = await renderSettings();
  await app.setOnline(false);

  await submitDeletion('ELIMINAR');

  expect(screen.getByText('Necesitas conexión para hacer esto.')).toBeOnTheScreen();
  expect(app.adapters.auth.signOut).not.toHaveBeenCalled();
});

test('Privacy opens a mail to the contact address', async () => {
  const getSupportContact = { supportEmail: 'soporte@example.com' };
  const { adapters } = await renderSettings({ getSupportContact }, null);

  await pressControl('Privacidad');
  await pressControl('Enviar un correo');

  expect(adapters.browser.openExternalApp).toHaveBeenCalledWith('mailto:soporte@example.com');
});
