import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { neverRespond, refuseWith } from '../support/fakeBackend';
import { pressControl, renderApp, settleApp, typeText } from '../support/renderApp';
import { TEST_ACCOUNT_ID, buildTestProfile } from '../support/testRecords';

const renderProfile = (profileFields, { pickImage = async () => 'anBlZw==', ...responses } = {}) =>
  renderApp({
    path: 'profile',
    accountId: TEST_ACCOUNT_ID,
    adapters: { imagePicker: { pickImage } },
    responses: {
      getProfile: buildTestProfile(profileFields),
      updateProfile: {},
      uploadImage: { id: 'photo', url: 'getImage?id=photo' },
      ...responses,
    },
  });

const renderForm = async (profileFields, options) => {
  const app = await renderProfile(profileFields, options);
  await pressControl('Editar perfil');
  return app;
};

test.each([
  ['editor', 1],
  ['member', 0],
])('the role %s has %d entries to the editor console', async (role, expectedCount) => {
  await renderProfile({ role });

  expect(screen.queryAllByText('Consola de edición')).toHaveLength(expectedCount);
});

test('a member without a name is invited to set one', async () => {
  await renderProfile({ displayName: '' });

  await pressControl(/^Ponte un nombre/);
  await typeText('Nombre', 'Lucía');
  await pressControl('Guardar');

  expect(screen.getByRole('heading', { name: 'Lucía' })).toBeVisible();
  expect(screen.queryByText(/^Ponte un nombre/)).toBeNull();
});

test('Profile offers a retry when only the favourites fail', async () => {
  const { backend } = await renderProfile({}, { listFavourites: refuseWith(500, 'internal') });
  expect(screen.getByText('No se pudieron cargar tus favoritos.')).toBeVisible();
  backend.responses.listFavourites = { bands: [], events: [] };

  await pressControl('Reintentar');

  expect(screen.getByText('Aún no tienes bandas favoritas')).toBeVisible();
});

test('pull to refresh shows a change from another phone and keeps a pending one', async () => {
  const { backend } = await renderForm({}, { updateProfile: neverRespond });
  await typeText('Nombre', 'Pendiente');
  await pressControl('Guardar');
  backend.responses.getProfile = buildTestProfile({ bio: 'Desde otro teléfono' });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await settleApp();

  expect(screen.getByText('Desde otro teléfono')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Pendiente' })).toBeVisible();
});

test('an offline change shows after a restart, and the banner counts it', async () => {
  const app = await renderForm();
  await app.setOnline(false);
  await typeText('Sobre ti', 'En un sótano');
  await pressControl('Guardar');

  await app.restart();

  expect(screen.getByText('En un sótano')).toBeVisible();
  expect(screen.getByText(/1 cambio pendiente de enviar/)).toBeVisible();
});

test('saving queues only the changed fields, and an emptied city as null', async () => {
  const { backend } = await renderForm({ displayName: '', bio: 'Doom', city: 'Vigo' });

  await typeText('Sobre ti', ' Doom ');
  await typeText('Ciudad', ' ');
  await pressControl('Punk', 'checkbox');
  await pressControl('Guardar');

  expect(backend.getInputs('updateProfile')).toEqual([{ genres: ['punk'], city: null }]);
});

test('saving without a change closes the form and queues nothing', async () => {
  const { backend } = await renderForm();

  await pressControl('Guardar');

  expect(screen.getByRole('heading', { name: 'riff_norte' })).toBeVisible();
  expect(backend.getInputs('updateProfile')).toEqual([]);
});

test.each([
  ['Nombre', 'Escribe al menos 2 caracteres', 'x'],
  ['Nombre', 'Usa 30 caracteres como máximo', 'x'.repeat(31)],
  ['Nombre', 'Completa este campo', ''],
  ['Sobre ti', 'Usa 160 caracteres como máximo', '🤘'.repeat(161)],
  ['Ciudad', 'Incluye alguna letra o número', '!!!'],
])('the field %s shows "%s" and keeps its text', async (label, expectedMessage, text) => {
  const { backend } = await renderForm();

  await typeText(label, text);
  await pressControl('Guardar');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  expect(backend.getInputs('updateProfile')).toEqual([]);
});

test('a chosen photo is uploaded and saved as the avatar', async () => {
  const { backend } = await renderForm();

  await pressControl('Elegir foto');
  await pressControl('Guardar');

  expect(backend.getInputs('uploadImage')).toEqual([
    { imageBase64: 'anBlZw==', purpose: 'avatar' },
  ]);
  expect(backend.getInputs('updateProfile')).toEqual([{ avatarUrl: 'getImage?id=photo' }]);
});

test('"Quitar foto" saves a null avatar', async () => {
  const { backend } = await renderForm({ avatarUrl: 'getImage?id=old' });

  await pressControl('Quitar foto');
  await pressControl('Guardar');

  expect(backend.getInputs('updateProfile')).toEqual([{ avatarUrl: null }]);
});

test('cancelling the picker keeps the avatar', async () => {
  const { backend } = await renderForm(
    { avatarUrl: 'getImage?id=old' },
    { pickImage: async () => null },
  );

  await pressControl('Cambiar foto');

  expect(screen.getByRole('button', { name: 'Quitar foto' })).toBeEnabled();
  expect(backend.getInputs('uploadImage')).toEqual([]);
});

test('an unreadable photo gets an error on its field', async () => {
  await renderForm({}, { pickImage: () => Promise.reject(new Error('Decoding failed')) });

  await pressControl('Elegir foto');

  expect(screen.getByText(/^No se pudo leer esa imagen/)).toBeOnTheScreen();
});

test('offline, choosing a photo says that it needs a connection', async () => {
  const app = await renderForm();
  await app.setOnline(false);

  await pressControl('Elegir foto');

  expect(screen.getByText('Necesitas conexión para hacer esto.')).toBeOnTheScreen();
});

test('the form stays open while the photo uploads', async () => {
  await renderForm({}, { uploadImage: neverRespond });

  await pressControl('Elegir foto');
  await pressControl('Guardar');

  expect(screen.getByRole('button', { name: 'Guardar' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Elegir foto' })).toBeBusy();
});
