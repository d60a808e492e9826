import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePushScreen } from '../../hooks/usePushScreen';
import { SPACING, useTheme } from '../../theme';
import { formatGenres, joinDetails } from '../../utils/catalogueText';
import FavouriteButton from '../favourites/FavouriteButton';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';

export const BAND_IMAGE_SIZE = 52;

/** `detail` follows the genres. By default a tap opens the band and `action` is its heart. */
const BandRow = ({ band, detail = band.city, action, onPress }) => {
  // The row is memoized, so only this subscription translates its genres again.
  useTranslation();
  const pushScreen = usePushScreen();
  const { isLargeText, isExtraLargeText } = useTheme();
  return (
    <Row gap="xs" style={isExtraLargeText && styles.stackedRow}>
      <ListRow
        leading={<Avatar imageUrl={band.imageUrl} recordId={band.id} size={BAND_IMAGE_SIZE} />}
        title={band.name}
        detail={joinDetails(formatGenres(band.genres.slice(0, 2)), detail)}
        trailing={null}
        onPress={onPress ?? (() => pushScreen('BandDetail', { id: band.id }))}
        style={[styles.summary, isLargeText && styles.spacedSummary]}
      />
      {action ?? (
        <FavouriteButton
          targetType="band"
          target={band}
          variant={isExtraLargeText ? 'raised' : 'plain'}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  stackedRow: {
    flexDirection: 'column',
    alignItems: 'flex-start',
    gap: 0,
    paddingBottom: SPACING.xl,
  },
  spacedSummary: { paddingTop: SPACING.lg },
  summary: { width: '100%', flexShrink: 1, paddingVertical: 6 },
});

export default memo(BandRow);
