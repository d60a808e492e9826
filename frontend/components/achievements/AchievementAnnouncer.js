import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectBannerKind } from '../../store/achievementsSlice';
import { selectVisibleToast } from '../../store/toastsSlice';
import { SCREEN_PADDING, SPACING, createUseStyles } from '../../theme';
import FadeIn from '../ui/FadeIn';
import NewAchievementCard from './NewAchievementCard';

const BANNER_DURATION_MS = 4000;

const AchievementAnnouncer = () => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const kind = useSelector(selectBannerKind);
  const hasToast = useSelector((state) => Boolean(selectVisibleToast(state)));
  const [visibleKind, setVisibleKind] = useState();
  // A toast has the same position, so the banner waits for it. A later toast does not restart it.
  if (kind !== visibleKind && !hasToast) {
    setVisibleKind(kind);
  }
  if (!kind || kind !== visibleKind) {
    return null;
  }
  return (
    <FadeIn key={kind} accessible role="alert" style={[styles.banner, { top: top + SPACING.sm }]}>
      <NewAchievementCard kind={kind} seenDelayMs={BANNER_DURATION_MS} style={styles.card} />
    </FadeIn>
  );
};

const useStyles = createUseStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    pointerEvents: 'none',
  },
  card: {
    borderWidth: 1,
    borderColor: colors.accent,
    boxShadow: `0 6px 20px ${colors.scrimLight}`,
  },
}));

export default AchievementAnnouncer;
