const assert = require('node:assert/strict');
const { once } = require('node:events');
const http = require('node:http');
const { test } = require('node:test');
const { overrideAiServer } = require('../dev/backend/fakeAiOverride');
const { LOOPBACK_HOST } = require('../dev/stack/addresses');
const { acceptConsent, sendQuestion, storeQuestion } = require('./support/aiSteps');
const { createEditor, createMember } = require('./support/backend');
const { openApp } = require('./support/openApp');
const { pressControl } = require('./support/sceneSteps');
const { waitUntil } = require('./support/waitUntil');

const openAssistant = (testContext, account, deviceOptions) =>
  openApp(testContext, {
    account,
    path: '/assistant',
    preferences: { hasAiConsent: true },
    ...deviceOptions,
  });

const getRemainingMessageCount = async (account) =>
  (await account.call('listChatMessages')).remainingMessageCount;

/** Puts a model server that drops every connection behind the backend's production client. */
const startAiOutage = async (testContext) => {
  const dropConnection = testContext.mock.fn((request) => request.socket.destroy());
  const server = http.createServer(dropConnection).listen(0, LOOPBACK_HOST);
  testContext.after(() => server.close());
  await once(server, 'listening');
  const endOutage = await overrideAiServer(`http://${LOOPBACK_HOST}:${server.address().port}`);
  testContext.after(endOutage);
  return { dropConnection, endOutage };
};

test('acceptance check 10: an unreachable AI service shows the failure and costs no quota', async (testContext) => {
  const account = await createMember();
  const { dropConnection, endOutage } = await startAiOutage(testContext);
  const app = await openAssistant(testContext, account);

  await sendQuestion('Quiero algo lento')(app);

  await app.page.getByText('No se pudo generar, inténtalo de nuevo').waitFor();
  await app.page.getByText('Te quedan 30 mensajes hoy').waitFor();
  assert.equal(dropConnection.mock.callCount(), 1);
  assert.equal(await getRemainingMessageCount(account), 30);

  await endOutage();
  await pressControl('Reintentar')(app);

  await app.page.getByText('Te quedan 29 mensajes hoy').waitFor();
  assert.equal(await getRemainingMessageCount(account), 29);
});

test('acceptance check 11: the 31st message of the day shows the daily limit', async (testContext) => {
  const account = await createMember();
  for (let number = 1; number <= 29; number += 1) {
    await storeQuestion(account, `Pregunta ${number}`);
  }
  const app = await openAssistant(testContext, account);
  await app.page.getByText('Te queda 1 mensaje hoy').waitFor();
  await sendQuestion('Pregunta 30')(app);
  await app.page.getByText('No te quedan mensajes hoy').waitFor();

  await sendQuestion('Pregunta 31')(app);

  await app.page.getByText('Límite diario alcanzado, vuelve mañana').waitFor();
  assert.equal((await account.listAll('listChatMessages')).length, 60);
});

test('the history opens at the newest answer, and scrolling up loads older pages in order', async (testContext) => {
  const account = await createMember();
  for (let number = 1; number <= 12; number += 1) {
    await storeQuestion(account, `Pregunta ${number}`);
  }
  const { page } = await openAssistant(testContext, account);
  const findText = (text) => page.getByText(text, { exact: true });
  const getTop = async (text) => (await findText(text).boundingBox()).y;
  const newestTop = await getTop('Pregunta 12');
  assert.ok(newestTop > 0 && newestTop < 844, `The newest question is at y = ${newestTop}`);

  await page.mouse.move(200, 300);
  await waitUntil(async () => {
    await page.mouse.wheel(0, -800);
    return findText('Pregunta 1').isVisible();
  });

  assert.ok((await getTop('Hoy')) < (await getTop('Pregunta 1')));
  assert.ok((await getTop('Pregunta 1')) < (await getTop('Pregunta 2')));
});

test('a question about dates is answered with an event card that opens the event', async (testContext) => {
  const app = await openApp(testContext, { account: await createMember(), path: '/assistant' });

  await sendQuestion('¿Cuándo toca Yunque Negro?')(app);
  await acceptConsent(app);
  await pressControl(/^Gira Hierro y Ceniza/)(app);

  await app.page.getByRole('heading', { name: 'Gira Hierro y Ceniza' }).waitFor();
});

test('a reported answer reaches the editors', async (testContext) => {
  const [account, editor] = await Promise.all([createMember(), createEditor()]);
  const answer = await storeQuestion(account, 'Algo épico');
  const app = await openAssistant(testContext, account);

  await pressControl('Reportar respuesta a «Algo épico»')(app);
  await pressControl('Tiene datos falsos', 'radio')(app);
  await pressControl('Enviar reporte')(app);

  await app.page.getByText('Gracias. Revisaremos la respuesta.').waitFor();
  const [report] = await editor.listAll('listAiReports');
  assert.deepEqual([report.text, report.reason], [answer.text, 'incorrect']);
});

test('at the largest text, the composer fits in the space that a keyboard leaves on 320 × 568', async (testContext) => {
  const heightAboveKeyboard = 300;
  const { page } = await openAssistant(testContext, await createMember(), {
    width: 320,
    height: heightAboveKeyboard,
    fontScale: 3.5,
  });

  await page.getByRole('textbox').fill('Más doble bombo. '.repeat(20));

  for (const control of [page.getByRole('textbox'), page.getByLabel('Enviar pregunta')]) {
    const { y, height } = await control.boundingBox();
    assert.ok(y > 100 && y + height <= heightAboveKeyboard, `y is ${y} and height is ${height}`);
  }
});

test('the recommender turns a favourite into five other linked bands', async (testContext) => {
  const account = await createMember();
  await account.call('toggleFavourite', {
    targetType: 'band',
    targetId: 'anima',
    isFavourite: true,
  });
  const app = await openApp(testContext, { account, path: '/recommender' });
  await app.page.getByRole('button', { name: 'Quitar Ánima' }).waitFor();

  await pressControl('Descubrir bandas')(app);
  await acceptConsent(app);

  await app.page.getByRole('heading', { name: 'Cinco bandas para ti' }).waitFor();
  assert.equal(await app.page.getByRole('button', { name: /^Añadir .+ a favoritos$/ }).count(), 5);
  await pressControl(/^Catedral Hundida/)(app);
  await app.page.getByRole('heading', { name: 'Catedral Hundida' }).waitFor();
});
