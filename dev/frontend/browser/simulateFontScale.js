import { Dimensions, Text, TextInput } from 'react-native';

/** Applies `allowFontScaling` and `maxFontSizeMultiplier`, which react-native-web ignores. */
const applyScaleLimits = (component, fontScale) => {
  const { render } = component;
  component.render = (props, ref) => {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const limitStyle = maxScale && { textSizeAdjust: `${Math.min(fontScale, maxScale) * 100}%` };
    return render({ ...props, style: [props.style, limitStyle] }, ref);
  };
};

/** Simulates the phone's text size. Chromium applies it only in its mobile device mode. */
export const simulateFontScale = (fontScale) => {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  // A resize replaces the dimensions object, so the scale is assigned again before others read it.
  Dimensions.addEventListener('change', () => Dimensions.get('window'));
  document.body.style.textSizeAdjust = `${fontScale * 100}%`;
  applyScaleLimits(Text, fontScale);
  applyScaleLimits(TextInput, fontScale);
};
