const assert = require('node:assert/strict');
const path = require('node:path');
const { test } = require('node:test');
const { createTestEvent } = require('../backend/test/support/testRecords');
const { ARTWORK_DIRECTORY } = require('../dev/stack/paths');
const { guest } = require('./support/backend');
const {
  NEXT_YEAR,
  chooseFile,
  fillEventForm,
  fillTextFields,
  getButton,
  getTextField,
  openEventActions,
  pressButton,
  publishEvent,
  selectOption,
} = require('./support/editorActions');
const { openConsole } = require('./support/openConsole');
const { waitUntil } = require('./support/waitUntil');

const FORM_PATH = '/editor/event/form';
const DATE = `${NEXT_YEAR}-02-10`;
const STARTS_AT = `${DATE}T20:00:00.000Z`;

const findEvents = (editor, searchText) => editor.listAll('listEditorEvents', { searchText });

const isInViewport = async (locator) => {
  const { y, height } = await locator.boundingBox();
  return y >= 0 && y + height <= locator.page().viewportSize().height;
};

test('an editor in Madrid enters 21:00 for Mexico City, and it is stored as 03:00 UTC', async (testContext) => {
  const { page, editor } = await openConsole(testContext, '/editor');
  await pressButton(page, 'Nuevo evento');

  await publishEvent(page, {
    name: 'Obsidiana nocturna',
    bandNames: ['Yunque Negro'],
    country: 'México',
    city: 'Ciudad de México',
    date: '2027-03-13',
    time: '21:00',
  });

  const [{ startsAt, timeZone, bandIds }] = await findEvents(editor, 'Obsidiana nocturna');
  assert.deepEqual(
    [startsAt, timeZone, bandIds],
    ['2027-03-14T03:00:00.000Z', 'America/Mexico_City', ['yunque-negro']],
  );
  await pressButton(page, 'Eventos');
  await openEventActions(page, 'Obsidiana nocturna');
  await pressButton(page, 'Editar evento');
  await getButton(page, 'Fecha: 13 mar 2027').waitFor();
  await getButton(page, 'Hora local: 21:00').waitFor();
});

test('the event form refuses a wall time that the clock change skips', async (testContext) => {
  const { page, editor } = await openConsole(testContext, FORM_PATH);
  await fillEventForm(page, { name: 'Rechazado', date: '2027-03-28', time: '02:30' });

  await pressButton(page, 'Publicar evento');

  await page.getByText('Esa hora no existe ese día por el cambio de hora').waitFor();
  assert.equal(await getTextField(page, 'Nombre').inputValue(), 'Rechazado');
  assert.deepEqual(await findEvents(editor, 'Rechazado'), []);
});

test('a creation that is retried after a lost response stores one event', async (testContext) => {
  const { page, editor, routeOperation } = await openConsole(testContext, FORM_PATH);
  await fillEventForm(page, { name: 'Eco perdido', date: DATE });
  const restoreOperation = routeOperation('saveEvent', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, 'Publicar evento');
  await page.getByText('Necesitas conexión para hacer esto.').waitFor();
  restoreOperation();

  await pressButton(page, 'Publicar evento');

  await page.getByText('Evento publicado').waitFor();
  assert.equal((await findEvents(editor, 'Eco perdido')).length, 1);
});

test('a stale updatedAt shows the newer version, and a merge keeps both changes', async (testContext) => {
  const event = await createTestEvent({ name: 'A cuatro manos', startsAt: STARTS_AT });
  const { page, editor } = await openConsole(testContext, `/editor/events/${event.id}`);
  await pressButton(page, 'Editar evento');
  await fillTextFields(page, { Precio: '30 €' });
  await editor.call('saveEvent', { ...event, venue: 'Nave Sur' });

  await pressButton(page, 'Guardar cambios');
  await page.getByRole('dialog').getByText('Nave Sur').waitFor();
  await pressButton(page, 'Combinar con mis cambios');
  await pressButton(page, 'Guardar cambios');

  await page.getByText('Evento guardado').waitFor();
  const { venue, price } = await guest.call('getEvent', { id: event.id });
  assert.deepEqual([venue, price], ['Nave Sur', '30 €']);
});

test('the band form stores a band with its uploaded image', async (testContext) => {
  const { page } = await openConsole(testContext, '/editor/band/form');
  await fillTextFields(page, { Nombre: 'Sal Gema', Ciudad: 'Cuenca', 'Año de formación': '1998' });
  await selectOption(page, 'País', 'España');
  await page.getByRole('checkbox', { name: 'Doom metal' }).click();
  await chooseFile(page, 'Subir imagen', path.join(ARTWORK_DIRECTORY, 'flames-lime.webp'));
  await getButton(page, 'Quitar imagen').waitFor();

  await pressButton(page, 'Publicar banda');

  await page.getByText('Banda publicada').waitFor();
  const [band] = await guest.listAll('listBands', { searchText: 'Sal Gema' });
  assert.deepEqual([band.country, band.genres, band.formedYear], ['ES', ['doomMetal'], 1998]);
  assert.match(band.imageUrl, /^getImage\?id=/);
});

test('a form scrolls to a picker whose error is off screen', async (testContext) => {
  const { page } = await openConsole(testContext, '/editor/band/form', { fontScale: 2 });
  await fillTextFields(page, { Nombre: 'Apátrida' });

  await pressButton(page, 'Publicar banda');

  await waitUntil(() => isInViewport(getButton(page, 'País: Elegir')));
});

test('a form scrolls to the error of a field that is taller than the screen', async (testContext) => {
  const { page } = await openConsole(testContext, '/editor/band/form', { fontScale: 3.5 });
  await fillTextFields(page, { Nombre: 'Inclasificable', Ciudad: 'Cuenca' });
  await selectOption(page, 'País', 'España');

  await pressButton(page, 'Publicar banda');

  await waitUntil(() => isInViewport(page.getByText('Elige al menos 1')));
});
