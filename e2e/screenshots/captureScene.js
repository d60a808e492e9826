const { setTimeout: sleep } = require('node:timers/promises');
const { createAppDriver } = require('../support/appDriver');
const { setLanguage } = require('../support/pageScripts');

const TRANSITION_MS = 350;

const showScene = async (app, scene, { language }) => {
  await scene.prepare?.(app);
  await app.start(scene.path);
  await scene.show?.(app);
  // The language changes last, because scenes find their controls by the Spanish labels.
  if (language) {
    await app.page.evaluate(setLanguage, language);
  }
  await sleep(TRANSITION_MS);
  await app.waitForIdle();
  await sleep(TRANSITION_MS);
};

/** Writes the screenshot, also of a scene that fails. Resolves to the scene's error messages. */
const captureScene = async (browser, { scene, variant, height, filePath }) => {
  const app = await createAppDriver(browser, {
    ...variant.deviceOptions,
    ...(height && { height }),
    deviceScaleFactor: 2,
  });
  const sceneErrors = [];
  await showScene(app, scene, variant).catch((error) => sceneErrors.push(error.message));
  await app.page.screenshot({ path: filePath });
  await app.close();
  return [...new Set([...sceneErrors, ...app.pageErrors, ...app.consoleErrors])];
};

module.exports = { captureScene };
