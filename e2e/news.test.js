const assert = require('node:assert/strict');
const { test } = require('node:test');
const sortBy = require('lodash/sortBy');
const sampleArticles = require('../dev/data/articles.json');
const { openApp } = require('./support/openApp');

const TITLES_NEWEST_FIRST = sortBy(sampleArticles, 'hoursAgo').map((article) => article.title);

const getCard = (page, title) => page.getByRole('button', { name: title });

const assertNewestCardsInOrder = async (page) => {
  const positions = [];
  for (const title of TITLES_NEWEST_FIRST.slice(0, 4)) {
    positions.push((await getCard(page, title).boundingBox()).y);
  }
  assert.deepEqual(positions, sortBy(positions));
};

test('acceptance check 1: news appears newest first, and still does offline with the banner', async (testContext) => {
  const app = await openApp(testContext);
  await assertNewestCardsInOrder(app.page);

  await app.goOffline();
  await app.restart();

  await app.page.getByRole('alert').filter({ hasText: 'Sin conexión' }).waitFor();
  await assertNewestCardsInOrder(app.page);
});

test('an article that was never opened is readable offline', async (testContext) => {
  const app = await openApp(testContext);
  const card = getCard(app.page, 'Ánima: «Tocar lento es mucho más difícil»');
  await card.waitFor();
  await app.goOffline();
  await app.restart();

  await card.click();

  await app.page.getByText('El local huele a válvulas calientes').waitFor();
});

test('the offline banner leaves when the connection returns', async (testContext) => {
  const app = await openApp(testContext);
  const banner = app.page.getByRole('alert').filter({ hasText: 'Sin conexión' });
  await getCard(app.page, TITLES_NEWEST_FIRST[0]).waitFor();
  await app.goOffline();
  await banner.waitFor();

  await app.goOnline();

  await banner.waitFor({ state: 'hidden' });
});

test('scrolling reaches the oldest article, beyond the first page', async (testContext) => {
  const { page } = await openApp(testContext);

  for (const title of TITLES_NEWEST_FIRST) {
    await getCard(page, title).scrollIntoViewIfNeeded();
  }

  assert.ok(await getCard(page, TITLES_NEWEST_FIRST.at(-1)).isVisible());
});
