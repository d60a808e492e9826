const { acceptConsent, chooseSetlistBand, fillField, storeSetlist } = require('../support/aiSteps');
const { createMember } = require('../support/backend');
const {
  buildListStateScenes,
  chainSteps,
  goOfflineWhenIdle,
  pressControl,
} = require('../support/sceneSteps');

const LONG_TITLE = 'La despedida más larga y ruidosa que recuerda toda la ciudad';
const LONG_SONG =
  'Balada del último tranvía que cruzó la ciudad de humo (versión en directo, 1998)';

const signInWithSetlists = async (app) => {
  const account = await createMember();
  await storeSetlist(account, { title: 'Solo para fieles', mood: 'mixed', songCount: 25 });
  await storeSetlist(account, {
    title: LONG_TITLE,
    mood: 'deepCuts',
    songs: [LONG_SONG, 'Óxido', 'Óxido', 'Sin tregua', 'La fragua'],
  });
  await storeSetlist(account);
  await app.signIn(account);
};

const generateSetlist = chainSteps(
  chooseSetlistBand,
  pressControl('Generar setlist'),
  acceptConsent,
);

const generatorScenes = [
  { name: 'generator' },
  {
    name: 'generator-invalid',
    show: chainSteps(fillField('Número de canciones', '26'), pressControl('Generar setlist')),
  },
  {
    name: 'generator-loading',
    prepare: (app) => app.delayOperation('generateAiResponse'),
    show: generateSetlist,
  },
  {
    name: 'generator-failed',
    prepare: (app) => app.failOperation('generateAiResponse', { status: 502, code: 'aiFailed' }),
    show: generateSetlist,
  },
  { name: 'draft', show: generateSetlist },
].map((scene) => ({ path: '/setlists/new', ...scene }));

const buildEditorScene = (name, ...steps) => ({
  name,
  show: chainSteps(pressControl(/^Noche perfecta/), ...steps),
});

const memberScenes = [
  buildEditorScene('saved'),
  { name: 'long-texts', show: pressControl(LONG_TITLE) },
  buildEditorScene('song', pressControl('3. Ciudad de humo')),
  buildEditorScene('blank-song', pressControl('Añadir canción'), pressControl('Añadir al setlist')),
  buildEditorScene(
    'removed-offline',
    goOfflineWhenIdle,
    pressControl('2. Sin tregua'),
    pressControl('Quitar canción'),
  ),
  buildEditorScene('delete', pressControl('Eliminar setlist')),
  {
    name: 'profile',
    path: '/profile',
    show: ({ page }) => page.getByText('Solo para fieles').scrollIntoViewIfNeeded(),
  },
  { name: 'list' },
  ...buildListStateScenes('list', '/setlists', 'listSetlists'),
].map((scene) => ({
  path: '/setlists',
  ...scene,
  prepare: chainSteps(signInWithSetlists, (app) => scene.prepare?.(app)),
}));

module.exports = [...generatorScenes, ...memberScenes];
