import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShareCard } from '../../hooks/useShareCard';
import { SPACING, useTheme } from '../../theme';
import { joinDetails } from '../../utils/catalogueText';
import { formatInstant } from '../../utils/dates';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import RowText from '../ui/RowText';
import AchievementBadge from './AchievementBadge';
import { ACHIEVEMENT_CONFIG } from './achievementConfig';

/** What an achievement takes, with a button that shares it or opens the screen that earns it. */
const AchievementDetail = ({ achievement: { kind, earnedAt, progress } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const shareCard = useShareCard();
  const { artwork, route } = ACHIEVEMENT_CONFIG[kind];
  const { title, requirement, shareText } = t(`achievements.kinds.${kind}`, {
    returnObjects: true,
  });
  const status = earnedAt
    ? joinDetails(t('achievements.earned'), formatInstant(earnedAt, 'shortDate'))
    : joinDetails(t('achievements.locked'), progress && t('achievements.progress', progress));

  const shareAchievement = () =>
    shareCard({
      message: t('achievements.shareMessage', { title, shareText }),
      card: {
        image: { artwork },
        emblem: <AchievementBadge kind={kind} isEarned size={88} style={styles.emblem} />,
        overline: t('achievements.unlocked'),
        title,
        titleVariant: 'poster',
        body: shareText,
        isCentered: true,
      },
    });

  const action = earnedAt
    ? {
        variant: 'primary',
        icon: 'share-outline',
        label: t('achievements.share'),
        onPress: shareAchievement,
      }
    : {
        icon: 'arrow-forward',
        label: t('achievements.earn', { title }),
        onPress: () => navigation.navigate(...route),
      };

  return (
    <Card>
      <Row isStackable>
        <Column isFlexible accessible aria-live="polite">
          <AppText variant="overline" color={earnedAt ? 'accent' : 'textSecondary'}>
            {status}
          </AppText>
          <RowText title={title} detail={requirement} />
        </Column>
        {isLargeText ? (
          <Button isCompact title={action.label} {...action} />
        ) : (
          <IconButton {...action} />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  emblem: { marginBottom: SPACING.sm },
});

export default AchievementDetail;
