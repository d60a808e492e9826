import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getAiErrorMessage, isDailyLimitError } from '../../utils/aiErrors';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import Row from '../ui/Row';
import { QuestionBubble } from './ChatBubble';
import TypingIndicator from './TypingIndicator';

/** A question whose answer is on its way or, with `error`, has failed. */
const PendingQuestion = ({ question: { text, error }, canRetry, onEdit, onRetry }) => {
  const { t } = useTranslation();
  return (
    <>
      <QuestionBubble text={text} />
      <ErrorNotice message={error && getAiErrorMessage(error)} />
      {error ? (
        <Row isStackable gap="sm" style={styles.actions}>
          <Button isCompact variant="subtle" title={t('actions.edit')} onPress={onEdit} />
          {!isDailyLimitError(error) && (
            <Button
              isCompact
              variant="subtle"
              icon="refresh"
              title={t('actions.retry')}
              isDisabled={!canRetry}
              onPress={onRetry}
            />
          )}
        </Row>
      ) : (
        <TypingIndicator />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end' },
});

export default PendingQuestion;
