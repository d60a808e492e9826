const assert = require('node:assert/strict');
const { test } = require('node:test');
const { createTestBand, createTestEvent } = require('../backend/test/support/testRecords');
const { guest } = require('./support/backend');
const {
  NEXT_YEAR,
  changeEventStatus,
  fillEventForm,
  fillTextFields,
  getButton,
  getTextField,
  openEventActions,
  pickDateTime,
  pressButton,
  publishEvent,
  selectOption,
} = require('./support/editorActions');
const { openConsole } = require('./support/openConsole');

const FORM_PATH = '/editor/event/form';
const DATE = `${NEXT_YEAR}-02-10`;
const STARTS_AT = `${DATE}T20:00:00.000Z`;

const findEvents = (editor, searchText) => editor.listAll('listEditorEvents', { searchText });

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

test('a country with several time zones offers them by name', async (testContext) => {
  const { page, editor } = await openConsole(testContext, FORM_PATH);
  await fillEventForm(page, { name: 'Magma isleño', city: 'Telde', date: DATE });

  await selectOption(page, 'Zona horaria', 'Canarias');
  await pressButton(page, 'Publicar evento');

  await page.getByText('Evento publicado').waitFor();
  const [event] = await findEvents(editor, 'Magma isleño');
  assert.equal(event.startsAt, `${DATE}T21:00:00.000Z`);
});

for (const { title, fields, enterInvalidInput, expectedMessage } of [
  {
    title: 'a wall time that the clock change skips',
    fields: { date: '2027-03-28', time: '02:30' },
    expectedMessage: 'Esa hora no existe ese día por el cambio de hora',
  },
  {
    title: 'endsAt before startsAt',
    enterInvalidInput: async ({ page }) => {
      await pressButton(page, 'Añadir hora de fin');
      await pickDateTime(page, 'Fecha de fin', `${NEXT_YEAR}-02-09`);
    },
    expectedMessage: 'El fin debe ser posterior al inicio',
  },
  {
    title: 'a javascript: ticket link',
    enterInvalidInput: ({ page }) =>
      fillTextFields(page, { 'Enlace de entradas': 'javascript:alert(1)' }),
    expectedMessage: 'Escribe una dirección web, empezando por https://',
  },
]) {
  test(`the event form refuses ${title} and keeps its input`, async (testContext) => {
    const app = await openConsole(testContext, FORM_PATH);
    await fillEventForm(app.page, { name: 'Rechazado', date: DATE, ...fields });
    await enterInvalidInput?.(app);

    await pressButton(app.page, 'Publicar evento');

    await app.page.getByText(expectedMessage).waitFor();
    assert.equal(await getTextField(app.page, 'Nombre').inputValue(), 'Rechazado');
    assert.deepEqual(await findEvents(app.editor, 'Rechazado'), []);
  });
}

test('the event form reports a band that was deleted after it was picked', async (testContext) => {
  const band = await createTestBand({ name: 'Humo Fugaz' });
  const { page, editor } = await openConsole(testContext, FORM_PATH);
  await fillEventForm(page, { name: 'Sin cartel', bandNames: ['Humo Fugaz'], date: DATE });
  await editor.call('deleteBand', { id: band.id });

  await pressButton(page, 'Publicar evento');

  await page.getByText('Has elegido una banda que ya no está en el catálogo').waitFor();
  await getButton(page, 'Quitar Humo Fugaz').waitFor();
  assert.deepEqual(await findEvents(editor, 'Sin cartel'), []);
});

