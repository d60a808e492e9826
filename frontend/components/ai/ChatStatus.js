import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Row from '../ui/Row';

/** The messages left today, or else the typed text's `error`, and its character `counter`. */
const ChatStatus = ({ remainingMessageCount, counter, error }) => {
  const { t } = useTranslation();
  // Offline, the cached count may be another day's.
  const isCountKnown = !useIsOffline() && remainingMessageCount !== undefined;
  const countColor = remainingMessageCount === 0 ? 'warning' : 'textSecondary';
  return (
    <Row isStackable gap="sm">
      <Column isFlexible>
        <AppText variant="caption" color={error ? 'danger' : countColor}>
          {error ?? (isCountKnown && t('ai.remainingMessages', { count: remainingMessageCount }))}
        </AppText>
      </Column>
      <Column>
        <AppText variant="caption" color={error ? 'danger' : 'textSecondary'}>
          {counter}
        </AppText>
      </Column>
    </Row>
  );
};

export default ChatStatus;
