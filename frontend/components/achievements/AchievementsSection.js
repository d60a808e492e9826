import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useAchievements } from '../../hooks/useAchievements';
import { RADII, SPACING, createUseStyles } from '../../theme';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import Section from '../ui/Section';
import Touchable from '../ui/Touchable';
import AchievementBadge from './AchievementBadge';
import AchievementDetail from './AchievementDetail';

const MAX_BADGE_SIZE = 60;
const BADGE_WIDTH_RATIO = 0.16;

const AchievementsSection = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const achievements = useAchievements();
  const [selectedKind, setSelectedKind] = useState(null);
  const earnedAchievements = achievements
    .filter(({ earnedAt }) => earnedAt)
    .sort((first, second) => Date.parse(second.earnedAt) - Date.parse(first.earnedAt));
  const selectedAchievement =
    achievements.find(({ kind }) => kind === selectedKind) ??
    earnedAchievements[0] ??
    achievements[0];
  const badgeSize = Math.min(MAX_BADGE_SIZE, Math.floor(width * BADGE_WIDTH_RATIO));

  const earnedCount = (
    <AppText variant="label" color="accent">
      {t('achievements.progress', {
        value: earnedAchievements.length,
        target: achievements.length,
      })}
    </AppText>
  );

  return (
    <Section title={t('achievements.title')} accessory={earnedCount}>
      <Row role="radiogroup" gap="xs" style={styles.badges}>
        {achievements.map(({ kind, earnedAt }) => (
          <Touchable
            key={kind}
            role="radio"
            label={`${t(`achievements.kinds.${kind}.title`)}. ${t(earnedAt ? 'achievements.earned' : 'achievements.locked')}`}
            aria-checked={kind === selectedAchievement.kind}
            onPress={() => setSelectedKind(kind)}
          >
            <AchievementBadge kind={kind} isEarned={Boolean(earnedAt)} size={badgeSize} />
            {kind === selectedAchievement.kind && <View style={styles.indicator} />}
          </Touchable>
        ))}
      </Row>
      <AchievementDetail achievement={selectedAchievement} />
    </Section>
  );
};

const useStyles = createUseStyles((colors) => ({
  badges: { alignItems: 'flex-start', justifyContent: 'space-between' },
  indicator: {
    alignSelf: 'center',
    width: SPACING.xl,
    height: SPACING.xs,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));

export default AchievementsSection;
