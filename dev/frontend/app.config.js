const path = require('node:path');
const { expo } = require('@estruendo/frontend/app.json');

const frontendDirectory = path.relative(
  __dirname,
  path.dirname(require.resolve('@estruendo/frontend/app.json')),
);

const rebaseAssetPath = (key, value) =>
  typeof value === 'string' && value.startsWith('./') ? path.join(frontendDirectory, value) : value;

// The production configuration, with the browser as a third platform.
module.exports = {
  ...JSON.parse(JSON.stringify(expo), rebaseAssetPath),
  platforms: [...expo.platforms, 'web'],
  web: { lang: 'es', favicon: path.join(frontendDirectory, 'assets/logo.png') },
};
