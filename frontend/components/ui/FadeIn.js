import { Animated } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { SPACING } from '../../theme';

/** A View that fades and slides in when it mounts. */
const FadeIn = ({ style, ...props }) => {
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [SPACING.md, 0] });
  return <Animated.View style={[style, { opacity, transform: [{ translateY }] }]} {...props} />;
};

export default FadeIn;
