const { GENRES } = require('@estruendo/common/genres');
const { createMember, guest } = require('../support/backend');
const { chainSteps, goOfflineWhenIdle, pressControl } = require('../support/sceneSteps');
const { fillSignInCode, requestSignInCode } = require('../support/signInSteps');

const FAN_FIELDS = {
  displayName: 'riff_norte',
  bio: 'Siempre en primera fila.',
  city: 'Bilbao',
  country: 'ES',
  genres: ['doomMetal', 'punk'],
};

const LONGEST_FIELDS = {
  role: 'editor',
  displayName: 'María de los Ángeles del Metal',
  bio: 'Colecciono vinilos, entradas rotas y púas cazadas al vuelo. '.repeat(3).slice(0, 160),
  city: 'San Fernando del Valle de Catamarca',
  country: 'AR',
  genres: GENRES,
};

const FAVOURITE_IDS = {
  band: ['yunque-negro', 'anima', 'lobo-de-mar', 'las-furias', 'faro-de-camanchaca', 'zarpazo'],
  event: ['gira-hierro-y-ceniza', 'polvo-y-gasolina', 'yunque-negro-fin-de-gira'],
};

const signInAs =
  (userFields, favouriteIds = {}) =>
  async (app) => {
    const account = await createMember(userFields);
    for (const [targetType, targetIds] of Object.entries(favouriteIds)) {
      for (const targetId of targetIds) {
        await account.call('toggleFavourite', { targetType, targetId, isFavourite: true });
      }
    }
    await app.signIn(account);
  };

const signInAsFan = signInAs(FAN_FIELDS);
const signInWithFavourites = signInAs(FAN_FIELDS, FAVOURITE_IDS);

const signInWith200Favourites = async (app) => {
  const events = await guest.listAll('listEvents');
  const bands = await guest.listAll('listBands');
  const favouriteBands = Array.from({ length: 200 - events.length }, (_, index) => ({
    ...bands[index % bands.length],
    id: `band-${index}`,
  }));
  app.replaceResponse('listFavourites', { bands: favouriteBands, events });
  await signInAsFan(app);
};

const fillField =
  (name, text) =>
  ({ page }) =>
    page.getByRole('textbox', { name }).fill(text);

module.exports = [
  { name: 'sign-in', path: '/agenda', show: pressControl(/^Añadir .* a favoritos/) },
  {
    name: 'sign-in-rate-limited',
    path: '/sign-in',
    prepare: (app) =>
      app.failOperation('requestSignInCode', {
        status: 429,
        code: 'rateLimited',
        retryAfterSeconds: 42,
      }),
    show: requestSignInCode,
  },
  {
    name: 'code',
    path: '/sign-in',
    show: chainSteps(requestSignInCode, (app) => fillSignInCode(app, '0042')),
  },
  {
    name: 'code-wrong',
    path: '/sign-in',
    prepare: (app) => {
      app.replaceResponse('requestSignInCode', { resendDelaySeconds: 0 });
      app.failOperation('verifySignInCode', { status: 400, code: 'wrongCode' });
    },
    show: chainSteps(requestSignInCode, (app) => fillSignInCode(app, '004217')),
  },
  { name: 'profile-guest', path: '/profile' },
  { name: 'profile', path: '/profile', prepare: signInWithFavourites },
  { name: 'profile-new', path: '/profile', prepare: signInAs() },
  {
    name: 'profile-longest-offline',
    path: '/profile',
    prepare: signInAs(LONGEST_FIELDS),
    show: goOfflineWhenIdle,
  },
  {
    name: 'profile-loading',
    path: '/profile',
    prepare: chainSteps((app) => app.delayOperation('getProfile'), signInAsFan),
  },
  {
    name: 'profile-error',
    path: '/profile',
    prepare: chainSteps((app) => app.failOperation('getProfile'), signInAsFan),
  },
  { name: 'favourite-bands', path: '/profile/bands', prepare: signInWithFavourites },
  { name: 'favourite-events', path: '/profile/events', prepare: signInWithFavourites },
  { name: 'profile-200-favourites', path: '/profile', prepare: signInWith200Favourites },
  { name: 'favourite-events-many', path: '/profile/events', prepare: signInWith200Favourites },
  { name: 'favourite-events-empty', path: '/profile/events', prepare: signInAsFan },
  {
    name: 'favourite-bands-loading',
    path: '/profile/bands',
    prepare: chainSteps((app) => app.delayOperation('listFavourites'), signInAsFan),
  },
  {
    name: 'favourites-error',
    path: '/profile',
    prepare: chainSteps((app) => app.failOperation('listFavourites'), signInAsFan),
  },
  {
    name: 'favourite-retrying',
    path: '/agenda',
    prepare: chainSteps((app) => app.failOperation('toggleFavourite'), signInAsFan),
    show: pressControl(/^Añadir .* a favoritos/),
  },
  { name: 'edit-profile', path: '/profile/edit', prepare: signInAsFan },
  {
    name: 'edit-profile-invalid',
    path: '/profile/edit',
    prepare: signInAs({ ...FAN_FIELDS, avatarUrl: 'getImage?id=sample-highway-crimson' }),
    show: chainSteps(fillField('Nombre', 'x'), pressControl('Guardar')),
  },
  { name: 'settings', path: '/settings', prepare: signInAsFan },
  { name: 'settings-guest', path: '/settings' },
  {
    name: 'sign-out-pending',
    path: '/agenda',
    prepare: signInAsFan,
    show: chainSteps(
      (app) => app.delayOperation('toggleFavourite'),
      pressControl(/^Añadir .* a favoritos/),
      (app) => app.restart('/settings'),
      pressControl('Cerrar sesión'),
    ),
  },
  {
    name: 'delete-account',
    path: '/settings',
    prepare: signInAsFan,
    show: chainSteps(
      pressControl('Eliminar mi cuenta'),
      fillField('Escribe ELIMINAR', 'borrar'),
      pressControl('Eliminar para siempre'),
    ),
  },
  { name: 'privacy', path: '/privacy' },
];
