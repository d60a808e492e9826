import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp, typeText } from '../support/renderApp';
import { buildPage, buildTestVideo } from '../support/testRecords';

const listVideos = ({ searchText }) => buildPage(searchText ? [] : [buildTestVideo()]);

const renderVideos = () => renderApp({ path: 'videos', responses: { listVideos } });

test('offline, Videos says that it needs a connection', async () => {
  const app = await renderVideos();

  await app.setOnline(false);

  expect(screen.getByText('Los vídeos necesitan conexión')).toBeVisible();
});

test('a search without results names the search text', async () => {
  await renderVideos();

  await typeText('Buscar vídeo o banda', ' polka ');

  expect(screen.getByText(/No hay resultados para «polka»/)).toBeVisible();
});

test('a player error offers the video on YouTube', async () => {
  const { adapters } = await renderVideos();
  await pressControl(/^Sin tregua/);
  fireEvent(screen.getByTestId('videoPlayer'), 'error');

  await pressControl('Abrir en YouTube');

  expect(screen.getByText('No se puede reproducir aquí')).toBeVisible();
  expect(adapters.browser.openExternalApp).toHaveBeenCalledWith(
    'https://www.youtube.com/watch?v=aaaaaaaaaaa',
  );
});

test('a player that is not ready after 20 seconds shows its error', async () => {
  await renderApp({ path: 'videos/aaaaaaaaaaa' });

  await advanceTime(20_000);

  expect(screen.getByText('No se puede reproducir aquí')).toBeVisible();
});
