const assert = require('node:assert/strict');
const fs = require('node:fs/promises');
const { test } = require('node:test');
const { createSolidImage } = require('../backend/test/accounts/support');
const { findUser } = require('../backend/models/userModel');
const { createMember } = require('./support/backend');
const { openApp } = require('./support/openApp');
const { signInByEmail } = require('./support/signInSteps');
const { waitUntil } = require('./support/waitUntil');

const ADD_LABEL = /^Añadir Gira Hierro y Ceniza \(Madrid, .+\) a favoritos$/;
const REMOVE_LABEL = /^Quitar Gira Hierro y Ceniza \(Madrid, .+\) de favoritos$/;

const getButton = ({ page }, name) => page.getByRole('button', { name, exact: true });

const waitForStorageWithout = ({ page }, { id, email }) =>
  page.waitForFunction(
    (texts) => texts.every((text) => !JSON.stringify(localStorage).includes(text)),
    [id, email],
  );

test('acceptance check 2: a guest favourites an event through sign-in, and Profile lists it', async (testContext) => {
  const app = await openApp(testContext, { path: '/agenda' });

  await getButton(app, ADD_LABEL).click();
  await app.page.getByText('Entra para guardar «Gira Hierro y Ceniza» en tus favoritos.').waitFor();
  await signInByEmail(app);

  await app.page.getByRole('tab', { name: 'Agenda', selected: true }).waitFor();
  await getButton(app, REMOVE_LABEL).waitFor();
  await app.page.getByRole('tab', { name: 'Perfil' }).click();
  await getButton(app, 'Ver todos los eventos favoritos').waitFor();
  await getButton(app, REMOVE_LABEL).waitFor();
});

test('acceptance check 3: Profile shows both empty texts to a member without favourites', async (testContext) => {
  const app = await openApp(testContext, { path: '/profile' });

  await getButton(app, 'Iniciar sesión').click();
  await signInByEmail(app);

  await app.page.getByText('Aún no tienes bandas favoritas').waitFor();
  await app.page.getByText('Aún no tienes eventos favoritos').waitFor();
  await getButton(app, 'Abrir ajustes').click();
  await getButton(app, 'Idioma, Español').click();
  await app.page.getByRole('radio', { name: 'English' }).click();
  await getButton(app, 'Go back').click();
  await app.page.getByText('No favourite bands yet').waitFor();
  await app.page.getByText('No favourite events yet').waitFor();
});

test('an offline favourite survives a restart and reaches the server on reconnection', async (testContext) => {
  const account = await createMember();
  const preferences = { hasSeenPushPrompt: true };
  const app = await openApp(testContext, { account, preferences, path: '/agenda' });
  await getButton(app, ADD_LABEL).waitFor();
  await app.goOffline();

  await getButton(app, ADD_LABEL).click();
  await app.restart();
  await getButton(app, REMOVE_LABEL).waitFor();
  await app.page.getByText('1 cambio pendiente de enviar').waitFor();
  await app.goOnline();

  const event = await waitUntil(async () => (await account.call('listFavourites')).events[0]);
  assert.equal(event.id, 'gira-hierro-y-ceniza');
});

test('Google signs in to the existing account of the same address', async (testContext) => {
  const app = await openApp(testContext, { path: '/profile' });
  await app.page.evaluate(() => {
    globalThis.estruendoServices.adapters.googleSignIn.email = 'fan@estruendo.test';
  });

  await getButton(app, 'Iniciar sesión').click();
  await getButton(app, 'Continuar con Google').click();

  await app.page.getByRole('heading', { name: 'Lucía' }).waitFor();
});

test('Edit profile stores the avatar and every field', async (testContext) => {
  const account = await createMember();
  const app = await openApp(testContext, { account, path: '/profile' });
  const { page } = app;
  const buffer = await createSolidImage(2000, 1500).png().toBuffer();

  await getButton(app, 'Editar perfil').click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(app, 'Elegir foto').click(),
  ]);
  await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await getButton(app, 'Quitar foto').waitFor();
  await page.getByRole('textbox', { name: 'Nombre' }).fill('Ñu Eléctrico');
  await page.getByRole('textbox', { name: 'Sobre ti' }).fill('Primera fila.');
  await getButton(app, 'País: Elegir').click();
  await page.getByRole('radio', { name: 'España' }).click();
  await page.getByRole('textbox', { name: 'Ciudad' }).fill('bil');
  await getButton(app, 'Bilbao').click();
  await page.getByRole('checkbox', { name: 'Doom metal' }).click();
  await getButton(app, 'Guardar').click();

  await page.getByRole('heading', { name: 'Ñu Eléctrico' }).waitFor();
  await waitUntil(async () => (await findUser(account.user.id)).avatarUrl);
  const { displayName, bio, country, city, genres, avatarUrl } = await findUser(account.user.id);
  assert.deepEqual(
    [displayName, bio, country, city, genres],
    ['Ñu Eléctrico', 'Primera fila.', 'ES', 'Bilbao', ['doomMetal']],
  );
  await page.locator(`img[src$="${avatarUrl}"]`).first().waitFor();
});

test('"Descargar mis datos" shares a JSON file with the profile', async (testContext) => {
  const account = await createMember();
  const app = await openApp(testContext, { account, path: '/settings' });

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    getButton(app, 'Descargar mis datos').click(),
  ]);

  const { profile } = JSON.parse(await fs.readFile(await download.path(), 'utf8'));
  assert.equal(profile.email, account.user.email);
});

test('signing out leaves nothing of the account, also after a restart', async (testContext) => {
  const account = await createMember({ displayName: 'Saliente' });
  const app = await openApp(testContext, { account, path: '/profile' });
  await app.page.getByText('Aún no tienes bandas favoritas').waitFor();

  await getButton(app, 'Abrir ajustes').click();
  await getButton(app, 'Cerrar sesión').click();

  await waitForStorageWithout(app, account.user);
  await app.restart('/profile');
  await getButton(app, 'Iniciar sesión').waitFor();
});

test('deleting the account removes the User and signs out at once', async (testContext) => {
  const account = await createMember();
  const app = await openApp(testContext, { account, path: '/profile' });

  await getButton(app, 'Abrir ajustes').click();
  await getButton(app, 'Eliminar mi cuenta').click();
  await app.page.getByRole('textbox', { name: 'Escribe ELIMINAR' }).fill('eliminar');
  await getButton(app, 'Eliminar para siempre').click();

  await app.page.getByRole('heading', { name: 'Tu sitio en primera fila' }).waitFor();
  await waitForStorageWithout(app, account.user);
  assert.equal(await findUser(account.user.id), null);
  assert.equal((await account.request('getProfile')).status, 401);
});
