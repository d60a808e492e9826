import { screen } from '@testing-library/react-native';
import { renderApp, restartOffline, typeText } from '../support/renderApp';
import {
  buildPage,
  buildTestBand,
  buildTestEvent,
  buildTestNewsItem,
} from '../support/testRecords';

const bands = [
  buildTestBand({ id: 'drakon', name: 'Dräkon de Sal', country: 'CL', city: 'Arica' }),
  buildTestBand({ id: 'nandu', name: 'Ñandú de Sal' }),
  buildTestBand({ id: 'nube', name: 'Nube de Sal' }),
  buildTestBand(),
];

const openOffline = async (path) => {
  const app = await renderApp({
    responses: {
      listEvents: buildPage([
        buildTestEvent({ bands }),
        buildTestEvent({ id: 'other', name: 'Otra gira' }),
      ]),
      listNews: buildPage([
        buildTestNewsItem({ title: 'Vuelve Dräkon' }),
        buildTestNewsItem({ id: 'other' }),
      ]),
    },
  });
  await restartOffline(app, { path });
};

const listRowTitles = (pattern) =>
  screen
    .getAllByRole('button', { name: pattern })
    .map(({ props }) => props.accessibilityLabel.split(/[,.]/)[0]);

test('offline, the search finds cached bands, events and news', async () => {
  await openOffline('search');

  await typeText('Buscar en Estruendo', 'DRAKON');

  expect(listRowTitles(/^(?!Añadir).+[,.] /)).toEqual([
    'Dräkon de Sal',
    'Gira Hierro y Ceniza',
    'Vuelve Dräkon',
  ]);
});

test('offline, a search without cached matches shows the offline state', async () => {
  await openOffline('search');

  await typeText('Buscar en Estruendo', 'zarpazo');

  expect(screen.getByRole('heading', { name: 'Sin conexión' })).toBeVisible();
});

test('offline, the bands browser searches the cached bands, by country, city and name', async () => {
  await openOffline('bands');

  await typeText('Buscar banda o ciudad', 'sal');

  expect(listRowTitles(/^(?!Añadir).+, Thrash/)).toEqual([
    'Nube de Sal',
    'Ñandú de Sal',
    'Dräkon de Sal',
  ]);
});
