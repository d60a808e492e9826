import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTheme } from '../../theme';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Row from '../ui/Row';

/**
 * The messages left today, or else the typed text's `error`, and its character `counter`. Large
 * text has room for one of the two, so the counter replaces the other while `hasText`.
 */
const ChatStatus = ({ remainingMessageCount, hasText, counter, error }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  // Offline, the cached count may be another day's.
  const isCountKnown = !useIsOffline() && remainingMessageCount !== undefined;
  const color = error ? 'danger' : 'textSecondary';
  const message =
    error ?? (isCountKnown && t('ai.remainingMessages', { count: remainingMessageCount }));
  return (
    <Row gap="sm">
      <Column isFlexible>
        <AppText variant="caption" color={color}>
          {isLargeText && hasText ? counter : message}
        </AppText>
      </Column>
      {!isLargeText && (
        <Column>
          <AppText variant="caption" color={color}>
            {counter}
          </AppText>
        </Column>
      )}
    </Row>
  );
};

export default ChatStatus;
