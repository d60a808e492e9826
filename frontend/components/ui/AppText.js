import { createContext, use } from 'react';
import { StyleSheet, Text } from 'react-native';
import i18n from '../../locales';
import { TEXT_STYLES, useTheme } from '../../theme';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { wrapDetails } from '../../utils/lineBreaks';

/** False inside a picture that is shared, whose text must not follow this phone's text size. */
export const FontScalingContext = createContext(true);

// Android applies `maxFontSizeMultiplier` to the font size but not to the line height.
const scaleTextStyle = (style, scale) => {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }];
};

/**
 * `variant` is a key of TEXT_STYLES and `color` a key of the theme's colours. `maxLineCount`
 * shortens a preview; at large text nothing is shortened.
 */
const AppText = ({
  variant = 'body',
  color = 'textPrimary',
  align,
  maxLineCount,
  maxFontScale = MAX_FONT_SCALES[variant] ?? Infinity,
  style,
  children,
  ...props
}) => {
  const { colors, fontScale, isLargeText, isExtraLargeText } = useTheme();
  const allowsFontScaling = use(FontScalingContext);
  const isCapped = allowsFontScaling && fontScale > maxFontScale;
  const textStyle = [
    TEXT_STYLES[variant],
    { color: colors[color], textAlign: align, flexShrink: 1 },
    style,
  ];
  return (
    <Text
      accessibilityLanguage={i18n.language}
      allowFontScaling={allowsFontScaling && !isCapped}
      numberOfLines={isLargeText && allowsFontScaling ? undefined : maxLineCount}
      style={isCapped ? scaleTextStyle(textStyle, maxFontScale) : textStyle}
      {...props}
    >
      {typeof children === 'string'
        ? wrapDetails(children, isExtraLargeText && allowsFontScaling)
        : children}
    </Text>
  );
};

export default AppText;
