import { Dimensions, Text } from 'react-native';

/** Applies `allowFontScaling`, which react-native-web ignores. */
const applyFontScalingProp = () => {
  const { render } = Text;
  Text.render = (props, ref) => {
    const unscaledStyle = props.allowFontScaling === false && { textSizeAdjust: '100%' };
    return render({ ...props, style: [props.style, unscaledStyle] }, ref);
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
  document.body.style.textSizeAdjust = 'calc(var(--font-scale) * 100%)';
  applyFontScalingProp();

  const setFontScale = (nextFontScale) => {
    fontScale = nextFontScale;
    document.body.style.setProperty('--font-scale', fontScale);
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
  setFontScale(initialFontScale);
  return setFontScale;
};
