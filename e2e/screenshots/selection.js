const fs = require('node:fs');
const path = require('node:path');
const { CommandError } = require('../../dev/stack/command');
const { getRootPath } = require('../../dev/stack/paths');
const { DEFAULT_VARIANT_NAMES, VARIANTS } = require('./variants');

const SCENES_DIRECTORY = getRootPath('e2e/scenes');

const findByName = (items, name, description) => {
  const item = items.find((candidate) => candidate.name === name);
  if (!item) {
    const names = items.map((candidate) => candidate.name).join(', ');
    throw new CommandError(`The ${description} must be one of ${names}; received ${name}.`);
  }
  return item;
};

const selectVariants = ({ variant, full, height }) => {
  const names = variant?.split(',') ?? DEFAULT_VARIANT_NAMES;
  const variants = full ? VARIANTS : names.map((name) => findByName(VARIANTS, name, 'variant'));
  return variants.map((item) => ({ ...item, height: Number(height ?? item.height) }));
};

/** `only` is a comma-separated list of `area` and `area/scene`. */
const selectScenes = ({ only }) => {
  const areas = fs
    .readdirSync(SCENES_DIRECTORY)
    .map((fileName) => path.parse(fileName))
    .filter(({ ext }) => ext === '.js');
  return (only?.split(',') ?? areas.map(({ name }) => name)).flatMap((selector) => {
    const [area, sceneName] = selector.split('/');
    const scenes = require(path.join(SCENES_DIRECTORY, findByName(areas, area, 'area').base));
    const selectedScenes = sceneName ? [findByName(scenes, sceneName, 'scene')] : scenes;
    return selectedScenes.map((scene) => ({ ...scene, area }));
  });
};

module.exports = { selectVariants, selectScenes };
