// Building blocks for the `prepare` and `show` steps of a scene.
const EMPTY_PAGE = { items: [], nextCursor: null };

const pressControl =
  (name, role = 'button') =>
  ({ page }) =>
    page.getByRole(role, { name }).first().click();

const fillSearchField =
  (text) =>
  ({ page }) =>
    page.getByRole('searchbox').fill(text);

const goOfflineWhenIdle = async (app) => {
  await app.page.getByRole('button').first().waitFor();
  await app.page
    .getByRole('progressbar', { name: 'Cargando', exact: true })
    .first()
    .waitFor({ state: 'hidden' });
  await app.waitForIdle();
  await app.goOffline();
};

const chainSteps =
  (...steps) =>
  async (app) => {
    for (const step of steps) {
      await step(app);
    }
  };

/** Returns the loading, empty, error and offline scenes of the list that `operation` fills. */
const buildListStateScenes = (name, path, operation) => [
  { name: `${name}-loading`, path, prepare: (app) => app.delayOperation(operation) },
  { name: `${name}-empty`, path, prepare: (app) => app.replaceResponse(operation, EMPTY_PAGE) },
  { name: `${name}-error`, path, prepare: (app) => app.failOperation(operation) },
  { name: `${name}-offline`, path, show: goOfflineWhenIdle },
];

module.exports = {
  pressControl,
  fillSearchField,
  goOfflineWhenIdle,
  chainSteps,
  buildListStateScenes,
};
