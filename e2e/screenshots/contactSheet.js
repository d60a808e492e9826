const escape = require('lodash/escape');
const sharp = require('sharp');

const COLUMN_COUNT = 4;
const CELL_WIDTH = 390;
const LABEL_HEIGHT = 52;
const GAP = 20;

const renderLabel = ({ scene, variant, errors }) => {
  const title = escape(`${errors.length > 0 ? 'FAILED ' : ''}${scene.name}`);
  return {
    text: {
      text: `<span foreground="white">${title}\n<small>${variant.name}</small></span>`,
      font: 'Barlow 19',
      fontfile: require.resolve('@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf'),
      width: CELL_WIDTH,
      rgba: true,
    },
  };
};

const readScreenshot = ({ filePath, variant }) =>
  sharp(filePath).resize(variant.width).toBuffer({ resolveWithObject: true });

const writeContactSheet = async (screenshots, sheetPath) => {
  const images = await Promise.all(screenshots.map(readScreenshot));
  const columnWidth = CELL_WIDTH + GAP;
  const rowHeight = LABEL_HEIGHT + Math.max(...images.map(({ info }) => info.height)) + GAP;
  const layers = screenshots.flatMap((screenshot, index) => {
    const left = GAP + (index % COLUMN_COUNT) * columnWidth;
    const top = GAP + Math.floor(index / COLUMN_COUNT) * rowHeight;
    return [
      { input: renderLabel(screenshot), left, top },
      { input: images[index].data, left, top: top + LABEL_HEIGHT },
    ];
  });
  const width = GAP + Math.min(screenshots.length, COLUMN_COUNT) * columnWidth;
  const height = GAP + Math.ceil(screenshots.length / COLUMN_COUNT) * rowHeight;
  await sharp({ create: { width, height, channels: 3, background: '#55555c' } })
    .composite(layers)
    .toFile(sheetPath);
};

module.exports = { writeContactSheet };
