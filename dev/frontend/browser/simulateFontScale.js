import { Dimensions, Text, TextInput } from 'react-native';

const buildTextSizeAdjust = (scaleExpression) => `calc(${scaleExpression} * 100%)`;

/** Applies `allowFontScaling` and `maxFontSizeMultiplier`, which react-native-web ignores. */
const applyScaleLimits = (component) => {
  const { render } = component;
  component.render = (props, ref) => {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const limitStyle = maxScale && {
      textSizeAdjust: buildTextSizeAdjust(`min(var(--font-scale), ${maxScale})`),
    };
    return render({ ...props, style: [props.style, limitStyle] }, ref);
  };
};

/**
 * Simulates the phone's text size, and returns a function that changes it. Chromium applies it
 * only in its mobile device mode.
 */
export const simulateFontScale = (initialFontScale) => {
  let fontScale;
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  // A resize replaces the dimensions object, so the scale is assigned again before others read it.
  Dimensions.addEventListener('change', () => Dimensions.get('window'));
  document.body.style.textSizeAdjust = buildTextSizeAdjust('var(--font-scale)');
  applyScaleLimits(Text);
  applyScaleLimits(TextInput);

  const setFontScale = (nextFontScale) => {
    fontScale = nextFontScale;
    document.body.style.setProperty('--font-scale', fontScale);
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
  setFontScale(initialFontScale);
  return setFontScale;
};
