const assert = require('node:assert/strict');
const { test } = require('node:test');
const { setTimeout: sleep } = require('node:timers/promises');
const { createMember } = require('./support/backend');
const { fillTextFields, getButton, pressButton } = require('./support/editorActions');
const { openApp } = require('./support/openApp');
const { openConsole } = require('./support/openConsole');

const EVENT_PATH = '/editor/events/gira-hierro-y-ceniza';
const TAP_INTERVAL_MS = 150;

/** Taps `control`'s position twice, with the page's timers paused so that load cannot expire one. */
const doubleTapControl = async (control) => {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tapPosition = () => page.mouse.click(x + width / 2, y + height / 2);

  await page.clock.pauseAt(Date.now() + 10_000);
  await tapPosition();
  await sleep(TAP_INTERVAL_MS);
  await page.clock.runFor(TAP_INTERVAL_MS);
  await tapPosition();
  await page.clock.resume();
};

test('a double tap on "Seguir editando" does not press the save button behind it', async (testContext) => {
  const { page, apiRequests, waitForIdle } = await openConsole(testContext, EVENT_PATH);
  await pressButton(page, 'Editar evento');
  await fillTextFields(page, { Sala: 'Sala a medio escr' });
  await pressButton(page, 'Cerrar');

  await doubleTapControl(getButton(page, 'Seguir editando'));
  await waitForIdle();

  assert.deepEqual(
    apiRequests.filter(({ operation }) => operation === 'saveEvent'),
    [],
  );
});

test('a double tap on a row leaves its sheet open', async (testContext) => {
  const { page, waitForIdle } = await openConsole(testContext, EVENT_PATH);

  await doubleTapControl(page.getByRole('button', { name: /^Aplazar/ }));
  await waitForIdle();

  assert.ok(await page.getByText('¿Aplazar el evento?').isVisible());
});

test('a double tap on "Editar evento" leaves the form open', async (testContext) => {
  const { page, waitForIdle } = await openConsole(testContext, EVENT_PATH);

  await doubleTapControl(getButton(page, 'Editar evento'));
  await waitForIdle();

  assert.ok(await getButton(page, 'Guardar cambios').isVisible());
});

test("a double tap on a lineup's chip removes one band", async (testContext) => {
  const { page, waitForIdle } = await openConsole(testContext, EVENT_PATH);
  await pressButton(page, 'Editar evento');

  await doubleTapControl(getButton(page, 'Quitar Yunque Negro'));
  await waitForIdle();

  assert.ok(await getButton(page, 'Quitar Las Furias').isVisible());
});

test('a double tap on a heart in Profile removes one favourite', async (testContext) => {
  const account = await createMember({ displayName: 'riff_norte' });
  for (const targetId of ['gira-hierro-y-ceniza', 'cumbre-de-acero']) {
    await account.call('toggleFavourite', { targetType: 'event', targetId, isFavourite: true });
  }
  const { page, waitForIdle } = await openApp(testContext, { account, path: '/profile' });
  const favouriteButtons = page.getByRole('button', { name: /^Quitar .* de favoritos$/ });

  await doubleTapControl(favouriteButtons.first());
  await waitForIdle();

  assert.equal(await favouriteButtons.count(), 1);
});
