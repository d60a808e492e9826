import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../hooks/useServices';
import { MIN_HEIGHTS, RADII, SPACING, createUseStyles, useTheme } from '../../theme';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

/** A tap calls `onPress`, also on the drag handle, so that moving a song needs no gesture. */
const SongRow = ({ title, position, isActive, onPress, onDragStart, onDragEnd }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { iconScale, isLargeText } = useTheme();
  const { device } = useAdapters();

  const startDrag = () => {
    device.playHaptic();
    onDragStart();
  };

  // The press also ends when DragList takes over the touch. Called before that handover is
  // complete, `onDragEnd` would cancel the drag.
  const endPress = () => queueMicrotask(onDragEnd);

  return (
    <View style={styles.cell}>
      <View style={[styles.row, isLargeText && styles.tallRow, isActive && styles.activeRow]}>
        <Touchable label={`${position}. ${title}`} onPress={onPress} style={styles.summary}>
          <Row isStackable gap="sm">
            <AppText variant="section" color="accent" style={!isLargeText && styles.position}>
              {position}
            </AppText>
            <Column isFlexible>
              <AppText variant="title">{title}</AppText>
            </Column>
            <View style={isLargeText && styles.cornerMenu}>
              <Icon name="ellipsis-horizontal" size={20 * iconScale} color="textSecondary" />
            </View>
          </Row>
        </Touchable>
        <IconButton
          variant="plain"
          icon="reorder-three"
          iconSize={28}
          label={t('setlists.moveSong', { position, title })}
          onPress={onPress}
          onPressIn={startDrag}
          onPressOut={endPress}
          style={isLargeText && styles.cornerHandle}
        />
      </View>
    </View>
  );
};

const useStyles = createUseStyles((colors) => ({
  cell: { paddingBottom: SPACING.sm },
  row: {
    flexDirection: 'row',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  tallRow: { paddingLeft: SPACING.md },
  activeRow: { backgroundColor: colors.surfaceSelected },
  summary: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_HEIGHTS.button,
    paddingVertical: SPACING.sm,
  },
  position: { flexShrink: 0, minWidth: 32, textAlign: 'center' },
  cornerMenu: {
    position: 'absolute',
    top: SPACING.md,
    right: MIN_HEIGHTS.touchTarget + SPACING.md,
  },
  cornerHandle: { position: 'absolute', top: SPACING.md, right: SPACING.xs },
}));

export default SongRow;
