const assert = require('node:assert/strict');
const { test } = require('node:test');
const sampleEvents = require('../dev/data/events.json');
const { openApp } = require('./support/openApp');
const { waitUntil } = require('./support/waitUntil');

const chooseFilter = async (page, name, option) => {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('radio', { name: option }).click();
};

/** Returns `[name, city]` for each listed event, from the label of its FavouriteButton. */
const listEventCities = async (page) => {
  const labels = await page
    .getByRole('button', { name: /a favoritos$/ })
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
  return labels.map((label) => label.match(/^Añadir (.+) \(([^,]+), /).slice(1));
};

test('acceptance check 6: the filters Spain and Madrid list only the events in Madrid', async (testContext) => {
  const app = await openApp(testContext, { path: '/agenda' });
  const expectedEvents = sampleEvents
    .filter(({ city, startDayOffset }) => city === 'Madrid' && startDayOffset >= 0)
    .map(({ name }) => [name, 'Madrid']);

  await chooseFilter(app.page, 'País', 'España');
  await chooseFilter(app.page, 'Ciudad', 'Madrid');

  await app.page
    .getByRole('button', { name: `Añadir ${expectedEvents.at(-1)[0]} (Madrid` })
    .waitFor();
  assert.deepEqual((await listEventCities(app.page)).sort(), expectedEvents.sort());
});

test('a lineup leads to the band and its other dates', async (testContext) => {
  const { page } = await openApp(testContext, { path: '/agenda' });

  await page.getByRole('button', { name: /^Gira Hierro y Ceniza/ }).click();
  await page.getByRole('button', { name: /^Yunque Negro/ }).click();
  await page.getByRole('button', { name: 'Ver todos' }).click();

  await page.getByRole('button', { name: /^Yunque Negro en Lima/ }).waitFor();
});

test('sharing an event sends its text and a picture of its card', async (testContext) => {
  const { page } = await openApp(testContext, { path: '/events/gira-hierro-y-ceniza' });

  await page.getByRole('button', { name: 'Compartir evento' }).click();

  const share = await waitUntil(() =>
    page.evaluate(() => globalThis.estruendoServices.adapters.sharing.shares[0]),
  );
  assert.match(
    share.message,
    /^Gira Hierro y Ceniza\n.* 21:00\nYunque Negro, Las Furias\nSala Caldera, Madrid\nhttps:/,
  );
  assert.match(share.imageDataUrl, /^data:image\/png;base64,/);
});

test('the bands browser groups a search by country and city', async (testContext) => {
  const { page } = await openApp(testContext, { path: '/bands' });

  await page.getByRole('searchbox').fill('nandu');

  await page.getByRole('button', { name: /^Ñandú Negro/ }).waitFor();
  assert.deepEqual(await page.getByRole('heading').allTextContents(), [
    'Bandas',
    'Argentina',
    'Buenos Aires',
  ]);
});

test('search finds a band and its videos without their accents', async (testContext) => {
  const { page } = await openApp(testContext);
  await page.getByRole('button', { name: 'Buscar' }).click();

  await page.getByRole('searchbox').fill('MAGO de oz');

  await page.getByRole('button', { name: /^Mägo de Oz/ }).waitFor();
  await page.getByRole('button', { name: /^Fiesta pagana/ }).waitFor();
});

test('a video opens in the embedded player', async (testContext) => {
  const { page } = await openApp(testContext, { path: '/videos' });
  await page.route('https://www.youtube.com/**', (route) => route.fulfill({ body: '' }));
  await page.getByRole('searchbox').fill('fiesta pagana');

  await page.getByRole('button', { name: /^Fiesta pagana/ }).click();

  assert.match(await page.getByTitle('YouTube').getAttribute('src'), /\/embed\/zZPvME8H2Oo/);
});
