import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useNewAchievement } from '../../hooks/useAchievements';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectVisibleToast } from '../../store/toastsSlice';
import { SCREEN_PADDING, SPACING, createUseStyles } from '../../theme';
import FadeIn from '../ui/FadeIn';
import NewAchievementCard from './NewAchievementCard';

const BANNER_DURATION_MS = 4000;

const AchievementBanner = ({ kind, onDismiss }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useAnnouncement(t('achievements.announcement', { title: t(`achievements.kinds.${kind}.title`) }));

  useEffect(() => {
    const timeoutId = setTimeout(onDismiss, BANNER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [onDismiss]);

  return (
    <FadeIn accessible role="alert" style={[styles.banner, { top: top + SPACING.sm }]}>
      <NewAchievementCard kind={kind} style={styles.card} />
    </FadeIn>
  );
};

const AchievementAnnouncer = () => {
  const { kind, dismissAchievement } = useNewAchievement();
  const hasToast = useSelector((state) => Boolean(selectVisibleToast(state)));
  const [visibleKind, setVisibleKind] = useState();
  // A toast has the same position, so the banner waits for it. A later toast does not restart it.
  if (kind !== visibleKind && !hasToast) {
    setVisibleKind(kind);
  }
  return kind && kind === visibleKind ? (
    <AchievementBanner key={kind} kind={kind} onDismiss={dismissAchievement} />
  ) : null;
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
