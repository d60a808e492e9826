import { ScrollView, StyleSheet } from 'react-native';
import { usePushScreen } from '../../hooks/usePushScreen';
import { SCREEN_PADDING, SPACING, useTheme } from '../../theme';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Touchable from '../ui/Touchable';

const IMAGE_SIZE = 76;
const ITEM_WIDTH = 84;

const BandCarousel = ({ bands }) => {
  const pushScreen = usePushScreen();
  const { fontScale } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {bands.map((band) => (
        <Touchable
          key={band.id}
          label={band.name}
          onPress={() => pushScreen('BandDetail', { id: band.id })}
          style={[styles.band, { width: ITEM_WIDTH * Math.max(fontScale, 1) }]}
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
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING - (ITEM_WIDTH - IMAGE_SIZE) / 2,
    paddingTop: SPACING.xs,
  },
  band: { alignItems: 'center', gap: SPACING.xs },
});

export default BandCarousel;
