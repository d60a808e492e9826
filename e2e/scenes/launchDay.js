const { createEditor } = require('../support/backend');

const PATHS = {
  news: '/',
  agenda: '/agenda',
  bands: '/bands',
  videos: '/videos',
  trivia: '/trivia/daily',
  battle: '/battle',
  quote: '/quote',
  console: '/editor',
};

module.exports = Object.entries(PATHS).map(([name, path]) => ({
  name,
  path,
  isDatabaseEmpty: true,
  prepare: async (app) => app.signIn(await createEditor()),
}));
