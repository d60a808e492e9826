import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import Artwork from './Artwork';

/**
 * Artwork with `children` at its foot, on a scrim that grows with them. `image` holds Artwork's
 * props. Text inside uses the `onArtwork` colours. `footColor` is where the scrim ends.
 */
const Poster = ({
  image,
  minHeight,
  fadeHeight = 72,
  footColor,
  style,
  contentStyle,
  children,
}) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.poster, { minHeight, backgroundColor: colors.scrimDense }, style]}>
      <Artwork {...image} style={[StyleSheet.absoluteFill, image.style]} />
      <LinearGradient colors={[colors.scrimClear, colors.scrim]} style={{ height: fadeHeight }} />
      <LinearGradient
        colors={[colors.scrim, footColor ?? colors.scrimDense]}
        style={[styles.content, contentStyle]}
      >
        {children}
      </LinearGradient>
    </View>
  );
};

const styles = StyleSheet.create({
  poster: { justifyContent: 'flex-end', overflow: 'hidden', borderRadius: RADII.card },
  content: { gap: 2, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

export default Poster;
