const { createEditor } = require('../support/backend');
const { pressControl } = require('../support/sceneSteps');

const SCENES = [
  { name: 'news', path: '/' },
  { name: 'agenda', path: '/agenda' },
  { name: 'bands', path: '/bands' },
  { name: 'videos', path: '/videos' },
  { name: 'trivia', path: '/trivia/daily' },
  { name: 'battle', path: '/battle' },
  { name: 'quote', path: '/quote' },
  { name: 'console', path: '/profile', show: pressControl(/^Consola de edición/) },
];

module.exports = SCENES.map((scene) => ({
  ...scene,
  isDatabaseEmpty: true,
  prepare: async (app) => app.signIn(await createEditor()),
}));
