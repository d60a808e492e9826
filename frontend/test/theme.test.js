import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { COLORS } from '../theme/colors';

extend([a11yPlugin]);

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'accent', 'danger', 'warning', 'success'];
const BACKGROUNDS = ['background', 'surface', 'surfaceRaised', 'surfaceSelected', 'headerGradient'];
const PAIRS = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUNDS.map((background) => [text, background])),
  ['onAccent', 'accentFill'],
  ['onArtwork', 'scrim'],
  ['onArtworkAccent', 'scrim'],
];

// White is the worst image that a scrim can lie on.
const flattenOverWhite = (color) => {
  const { r, g, b, a } = colord(color).toRgb();
  const blendChannel = (channel) => channel * a + 255 * (1 - a);
  return colord({ r: blendChannel(r), g: blendChannel(g), b: blendChannel(b) });
};

describe.each(Object.entries(COLORS))('the %s theme', (scheme, colors) => {
  test.each(PAIRS)(`%s on %s has a contrast of ${MIN_CONTRAST} or more`, (text, background) => {
    expect(
      colord(colors[text]).contrast(flattenOverWhite(colors[background])),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
