import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import ReportButton from './ReportButton';

/** Says that answers can be wrong. With `responseId`, it also offers to report that answer. */
const AiDisclaimer = ({ responseId }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Row gap="sm" isStackable>
      {!isLargeText && <Icon name="sparkles-outline" size={16} color="textSecondary" />}
      <Column isFlexible>
        <AppText variant="caption" color="textSecondary">
          {t('ai.disclaimer')}
        </AppText>
      </Column>
      {responseId && <ReportButton responseId={responseId} label={t('ai.report.title')} />}
    </Row>
  );
};

export default AiDisclaimer;
