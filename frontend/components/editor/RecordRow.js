import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SPACING, STACKED_IMAGE_HEIGHT, createUseStyles, useTheme } from '../../theme';
import { summarizeRecord } from '../../utils/editor/recordText';
import AppText from '../ui/AppText';
import Artwork from '../ui/Artwork';
import Badge from '../ui/Badge';
import CardListSkeleton from '../ui/CardListSkeleton';
import Column from '../ui/Column';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

const IMAGE_SIZE = 72;
const TEXT_RECORD_TYPES = ['triviaQuestion', 'quote'];

export const RecordListSkeleton = ({ recordType }) => (
  <CardListSkeleton imageSize={TEXT_RECORD_TYPES.includes(recordType) ? null : IMAGE_SIZE} />
);

/** A tap opens the record's form, or for an event the screen of its actions. */
const RecordRow = ({ recordType, record, onDelete }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { isLargeText, isExtraLargeText } = useTheme();
  const { image, overline, badge, title, uniqueName, detail } = summarizeRecord(recordType, record);
  const openForm = () => navigation.navigate('EditorForm', { recordType, record });
  const openEvent = () => navigation.navigate('EditorEvent', { id: record.id, event: record });

  return (
    <Row
      isStackable
      gap="xs"
      style={[styles.card, isLargeText && styles.stackedCard, isExtraLargeText && styles.wideCard]}
    >
      <Column isFlexible>
        <Touchable
          label={[title, overline, badge?.title, detail].filter(Boolean).join(', ')}
          onPress={recordType === 'event' ? openEvent : openForm}
          style={[styles.summary, !isLargeText && styles.inlineSummary]}
        >
          {image && <Artwork {...image} style={isLargeText ? styles.wideImage : styles.image} />}
          <Column isFlexible style={styles.text}>
            <View style={styles.overline}>
              <AppText variant="overline" color="accent">
                {overline}
              </AppText>
              {badge && <Badge {...badge} />}
            </View>
            <AppText variant="title" maxLineCount={3}>
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary" maxLineCount={2}>
              {detail}
            </AppText>
          </Column>
        </Touchable>
      </Column>
      <View style={isLargeText && styles.stackedActions}>
        <IconButton
          variant="plain"
          icon="create-outline"
          color="accent"
          label={t('editor.list.edit', { name: uniqueName })}
          onPress={openForm}
        />
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('editor.list.delete', { name: uniqueName })}
          onPress={() => onDelete(record)}
        />
      </View>
    </Row>
  );
};

const useStyles = createUseStyles((colors) => ({
  card: {
    marginTop: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  stackedCard: { paddingRight: SPACING.md, paddingBottom: SPACING.sm },
  wideCard: { marginHorizontal: -SPACING.md },
  summary: { gap: SPACING.md, paddingVertical: SPACING.md },
  inlineSummary: { flexDirection: 'row', alignItems: 'center' },
  wideImage: { height: STACKED_IMAGE_HEIGHT, borderRadius: RADII.image },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: RADII.image },
  text: { gap: 2 },
  overline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  stackedActions: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.md },
}));

export default memo(RecordRow);
