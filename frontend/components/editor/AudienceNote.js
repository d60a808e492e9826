import { useTheme } from '../../theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

/** Says who is notified of a save. */
const AudienceNote = ({ text }) => {
  const { isLargeText } = useTheme();
  return (
    <Row gap="sm">
      {!isLargeText && <Icon name="notifications-outline" size={20} color="textSecondary" />}
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </Row>
  );
};

export default AudienceNote;