test('a band created from the lineup picker joins the lineup', async (testContext) => {
  const { page, editor } = await openConsole(testContext, FORM_PATH);
  await fillEventForm(page, { name: 'Debut absoluto', date: DATE });
  await pressButton(page, 'Añadir banda');
  await page.getByRole('searchbox').fill('Cal Viva');

  await pressButton(page, 'Crear «Cal Viva»');
  await selectOption(page, 'País', 'Chile');
  await fillTextFields(page, { Ciudad: 'Temuco' });
  await page.getByRole('checkbox', { name: 'Thrash metal' }).click();
  await pressButton(page, 'Publicar banda');
  await getButton(page, 'Quitar Cal Viva').waitFor();
  await pressButton(page, 'Publicar evento');

  await page.getByText('Evento publicado').waitFor();
  const [event] = await findEvents(editor, 'Debut absoluto');
  assert.equal(event.bands[0].name, 'Cal Viva');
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

for (const [action, status, expectedStatus] of [
  ['postpone', 'scheduled', 'postponed'],
  ['cancel', 'scheduled', 'cancelled'],
  ['restore', 'cancelled', 'scheduled'],
]) {
  test(`the ${action} action makes a ${status} event ${expectedStatus}`, async (testContext) => {
    const { id } = await createTestEvent({ status, startsAt: STARTS_AT });
    const { page } = await openConsole(testContext, `/editor/events/${id}`);

    await changeEventStatus(page, action);

    assert.equal((await guest.call('getEvent', { id })).status, expectedStatus);
  });
}

test('rescheduling a postponed festival schedules it and keeps its length', async (testContext) => {
  const { id } = await createTestEvent({
    kind: 'festival',
    status: 'postponed',
    startsAt: '2026-02-06T17:00:00Z',
    endsAt: '2026-02-08T22:00:00Z',
  });
  const { page } = await openConsole(testContext, `/editor/events/${id}`);

  await pressButton(page, /^Poner nueva fecha/);
  await pickDateTime(page, 'Fecha', DATE);
  await pressButton(page, 'Guardar cambios');

  await page.getByText('Nueva fecha publicada').waitFor();
  const { status, startsAt, endsAt } = await guest.call('getEvent', { id });
  assert.deepEqual(
    [status, startsAt, endsAt],
    ['scheduled', `${DATE}T17:00:00.000Z`, `${NEXT_YEAR}-02-12T22:00:00.000Z`],
  );
});

test('duplicating an event creates the next date and leaves the first', async (testContext) => {
  const { id } = await createTestEvent({ name: 'Ruta del óxido', startsAt: STARTS_AT });
  const { page, editor } = await openConsole(testContext, `/editor/events/${id}`);

  await pressButton(page, /^Duplicar/);
  await fillTextFields(page, { Ciudad: 'bilb' });
  await pressButton(page, 'Bilbao');
  await pickDateTime(page, 'Fecha', `${NEXT_YEAR}-02-11`);
  await pressButton(page, 'Publicar evento');

  await page.getByText('Evento publicado').waitFor();
  assert.deepEqual(
    (await findEvents(editor, 'Ruta del óxido')).map(({ city, startsAt }) => [city, startsAt]),
    [
      ['Bilbao', `${NEXT_YEAR}-02-11T20:00:00.000Z`],
      ['Madrid', STARTS_AT],
    ],
  );
});

test('deleting an upcoming event offers to cancel it instead', async (testContext) => {
  const { id } = await createTestEvent({ name: 'Última hora', startsAt: STARTS_AT });
  const { page } = await openConsole(testContext, '/editor/event');
  await page.getByRole('searchbox').fill('Última hora');

  await pressButton(page, /^Eliminar Última hora/);
  await pressButton(page, 'Cancelar el evento');

  await getButton(page, /^Última hora, .*Cancelado/).waitFor();
  assert.equal((await guest.call('getEvent', { id })).status, 'cancelled');
});

test('deleting an event from its actions returns to a list without it', async (testContext) => {
  const { id } = await createTestEvent({ name: 'Errata total', startsAt: STARTS_AT });
  const { page } = await openConsole(testContext, '/editor/event');
  await openEventActions(page, 'Errata total');

  await pressButton(page, /^Eliminar,/);
  await pressButton(page, 'Eliminar de todos modos');

  await page.getByRole('heading', { name: 'Aquí no suena nada' }).waitFor();
  assert.equal((await guest.request('getEvent', { id })).status, 404);
});
