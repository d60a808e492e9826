import { useTranslation } from 'react-i18next';
import { useMarkAchievementSeen } from '../../hooks/useAchievements';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme';
import Card from '../ui/Card';
import Row from '../ui/Row';
import RowText from '../ui/RowText';
import AchievementBadge from './AchievementBadge';

/** Announces the achievement `kind`. After `seenDelayMs` it counts as seen, and has no banner. */
const NewAchievementCard = ({ kind, seenDelayMs = 0, style }) => {
  const { t } = useTranslation();
  const { isLargeText, isExtraLargeText } = useTheme();
  const title = t('achievements.announcement', { title: t(`achievements.kinds.${kind}.title`) });
  useAnnouncement(title);
  useMarkAchievementSeen(kind, seenDelayMs);
  return (
    <Card style={style}>
      <Row>
        {!isExtraLargeText && <AchievementBadge kind={kind} isEarned size={44} />}
        <RowText
          title={title}
          detail={!isLargeText && t(`achievements.kinds.${kind}.requirement`)}
        />
      </Row>
    </Card>
  );
};

export default NewAchievementCard;
