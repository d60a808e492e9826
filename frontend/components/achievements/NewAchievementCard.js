import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme';
import Card from '../ui/Card';
import Row from '../ui/Row';
import RowText from '../ui/RowText';
import AchievementBadge from './AchievementBadge';

const NewAchievementCard = ({ kind, style }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Card style={style}>
      <Row>
        {!isLargeText && <AchievementBadge kind={kind} isEarned size={44} />}
        <RowText
          title={t('achievements.announcement', { title: t(`achievements.kinds.${kind}.title`) })}
          detail={!isLargeText && t(`achievements.kinds.${kind}.requirement`)}
        />
      </Row>
    </Card>
  );
};

export default NewAchievementCard;
