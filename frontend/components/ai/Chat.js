import { AI_REQUEST_SCHEMAS } from '@estruendo/common/schemas/ai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAiConsent } from '../../hooks/useAiConsent';
import { useChat } from '../../hooks/useChat';
import { useToast } from '../../hooks/useToast';
import { useTheme } from '../../theme';
import { createTextValidator } from '../../utils/textValidation';
import DiscardChangesGuard from '../form/DiscardChangesGuard';
import ScrollContent from '../ui/ScrollContent';
import StackHeader from '../ui/StackHeader';
import AiConsentSheet from './AiConsentSheet';
import ChatComposer from './ChatComposer';
import ChatHistory from './ChatHistory';
import ChatStatus from './ChatStatus';
import ChatWelcome from './ChatWelcome';
import ClearChatButton from './ClearChatButton';

const validateQuestion = createTextValidator(AI_REQUEST_SCHEMAS.chat.properties.text);

/** A member's assistant: header, conversation and composer. */
const Chat = () => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { showError } = useToast();
  const chat = useChat();
  const consent = useAiConsent();
  const [text, setText] = useState('');
  const { counter, error } = validateQuestion(text);
  const hasText = text.trim() !== '';
  const hasHistory = chat.exchanges.length > 0;
  const hasPendingQuestions = chat.pendingQuestions.length > 0;

  const sendText = () => {
    if (error) {
      showError(error);
      return;
    }
    consent.runWithConsent(() => {
      chat.sendQuestion(text.trim());
      setText('');
    });
  };

  const sendSuggestion = (question) => consent.runWithConsent(() => chat.sendQuestion(question));

  const editQuestion = (question) => {
    setText(`${question.text} ${text}`.trim());
    chat.discardQuestion(question);
  };

  // At large text the status scrolls with the conversation, which would otherwise have no room.
  const status = (
    <ChatStatus
      remainingMessageCount={chat.remainingMessageCount}
      hasText={hasText}
      counter={counter}
      error={hasText ? error : null}
    />
  );

  return (
    <>
      <StackHeader title={t('assistant.title')}>
        <ClearChatButton
          isDisabled={!hasHistory || chat.isAwaitingAnswer}
          onCleared={chat.discardAllQuestions}
        />
      </StackHeader>
      {hasHistory || hasPendingQuestions ? (
        <ChatHistory
          chat={chat}
          footer={isLargeText && (hasText || !hasPendingQuestions) && status}
          onEditQuestion={editQuestion}
        />
      ) : (
        <ScrollContent gap="md">
          <ChatWelcome query={chat.query} onSelectQuestion={sendSuggestion} />
          {isLargeText && status}
        </ScrollContent>
      )}
      <ChatComposer
        text={text}
        canSend={hasText && !chat.isAwaitingAnswer}
        onChangeText={setText}
        onSend={sendText}
      >
        {!isLargeText && status}
      </ChatComposer>
      <AiConsentSheet consent={consent} />
      <DiscardChangesGuard
        hasChanges={hasText || chat.pendingQuestions.some((question) => question.error)}
        title={t('assistant.discardTitle')}
        message={t('assistant.discardMessage')}
        cancelTitle={t('assistant.stay')}
      />
    </>
  );
};

export default Chat;
