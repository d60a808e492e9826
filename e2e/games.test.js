const assert = require('node:assert/strict');
const { before, test } = require('node:test');
const sharp = require('sharp');
const { createEditor, createMember, guest } = require('./support/backend');
const {
  commitQuestionChanges,
  createTestQuestions,
} = require('../backend/test/games/gameTestRecords');
const { LONG_QUESTIONS, LONG_QUOTE } = require('./support/gameRecords');
const { captureShare, completePersonalityTest, playTriviaRound } = require('./support/gameSteps');
const { openApp } = require('./support/openApp');
const { waitUntil } = require('./support/waitUntil');

const TILE_NAMES = [
  'Trivia rock',
  'Asistente IA',
  'Recomendador',
  'Batalla de bandas',
  'Frase del día',
  '¿Qué banda eres?',
  'Crea tu setlist',
  '¿Cuál es tu estilo?',
];

const getDailyQuestions = async () =>
  (await guest.call('getTriviaQuestions', { mode: 'daily' })).questions;

const isTextClipped = (element) => {
  const { left, right } = element.getBoundingClientRect();
  const viewportWidth = element.ownerDocument.documentElement.clientWidth;
  return left < 0 || right > viewportWidth || element.scrollWidth > element.clientWidth;
};

// The catalogue has exactly 10 active questions.
before(async () => {
  const seedQuestions = await (await createEditor()).listAll('listTriviaQuestions');
  await commitQuestionChanges(seedQuestions.map((question) => ({ before: question, after: null })));
  await createTestQuestions(10, { options: ['Bajo', 'Batería', 'Guitarra', 'Voz'] });
});

test('each of the eight tiles opens its own screen', async (testContext) => {
  const app = await openApp(testContext, { path: '/fun' });
  const urls = new Set();

  for (const name of TILE_NAMES) {
    await app.page.getByRole('button', { name }).click();
    await app.page.waitForURL((url) => url.pathname !== '/fun');
    urls.add(app.page.url());
    await app.page.getByRole('button', { name: /^(Volver|Cerrar)$/ }).click();
    await app.page.waitForURL('**/fun');
  }

  assert.equal(urls.size, 8);
  assert.deepEqual(app.consoleErrors, []);
});

test('acceptance check 7: ten correct answers score 10/10 and put triviaPerfect in Profile', async (testContext) => {
  const account = await createMember();
  const app = await openApp(testContext, { account, path: '/fun' });
  const { page } = app;

  await page.getByRole('button', { name: 'Trivia de hoy' }).click();
  await playTriviaRound(app, await getDailyQuestions());

  await page.getByRole('heading', { name: '10/10' }).waitFor();
  await page.getByRole('button', { name: 'Cerrar' }).click();
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await page.getByRole('radio', { name: 'Oído absoluto. Conseguido' }).waitFor();
  const { achievements } = await account.call('getProfile');
  assert.deepEqual(
    achievements.map(({ kind }) => kind),
    ['triviaPerfect'],
  );
});

test('acceptance check 8: a second vote on the same pair and date is refused', async (testContext) => {
  const account = await createMember();
  const battle = await account.call('getBattle', { bandId: 'yunque-negro' });
  // Each start shows the pair as it was before the vote, so only the server can refuse the second.
  const prepare = (driver) => driver.replaceResponse('getBattle', battle);
  const app = await openApp(testContext, { account, path: '/bands/yunque-negro', prepare });
  const { page } = app;
  await page.getByRole('button', { name: 'Añadir a batalla' }).click();
  await page.getByRole('button', { name: 'Votar por Yunque Negro' }).click();
  await page.getByText('100 %').waitFor();
  await page.getByText('Nuevo logro: Voz y voto').waitFor();
  await app.restart();

  const refusal = page.waitForResponse((response) => response.status() === 409);
  await page.getByRole('button', { name: `Votar por ${battle.bandB.name}` }).click();

  await page.getByText('Ya has votado hoy').first().waitFor();
  assert.equal((await (await refusal).json()).error.code, 'alreadyVotedToday');
});

