import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCountdown } from '../../hooks/useCountdown';
import { MIN_HEIGHTS, RADII, SPACING, createUseStyles, useTheme } from '../../theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

const WARNING_SECOND_COUNT = 5;

const TriviaTimer = ({ deadlineMs, onExpire }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { iconScale } = useTheme();
  const secondCount = useCountdown(deadlineMs);
  const label = t('trivia.remainingTime', { count: secondCount });
  const color = secondCount <= WARNING_SECOND_COUNT ? 'danger' : 'textPrimary';
  useAnnouncement(secondCount === WARNING_SECOND_COUNT && label);

  const handleExpiry = useEffectEvent(onExpire);
  useEffect(() => {
    if (secondCount === 0) {
      handleExpiry();
    }
  }, [secondCount]);

  return (
    <Row accessible role="timer" aria-label={label} gap="xs" style={styles.timer}>
      <Icon name="timer-outline" size={18 * iconScale} color={color} />
      <AppText variant="label" color={color} style={styles.count}>
        {secondCount} s
      </AppText>
    </Row>
  );
};

const useStyles = createUseStyles((colors) => ({
  timer: {
    minHeight: MIN_HEIGHTS.chip,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  count: { fontVariant: ['tabular-nums'] },
}));

export default TriviaTimer;
