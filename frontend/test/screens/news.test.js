import { DAY_MS } from '@estruendo/common/durations';
import { screen } from '@testing-library/react-native';
import { neverRespond, refuseWith } from '../support/fakeBackend';
import { pressControl, renderApp, restartOffline } from '../support/renderApp';
import { TEST_ACCOUNT_ID, buildPage, buildTestNewsItem } from '../support/testRecords';

const newsItem = buildTestNewsItem();
const listNews = buildPage([newsItem]);

const renderArticle = (fields) =>
  renderApp({ path: 'news/cronica', responses: { getNewsItem: buildTestNewsItem(fields) } });

test('News shows its empty state for an empty feed', async () => {
  await renderApp();

  expect(screen.getByText('Todavía no hay noticias')).toBeVisible();
});

test('News loads after a retry of a failed request', async () => {
  const { backend } = await renderApp({ responses: { listNews: refuseWith(500, 'internal') } });
  backend.responses.listNews = listNews;

  await pressControl('Reintentar');

  expect(screen.getByText(newsItem.title)).toBeVisible();
});

test('News fetches three pages for offline reading, and no more', async () => {
  const buildNextPage = ({ cursor = '0' }) =>
    buildPage([buildTestNewsItem({ id: cursor })], `${Number(cursor) + 1}`);

  const { backend } = await renderApp({ responses: { listNews: buildNextPage } });
  await pressControl('Noticias', 'tab');

  expect(backend.getInputs('listNews')).toEqual([{}, { cursor: '1' }, { cursor: '2' }]);
});

test('News shows the cached items at a cold start while the server never answers', async () => {
  const app = await renderApp({ accountId: TEST_ACCOUNT_ID, responses: { listNews } });
  Object.assign(app.backend.responses, { listNews: neverRespond, getProfile: neverRespond });

  await app.restart();

  expect(screen.getByText(newsItem.title)).toBeVisible();
});

test('News keeps its items after a refresh gets 500 and the app restarts offline 3 days later', async () => {
  const app = await renderApp({ responses: { listNews } });
  app.backend.responses.listNews = refuseWith(500, 'internal');
  const restartedApp = await app.restart();

  await restartOffline(restartedApp, { elapsedMs: 3 * DAY_MS });

  expect(screen.getByText(newsItem.title)).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(/Sin conexión/);
});

test('a listed article opens without waiting for a request', async () => {
  await renderApp({ responses: { listNews, getNewsItem: neverRespond } });

  await pressControl(/^Crónica de la gira/);

  expect(screen.getByText('La sala estaba llena.')).toBeVisible();
});

test('an article that no longer exists shows the deleted state', async () => {
  await renderApp({
    path: 'news/missing',
    responses: { getNewsItem: refuseWith(404, 'notFound') },
  });

  expect(screen.getByText('Ya no está aquí')).toBeVisible();
});

test('"Leer en el blog" opens the link in the in-app browser', async () => {
  const { adapters } = await renderArticle();

  await pressControl('Leer en el blog');

  expect(adapters.browser.openPage).toHaveBeenCalledWith('https://blog.example.com/cronica');
});

test('sharing an article sends its title and link', async () => {
  const { adapters } = await renderArticle();

  await pressControl('Compartir noticia');

  expect(adapters.sharing.shareText).toHaveBeenCalledWith(
    'Crónica de la gira\nhttps://blog.example.com/cronica',
  );
});

test('a link in the body opens the in-app browser', async () => {
  const { adapters } = await renderArticle({
    bodyHtml: '<p>Su <a href="https://example.com/?a=1&amp;b=2">disco</a></p>',
  });

  await pressControl('disco', 'link');

  expect(adapters.browser.openPage).toHaveBeenCalledWith('https://example.com/?a=1&b=2');
});

test('an embedded video opens the player', async () => {
  await renderArticle({
    bodyHtml:
      '<p><a href="https://www.youtube.com/watch?v=bbbbbbbbbbb" data-video-id="bbbbbbbbbbb">En directo</a></p>',
  });

  await pressControl(/^En directo/);

  expect(screen.getByTestId('videoPlayer').props.videoId).toBe('bbbbbbbbbbb');
});

test('a list item shows both its text and its nested list', async () => {
  await renderArticle({ bodyHtml: '<ol><li>Cara <em>A</em><ul><li>Óxido</li></ul></li></ol>' });

  expect(screen.getByText('Cara A')).toBeVisible();
  expect(screen.getByText('Óxido')).toBeVisible();
});

test('the overline skips a category that is a year', async () => {
  const items = [buildTestNewsItem({ categories: ['2019', 'Reseña'] })];

  await renderApp({ responses: { listNews: buildPage(items) } });

  expect(screen.getByText('Reseña · Hace 2 h')).toBeVisible();
});