test('a round played offline is saved when the connection returns', async (testContext) => {
  const account = await createMember();
  const app = await openApp(testContext, { account, path: '/fun' });
  await app.page.getByLabel('Racha: 0 días').waitFor();
  await app.waitForIdle();
  await app.goOffline();
  await app.restart('/trivia/daily');
  await playTriviaRound(app, await getDailyQuestions(), [0, 1, 2]);
  await app.restart('/fun');
  await app.page.getByLabel('Mejor trivia: 7/10').waitFor();
  assert.equal((await account.call('getProfile')).bestTriviaScore, null);

  await app.goOnline();

  assert.equal(await waitUntil(async () => (await account.call('getProfile')).bestTriviaScore), 7);
});

test('a saved test result opens from Profile and can be deleted', async (testContext) => {
  const account = await createMember();
  const countResults = async () => (await account.listAll('listTestResults')).length;
  const app = await openApp(testContext, { account, path: '/tests/style' });
  const { page } = app;
  await completePersonalityTest(app);
  await page.getByRole('button', { name: 'Guardar' }).click();
  assert.equal(await waitUntil(countResults), 1);
  await app.restart('/profile');

  await page.getByRole('button', { name: /, ¿Cuál es tu estilo\?/ }).click();
  await page.getByRole('button', { name: 'Eliminar' }).click();
  await page.getByRole('button', { name: 'Eliminar resultado' }).click();

  await page.getByText('Aún no has guardado ningún test').waitFor();
  await waitUntil(async () => (await countResults()) === 0);
});

test('at 320 × 568 and the largest text, the tabs and a question of maximum length are unclipped', async (testContext) => {
  const { page } = await openApp(testContext, {
    path: '/fun',
    width: 320,
    height: 568,
    fontScale: 3.5,
    preferences: { isTriviaTimerExtended: true },
    prepare: (app) => app.replaceResponse('getTriviaQuestions', { questions: LONG_QUESTIONS }),
  });
  for (const name of ['Noticias', 'Agenda', 'Diversión', 'Vídeos', 'Perfil']) {
    const label = page.getByRole('tab', { name }).getByText(name);
    assert.equal(await label.evaluate(isTextClipped), false, name);
  }
  await page.getByRole('button', { name: 'Trivia de hoy' }).click();
  await page.getByRole('button', { name: 'Empezar' }).click();
  const [{ text, options, explanation }] = LONG_QUESTIONS;
  await page.getByRole('button', { name: options[3] }).click();

  for (const expectedText of [text, ...options, explanation]) {
    const element = page.getByText(expectedText, { exact: true });
    const [top, bottom] = await element.evaluate((node) =>
      [
        ['start', 'top'],
        ['end', 'bottom'],
      ].map(([block, edge]) => {
        node.scrollIntoView({ block, behavior: 'instant' });
        return Math.round(node.getBoundingClientRect()[edge]);
      }),
    );
    assert.ok(top >= 0 && bottom <= 568, `${expectedText}: top ${top}, bottom ${bottom}`);
    assert.equal(await element.evaluate(isTextClipped), false, expectedText);
  }
  await page.getByRole('button', { name: 'Siguiente' }).click();
  await page.getByText('Pregunta 2 de 10').waitFor();
});

test('a shared card is the same picture in any theme and at any text size', async (testContext) => {
  const shareQuote = async (deviceOptions) => {
    const prepare = (driver) => driver.replaceResponse('getQuote', LONG_QUOTE);
    const app = await openApp(testContext, { path: '/quote', prepare, ...deviceOptions });
    const { imageDataUrl } = await captureShare(app, 'Compartir');
    return Buffer.from(imageDataUrl.split(',')[1], 'base64');
  };

  const image = await shareQuote({});
  const largeTextImage = await shareQuote({ colorScheme: 'light', fontScale: 3.5 });

  assert.equal((await sharp(image).metadata()).width, 360);
  assert.ok(image.equals(largeTextImage));
});
