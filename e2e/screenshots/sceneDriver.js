const { setTimeout: sleep } = require('node:timers/promises');
const { auditLayout } = require('../support/layoutAudit');
const {
  interceptTimers,
  pauseLongTimers,
  setFontScale,
  setLanguage,
  waitForFrames,
} = require('../support/pageScripts');

const TRANSITION_MS = 350;

/** Brings `app` to the state of `scene`, and keeps its toasts and banners from expiring. */
const showScene = async (app, scene) => {
  await app.page.addInitScript(interceptTimers);
  await scene.prepare?.(app);
  await app.start(scene.path);
  await scene.show?.(app);
  await app.page.evaluate(pauseLongTimers);
  await sleep(TRANSITION_MS);
  await app.waitForIdle();
  await sleep(TRANSITION_MS);
};

/** Changes the running app to `variant`, and resolves to its layout problems there. */
const showVariant = async (app, { colorScheme, width, height, fontScale, language }) => {
  const { page } = app;
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate(setFontScale, fontScale);
  await page.evaluate(setLanguage, language);
  await page.evaluate(waitForFrames);
  await app.waitForIdle();
  return auditLayout(page, { isLargeText: fontScale > 1 });
};

module.exports = { showScene, showVariant };
