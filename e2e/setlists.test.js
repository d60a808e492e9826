const assert = require('node:assert/strict');
const { test } = require('node:test');
const { getOutputPath } = require('../dev/stack/paths');
const { acceptConsent, chooseSetlistBand, fillField, storeSetlist } = require('./support/aiSteps');
const { createMember } = require('./support/backend');
const { openApp } = require('./support/openApp');
const { chainSteps, pressControl } = require('./support/sceneSteps');
const { signInByEmail } = require('./support/signInSteps');
const { waitUntil } = require('./support/waitUntil');

// react-native-web reports a press only after the pointer has been down for 50 ms.
const PRESS_DURATION_MS = 200;

const generateSetlist = chainSteps(
  chooseSetlistBand,
  fillField('Número de canciones', '12'),
  pressControl('Generar setlist'),
  acceptConsent,
);

const renameThirdSong = chainSteps(
  pressControl('3. Ciudad de humo'),
  fillField('Nombre de la canción', 'Ciudad en llamas'),
  pressControl(/^Listo$/),
);

const openSetlist = pressControl(/^Noche perfecta, Yunque Negro/);

const getSongLabels = async ({ page }) => {
  const rows = page.getByRole('button', { name: /^\d+\. / });
  await rows.first().waitFor();
  return rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
};

const waitForStoredSetlist = (account, isExpected) =>
  waitUntil(async () => (await account.listAll('listSetlists')).find(isExpected));

const openStoredSetlist = async (testContext, fields) => {
  const account = await createMember();
  await storeSetlist(account, fields);
  const app = await openApp(testContext, { account, path: '/setlists' });
  await openSetlist(app);
  return { account, app };
};

const grabSong = async ({ page }, position) => {
  const handle = page.getByRole('button', { name: `Mover canción ${position},` });
  await handle.hover();
  await page.mouse.down();
  await page.waitForTimeout(PRESS_DURATION_MS);
  const { x, y, width, height } = await handle.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

test('acceptance check 9: a 12-song setlist keeps its edit after a restart, and can be deleted', async (testContext) => {
  const account = await createMember();
  const app = await openApp(testContext, { account, path: '/fun' });
  await chainSteps(pressControl(/setlist/i), generateSetlist, renameThirdSong)(app);
  await pressControl('Guardar setlist')(app);
  await waitForStoredSetlist(account, ({ songs }) => songs[2] === 'Ciudad en llamas');

  await app.restart('/profile');
  await openSetlist(app);

  const songLabels = await getSongLabels(app);
  assert.equal(songLabels.length, 12);
  assert.equal(songLabels[2], '3. Ciudad en llamas');

  await chainSteps(pressControl('Eliminar setlist'), pressControl(/^Eliminar$/))(app);

  await app.page.getByText('Aún no tienes setlists').waitFor();
  await waitUntil(async () => (await account.listAll('listSetlists')).length === 0);
  await app.restart('/profile');
  await app.page.getByText('Aún no tienes setlists').waitFor();
});

test("a guest's edited draft is saved after sign-in", async (testContext) => {
  const app = await openApp(testContext, { path: '/setlists/new' });
  await chainSteps(generateSetlist, renameThirdSong, pressControl('Guardar setlist'))(app);

  await signInByEmail(app);

  await app.page.getByRole('button', { name: 'Guardado en tu perfil' }).waitFor();
  await app.waitForIdle();
  await app.restart('/setlists');
  await openSetlist(app);
  assert.equal((await getSongLabels(app))[2], '3. Ciudad en llamas');
});

test('dragging a song two rows down reorders the setlist', async (testContext) => {
  const { account, app } = await openStoredSetlist(testContext);

  const { x, y } = await grabSong(app, 1);
  await app.page.mouse.move(x, y + 125, { steps: 20 });
  await app.page.mouse.up();
  await pressControl('Guardar setlist')(app);

  const { songs } = await waitForStoredSetlist(
    account,
    (setlist) => setlist.songs[0] === 'Sin tregua',
  );
  assert.deepEqual(songs.slice(0, 4), [
    'Sin tregua',
    'Ciudad de humo',
    'Hierro y ceniza',
    'La fragua',
  ]);
});

test('a song dragged to the bottom edge scrolls to the end of 25 songs', async (testContext) => {
  const { app } = await openStoredSetlist(testContext, { songCount: 25 });

  const { x } = await grabSong(app, 1);
  await app.page.mouse.move(x, 830, { steps: 30 });
  await waitUntil(async () => (await app.page.getByText('Añadir canción').boundingBox()).y < 700);
  await app.page.mouse.up();

  await app.page.getByRole('button', { name: '25. Hierro y ceniza' }).waitFor();
});

test('an offline edit survives a restart and reaches the server on reconnect', async (testContext) => {
  const { account, app } = await openStoredSetlist(testContext);
  await app.goOffline();
  await chainSteps(renameThirdSong, pressControl('Guardar setlist'))(app);
  await app.page.getByText('Setlist guardado').waitFor();

  await app.restart('/setlists');
  await openSetlist(app);
  assert.equal((await getSongLabels(app))[2], '3. Ciudad en llamas');
  await app.goOnline();

  await waitForStoredSetlist(account, ({ songs }) => songs[2] === 'Ciudad en llamas');
});

for (const [songCount, expectedLastLine] of [
  [5, '5. Nadie duerme'],
  [25, '25. El último tranvía'],
]) {
  test(`sharing ${songCount} songs sends a card and the numbered list`, async (testContext) => {
    const { app } = await openStoredSetlist(testContext, { songCount });

    const [download] = await Promise.all([
      app.page.waitForEvent('download'),
      pressControl('Compartir setlist')(app),
    ]);

    await download.saveAs(getOutputPath('cards', `setlist-${songCount}.png`));
    const [share] = await app.page.evaluate(
      () => globalThis.estruendoServices.adapters.sharing.shares,
    );
    assert.match(share.imageDataUrl, /^data:image\/png;base64,/);
    assert.equal(share.message.split('\n').at(-1), expectedLastLine);
  });
}
