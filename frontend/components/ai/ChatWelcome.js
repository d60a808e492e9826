import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import Card from '../ui/Card';
import ConnectionNotice from '../ui/ConnectionNotice';
import ListRow from '../ui/ListRow';
import QueryState, { hasContent } from '../ui/QueryState';
import Skeleton, { SkeletonBlock } from '../ui/Skeleton';
import StateView from '../ui/StateView';
import AiDisclaimer from './AiDisclaimer';

const SUGGESTION_ICONS = {
  agenda: 'calendar-outline',
  discovery: 'compass-outline',
  genre: 'flame-outline',
};

const ChatSkeleton = () => (
  <Skeleton>
    {[160, 96].map((answerHeight) => (
      <View key={answerHeight} style={styles.exchange}>
        <View style={styles.question}>
          <SkeletonBlock width="60%" height={46} />
        </View>
        <SkeletonBlock width="86%" height={answerHeight} />
      </View>
    ))}
  </Skeleton>
);

/** The chat without messages: the state of its `query`, then some first questions. */
const ChatWelcome = ({ query, onSelectQuestion }) => {
  const { t } = useTranslation();
  if (!hasContent(query)) {
    return <QueryState query={query} skeleton={<ChatSkeleton />} />;
  }
  return (
    <>
      <ConnectionNotice message={t('ai.offline')} />
      <StateView
        artwork="amplifier-teal"
        title={t('assistant.welcomeTitle')}
        message={t('assistant.welcomeMessage')}
      />
      <Card isList>
        {Object.entries(SUGGESTION_ICONS).map(([name, icon]) => {
          const question = t(`assistant.suggestions.${name}`);
          return (
            <ListRow
              key={name}
              icon={icon}
              title={question}
              onPress={() => onSelectQuestion(question)}
            />
          );
        })}
      </Card>
      <AiDisclaimer />
    </>
  );
};

const styles = StyleSheet.create({
  exchange: { gap: SPACING.md },
  question: { alignItems: 'flex-end' },
});

export default ChatWelcome;
