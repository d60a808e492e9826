const groupBy = require('lodash/groupBy');
const { createAppDriver } = require('../support/appDriver');
const { showScene, showVariant } = require('./sceneDriver');

const captureFromOnePage = async (browser, { scene, variants, deviceScaleFactor, getFilePath }) => {
  const app = await createAppDriver(browser, { ...variants[0], deviceScaleFactor });
  const sceneErrors = [];
  const recordError = (error) => sceneErrors.push(error.message);
  await showScene(app, scene).catch(recordError);

  const screenshots = [];
  for (const variant of variants) {
    await showVariant(app, variant).then((problems) => sceneErrors.push(...problems), recordError);
    const filePath = getFilePath(variant);
    await app.page.screenshot({ path: filePath, quality: 90, animations: 'disabled' });
    const errors = [sceneErrors, app.pageErrors, app.consoleErrors].flatMap((list) =>
      list.splice(0),
    );
    screenshots.push({ scene, variant, filePath, errors });
  }
  await app.close();
  return screenshots;
};

/**
 * Writes a screenshot of `scene` in each of `variants`, also if the scene fails. Resolves to
 * `[{ scene, variant, filePath, errors }]`.
 */
const captureScene = async (browser, options) => {
  const screenshots = [];
  // A new text size replaces some components and would close an open sheet, so each has its page.
  for (const variants of Object.values(groupBy(options.variants, 'fontScale'))) {
    screenshots.push(...(await captureFromOnePage(browser, { ...options, variants })));
  }
  return screenshots;
};

module.exports = { captureScene };
