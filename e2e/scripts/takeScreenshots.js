const fs = require('node:fs');
const { availableParallelism } = require('node:os');
const { parseArgs } = require('node:util');
const chunk = require('lodash/chunk');
const groupBy = require('lodash/groupBy');
const kebabCase = require('lodash/kebabCase');
const partition = require('lodash/partition');
const { default: pMap } = require('p-map');
const { addCleanup, runCommand } = require('../../dev/stack/command');
const { getOutputPath } = require('../../dev/stack/paths');
const { writeContactSheet } = require('../screenshots/contactSheet');
const { selectScenes, selectVariants } = require('../screenshots/selection');
const { launchBrowser } = require('../support/browser');
const { ensureStack } = require('../support/stack');

const PARALLEL_PAGE_COUNT = Math.min(availableParallelism() + 1, 6);
const SCREENSHOTS_PER_SHEET = 8;

const OPTIONS = {
  only: { type: 'string' },
  variant: { type: 'string' },
  height: { type: 'string' },
  density: { type: 'string', default: '1' },
  full: { type: 'boolean' },
};

const getAreaPath = (area, ...segments) => getOutputPath('screenshots', area, ...segments);

const writeContactSheets = async (screenshots) => {
  for (const [area, areaScreenshots] of Object.entries(groupBy(screenshots, 'scene.area'))) {
    for (const [index, sheet] of chunk(areaScreenshots, SCREENSHOTS_PER_SHEET).entries()) {
      const sheetPath = getAreaPath(area, `sheet-${index + 1}.png`);
      await writeContactSheet(sheet, sheetPath);
      console.log(`${sheetPath}: ${[...new Set(sheet.map(({ scene }) => scene.name))].join(', ')}`);
    }
  }
};

runCommand(async () => {
  const options = parseArgs({ options: OPTIONS }).values;
  const variants = selectVariants(options);
  await ensureStack();
  // These modules and the scenes read the stack's ports as they load.
  const { captureScene } = require('../screenshots/captureScene');
  const { clearData, resetData } = require('../support/backend');
  const scenes = selectScenes(options);

  scenes.forEach(({ area }) => fs.rmSync(getAreaPath(area), { recursive: true, force: true }));
  const [browser] = await Promise.all([launchBrowser(), resetData()]);
  addCleanup(() => browser.close());

  const takeScreenshots = async (scene) => {
    const sceneScreenshots = await captureScene(browser, {
      scene,
      variants,
      deviceScaleFactor: Number(options.density),
      getFilePath: (variant) =>
        getAreaPath(scene.area, `${kebabCase(scene.name)}.${variant.name}.jpg`),
    });
    for (const { variant, errors } of sceneScreenshots) {
      errors.forEach((error) =>
        console.error(`✖ ${scene.area}/${scene.name} ${variant.name}: ${error}`),
      );
    }
    return sceneScreenshots;
  };
  const captureScenes = async (sceneGroup) =>
    (await pMap(sceneGroup, takeScreenshots, { concurrency: PARALLEL_PAGE_COUNT })).flat();

  const [emptyDatabaseScenes, sampleDataScenes] = partition(scenes, 'isDatabaseEmpty');
  const screenshots = await captureScenes(sampleDataScenes);
  await clearData();
  screenshots.push(...(await captureScenes(emptyDatabaseScenes)));
  await writeContactSheets(screenshots);

  const failedCount = screenshots.filter(({ errors }) => errors.length > 0).length;
  console.log(`${screenshots.length} screenshots, ${failedCount} with errors.`);
  process.exitCode = failedCount > 0 ? 1 : 0;
});
