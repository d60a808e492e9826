const HEIGHT_BY_WIDTH = { 390: 844, 320: 568 };

const buildVariant = (colorScheme, width, fontScale) => ({
  name: `${colorScheme}-${width}-x${fontScale}`,
  colorScheme,
  width,
  height: HEIGHT_BY_WIDTH[width],
  fontScale,
  language: 'es',
});

const VARIANTS = [
  ...[1, 2, 3.5].flatMap((fontScale) =>
    [390, 320].flatMap((width) =>
      ['dark', 'light'].map((colorScheme) => buildVariant(colorScheme, width, fontScale)),
    ),
  ),
  { ...buildVariant('dark', 390, 1), name: 'english', language: 'en' },
];

const DEFAULT_VARIANT_NAMES = ['dark-390-x1', 'light-390-x1', 'dark-390-x2', 'dark-320-x3.5'];

module.exports = { VARIANTS, DEFAULT_VARIANT_NAMES, buildVariant };
