import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING, useTheme } from '../../theme';
import BandRow, { BAND_IMAGE_SIZE } from '../bands/BandRow';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Row from '../ui/Row';
import RowText from '../ui/RowText';

const RecommendationCard = ({ recommendation: { name, reason, band } }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Card style={styles.card}>
      {band ? (
        <BandRow band={band} />
      ) : (
        <Row style={[styles.unlistedBand, isLargeText && styles.spacedBand]}>
          {!isLargeText && <Avatar recordId={name} size={BAND_IMAGE_SIZE} />}
          <RowText title={name} detail={t('recommender.notInCatalogue')} />
        </Row>
      )}
      <AppText>{reason}</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: SPACING.sm },
  unlistedBand: { paddingVertical: 6 },
  spacedBand: { paddingTop: SPACING.lg },
});

export default RecommendationCard;
