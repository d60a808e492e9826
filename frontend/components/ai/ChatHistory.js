import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useNow';
import { SCREEN_PADDING, SPACING, useTheme } from '../../theme';
import { formatChatDate } from '../../utils/chat';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ConnectionNotice from '../ui/ConnectionNotice';
import AiDisclaimer from './AiDisclaimer';
import ChatAnswer from './ChatAnswer';
import { QuestionBubble } from './ChatBubble';
import PendingQuestion from './PendingQuestion';

const DaySeparator = ({ date, previousDate, today }) =>
  date !== previousDate && (
    <AppText variant="caption" color="textSecondary" role="heading" align="center">
      {formatChatDate(date, today)}
    </AppText>
  );

/**
 * The conversation of a useChat `chat`, with `footer` below it. The list is inverted, so that it
 * starts at the newest answer and stays there when the keyboard opens. A row is a whole exchange,
 * so that a screen reader meets each question before its answer.
 */
const ChatHistory = ({ chat, footer, onEditQuestion }) => {
  const { t } = useTranslation();
  const { isExtraLargeText } = useTheme();
  const today = useToday();
  const listRef = useRef(null);
  const { query, exchanges, pendingQuestions, isAwaitingAnswer } = chat;

  useEffect(() => {
    if (isAwaitingAnswer) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isAwaitingAnswer]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={exchanges}
      extraData={today}
      renderItem={({ item, index }) => (
        <View style={styles.exchange}>
          <DaySeparator date={item.date} previousDate={exchanges[index + 1]?.date} today={today} />
          <QuestionBubble text={item.question} />
          <ChatAnswer question={item.question} answer={item.answer} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.exchange}>
          {pendingQuestions.length > 0 ? (
            <DaySeparator date={today} previousDate={exchanges[0]?.date} today={today} />
          ) : (
            !isExtraLargeText && <AiDisclaimer />
          )}
          {pendingQuestions.map((question) => (
            <PendingQuestion
              key={question.id}
              question={question}
              canRetry={!isAwaitingAnswer}
              onEdit={() => onEditQuestion(question)}
              onRetry={() => chat.sendQuestion(question.text)}
            />
          ))}
          <ConnectionNotice message={t('ai.offline')} />
          {footer}
        </View>
      }
      ListFooterComponent={
        <>
          {isExtraLargeText && <AiDisclaimer />}
          {query.hasNextPage && (
            <Button
              isCompact
              variant="text"
              title={t('assistant.loadOlder')}
              isLoading={query.isFetching}
              onPress={query.loadNextPage}
            />
          )}
        </>
      }
      onEndReached={query.error ? undefined : query.loadNextPage}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  // In an inverted list, `flex-end` keeps a short conversation at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SCREEN_PADDING },
  exchange: { gap: SPACING.md, paddingBottom: SPACING.md },
});

export default ChatHistory;
