import { createContext, use } from 'react';
import { Text } from 'react-native';
import { TEXT_STYLES, useTheme } from '../../theme';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { wrapDetails } from '../../utils/lineBreaks';

/** False inside a picture that is shared, whose text must not follow this phone's text size. */
export const FontScalingContext = createContext(true);

/**
 * `variant` is a key of TEXT_STYLES and `color` a key of the theme's colours. `maxLineCount`
 * shortens a preview; at large text nothing is shortened.
 */
const AppText = ({
  variant = 'body',
  color = 'textPrimary',
  align,
  maxLineCount,
  style,
  children,
  ...props
}) => {
  const { colors, isLargeText, isExtraLargeText } = useTheme();
  const allowsFontScaling = use(FontScalingContext);
  return (
    <Text
      allowFontScaling={allowsFontScaling}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      numberOfLines={isLargeText && allowsFontScaling ? undefined : maxLineCount}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    >
      {typeof children === 'string'
        ? wrapDetails(children, isExtraLargeText && allowsFontScaling)
        : children}
    </Text>
  );
};

export default AppText;
