const assert = require('node:assert/strict');
const { test } = require('node:test');
const { DAY_MS, MINUTE_MS } = require('@estruendo/common/durations');
const { createTestBand, createTestEvent } = require('../backend/test/support/testRecords');
const { createMember } = require('./support/backend');
const { changeEventStatus, publishEvent } = require('./support/editorActions');
const { openApp } = require('./support/openApp');
const { openConsole } = require('./support/openConsole');
const { readPushMessages } = require('./support/pushGateway');
const { waitUntil } = require('./support/waitUntil');

const TOMORROW = new Date(Date.now() + DAY_MS).toISOString().slice(0, 10);

const createFan = async (targetType, { id }) => {
  const account = await createMember();
  await account.call('toggleFavourite', { targetType, targetId: id, isFavourite: true });
  return account;
};

const openAgenda = async (testContext, options) => {
  const app = await openApp(testContext, { path: '/agenda?pushPermission=granted', ...options });
  await app.waitForIdle();
  return app;
};

const waitForBanner = async ({ page }, title) => {
  const banner = page.locator('#notification-banners').getByRole('button', { name: title });
  await banner.waitFor({ timeout: MINUTE_MS });
  return banner;
};

test('acceptance check 4: a new event of a favourite band notifies within a minute and shows in Agenda', async (testContext) => {
  const band = await createTestBand({ name: 'Granito Azul' });
  const member = await openApp(testContext, {
    account: await createMember(),
    path: `/bands/${band.id}`,
  });
  await member.page.getByText('Seguir', { exact: true }).click();
  await member.page.getByRole('button', { name: 'Volver' }).click();
  await member.page.getByRole('tab', { name: 'Agenda' }).click();
  await member.waitForIdle();
  const editor = await openConsole(testContext, '/editor/event/form');

  await publishEvent(editor.page, {
    name: 'Noche de Granito',
    bandNames: [band.name],
    date: TOMORROW,
    time: '21:00',
  });

  const banner = await waitForBanner(member, 'Nuevo concierto: Noche de Granito');
  assert.match(await banner.innerText(), /Con Granito Azul\n.* · 21:00 · Sala Caldera, Madrid/);
  await banner.click();
  await member.page.getByRole('heading', { name: 'Noche de Granito' }).waitFor();
  await member.page.getByRole('button', { name: 'Volver' }).click();
  await member.page.getByRole('button', { name: /^Noche de Granito, / }).waitFor();
  assert.equal((await readPushMessages(member)).presented.length, 1);
});

test('acceptance check 5: a cancelled event is labelled in Agenda and notifies the member', async (testContext) => {
  const band = await createTestBand({ name: 'Basalto Rojo' });
  const event = await createTestEvent({
    name: 'Noche de Basalto',
    bands: [band],
    startsAt: `${TOMORROW}T12:00:00Z`,
  });
  const member = await openAgenda(testContext, { account: await createFan('band', band) });
  const row = member.page.getByRole('button', { name: /^Noche de Basalto, / });
  assert.doesNotMatch(await row.textContent(), /Cancelado/);
  const editor = await openConsole(testContext, `/editor/events/${event.id}`);

  await changeEventStatus(editor.page, 'cancel');

  const banner = await waitForBanner(member, 'Cancelado: Noche de Basalto');
  await row.getByText('Cancelado', { exact: true }).waitFor();
  await banner.waitFor({ state: 'detached' });
  await member.page.getByRole('tab', { name: 'Noticias' }).click();
  await member.page.getByRole('button', { name: 'Abrir notificaciones, 1 sin leer' }).click();
  await member.page
    .getByRole('button', { name: /^Noche de Basalto, Cancelado, .*sin leer$/ })
    .waitFor();
});

test("reminders keep their local hours on the day of a clock change, in each phone's zone", async (testContext) => {
  // Madrid's clocks go forward on 29 March 2099; Mexico City's do not.
  const event = await createTestEvent({ startsAt: '2099-03-30T19:00:00Z' });
  const account = await createFan('event', event);

  for (const [timeZone, expectedInstant] of [
    ['Europe/Madrid', '2099-03-29T10:00:00+02:00'],
    ['America/Mexico_City', '2099-03-29T10:00:00-06:00'],
  ]) {
    const app = await openAgenda(testContext, { account, timeZone });
    await waitUntil(async () => (await readPushMessages(app)).scheduled.length === 2);

    const { scheduled } = await readPushMessages(app);
    assert.deepEqual(
      scheduled.map(({ trigger }) => trigger),
      [
        { type: 'daily', hour: 18, minute: 0 },
        { type: 'date', date: new Date(expectedInstant) },
      ],
    );
  }
});
