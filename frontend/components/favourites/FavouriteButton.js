import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useBlockTouches } from '../../hooks/useBlockTouches';
import { useFavourite } from '../../hooks/useFavourites';
import { useTheme } from '../../theme';
import { formatShortEventDate } from '../../utils/eventText';
import IconButton from '../ui/IconButton';

const ICON_SIZE = 24;
const ICON_MARGIN = 10;
const ACTIVE_COLORS = { plain: 'accent', raised: 'accent', overlay: 'onArtworkAccent' };

/** The heart of a `targetType`, `band` or `event`. It grows with the text, unless `isInHeader`. */
const FavouriteButton = ({ targetType, target, variant = 'plain', isInHeader = false }) => {
  const { t } = useTranslation();
  const { iconScale } = useTheme();
  const size = ICON_SIZE * iconScale + 2 * ICON_MARGIN;
  const { isFavourite, toggleFavourite } = useFavourite(targetType, target);
  const blockTouches = useBlockTouches();
  const progress = useAnimatedNumber(isFavourite ? 1 : 0, { durationMs: 320 });
  const scale = progress.interpolate({ inputRange: [0, 0.6, 1], outputRange: [1, 1.2, 1] });
  // An event can share its name with its band, and with the other dates of its tour.
  const name =
    targetType === 'event'
      ? `${target.name} (${target.city}, ${formatShortEventDate(target)})`
      : target.name;

  const handlePress = () => {
    // In a list of favourites, the next row's heart takes this one's position.
    if (isFavourite) {
      blockTouches();
    }
    toggleFavourite();
  };

  return (
    <Animated.View
      style={[variant === 'plain' && styles.alignedWithEdge, { transform: [{ scale }] }]}
    >
      <IconButton
        variant={variant}
        icon={isFavourite ? 'heart' : 'heart-outline'}
        iconSize={ICON_SIZE}
        isScalable={!isInHeader}
        color={isFavourite ? ACTIVE_COLORS[variant] : undefined}
        label={t(isFavourite ? 'favourites.remove' : 'favourites.add', { name })}
        aria-selected={isFavourite}
        onPress={handlePress}
        style={!isInHeader && { width: size, height: size }}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  alignedWithEdge: { marginRight: -8 },
});

export default FavouriteButton;
