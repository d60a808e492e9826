import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { usePushScreen } from '../../hooks/usePushScreen';
import { SCREEN_PADDING, SPACING } from '../../theme';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Touchable from '../ui/Touchable';

const IMAGE_SIZE = 76;
const ITEM_WIDTH = 84;
const SIDE_PADDING = SCREEN_PADDING - (ITEM_WIDTH - IMAGE_SIZE) / 2;

// The screen's edge cuts the last visible band here, which shows that the row scrolls.
const VISIBLE_ITEM_RATIO = 0.35;

const calculateGap = (screenWidth, itemWidth) => {
  const wholeItemsWidth = screenWidth - SIDE_PADDING - itemWidth * VISIBLE_ITEM_RATIO;
  const wholeItemCount = Math.floor(wholeItemsWidth / itemWidth);
  return wholeItemCount > 0
    ? Math.min(wholeItemsWidth / wholeItemCount - itemWidth, SPACING.lg)
    : 0;
};

const BandCarousel = ({ bands }) => {
  const pushScreen = usePushScreen();
  const { width, fontScale } = useWindowDimensions();
  const itemWidth = ITEM_WIDTH * Math.max(fontScale, 1);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={[styles.content, { gap: calculateGap(width, itemWidth) }]}
    >
      {bands.map((band) => (
        <Touchable
          key={band.id}
          label={band.name}
          onPress={() => pushScreen('BandDetail', { id: band.id })}
          style={[styles.band, { width: itemWidth }]}
        >
          <Avatar imageUrl={band.imageUrl} recordId={band.id} size={IMAGE_SIZE} />
          <AppText variant="label" align="center" maxLineCount={2}>
            {band.name}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SCREEN_PADDING },
  content: {
    paddingHorizontal: SIDE_PADDING,
    paddingTop: SPACING.xs,
  },
  band: { alignItems: 'center', gap: SPACING.xs },
});

export default BandCarousel;
