const { createMember, guest } = require('../support/backend');
const {
  buildListStateScenes,
  chainSteps,
  goOfflineWhenIdle,
  pressControl,
} = require('../support/sceneSteps');

const path = '/agenda';
const TOUR_EVENT_ID = 'gira-hierro-y-ceniza';

// At the largest text the chips are collapsed behind one.
const expandFilters = async ({ page }) => {
  await page.getByRole('heading', { name: 'Agenda' }).waitFor();
  const collapsedChip = page.getByRole('button', { name: /^Filtros/, expanded: false });
  if (await collapsedChip.isVisible()) {
    await collapsedChip.click();
  }
};

const chooseFilter = (name, option) =>
  chainSteps(expandFilters, pressControl(name), pressControl(option, 'radio'));

const signInWithFavourite = async (app) => {
  const account = await createMember();
  await account.call('toggleFavourite', {
    targetType: 'event',
    targetId: TOUR_EVENT_ID,
    isFavourite: true,
  });
  await app.signIn(account);
};

const replaceWithHugeFestival = async (app) => {
  app.replaceResponse('getEvent', {
    ...(await guest.call('getEvent', { id: 'cumbre-de-acero' })),
    name: 'Gran Encuentro Iberoamericano de Guitarras Distorsionadas y Doble Bombo, décima edición',
    imageUrl: 'https://festival.example.com/missing.jpg',
    bands: (await guest.listAll('listBands')).slice(0, 120),
  });
};

module.exports = [
  { name: 'list', path },
  { name: 'list-member', path, prepare: signInWithFavourite, show: chooseFilter('País', 'España') },
  ...buildListStateScenes('list', path, 'listEvents'),
  {
    name: 'list-no-match',
    path,
    show: chainSteps(chooseFilter('Ciudad', /^Logroño/), chooseFilter('Fecha', 'Hoy')),
  },
  {
    name: 'city-filter',
    path,
    show: chainSteps(
      chooseFilter('País', 'España'),
      chooseFilter('Ciudad', 'Madrid'),
      pressControl('Madrid, Ciudad'),
    ),
  },
  { name: 'date-filter', path, show: chainSteps(expandFilters, pressControl('Fecha')) },
  { name: 'event', path: `/events/${TOUR_EVENT_ID}` },
  {
    name: 'event-poster',
    path: `/events/${TOUR_EVENT_ID}`,
    show: pressControl('Ver el póster entero'),
  },
  { name: 'event-offline', path: `/events/${TOUR_EVENT_ID}`, show: goOfflineWhenIdle },
  { name: 'event-cancelled', path: '/events/polvo-y-gasolina' },
  { name: 'event-postponed', path: '/events/replica-nueve-epicentro' },
  { name: 'event-sold-out', path: '/events/lobo-de-mar-marea-roja' },
  { name: 'event-past', path: '/events/bruma-eterna-presenta-neboa' },
  { name: 'event-120-bands', path: '/events/cumbre-de-acero', prepare: replaceWithHugeFestival },
  {
    name: 'event-120-bands-lineup',
    path: '/events/cumbre-de-acero',
    prepare: replaceWithHugeFestival,
    show: ({ page }) =>
      page.getByRole('button', { name: 'Ver las 120 bandas' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'event-loading',
    path: '/events/uncached',
    prepare: (app) => app.delayOperation('getEvent'),
  },
];
