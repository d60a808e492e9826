import { SECOND_MS } from '@estruendo/common/durations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import GameStateScreen from '../../components/games/GameStateScreen';
import TriviaIntro from '../../components/trivia/TriviaIntro';
import TriviaRound from '../../components/trivia/TriviaRound';
import Button from '../../components/ui/Button';
import HeroStateScreen from '../../components/ui/HeroStateScreen';
import { useBlockTouches } from '../../hooks/useBlockTouches';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePreference } from '../../hooks/usePreference';
import { useTriviaQuestions } from '../../hooks/useTrivia';

const TIME_LIMIT_MS = 20 * SECOND_MS;
const EXTENDED_TIME_LIMIT_MS = 60 * SECOND_MS;

const TriviaScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const blockTouches = useBlockTouches();
  const isOffline = useIsOffline();
  const [isTimerExtended] = usePreference('isTriviaTimerExtended');
  const [lastDailyDate, setLastDailyDate] = usePreference('lastDailyTriviaDate');
  const timeLimitMs = isTimerExtended ? EXTENDED_TIME_LIMIT_MS : TIME_LIMIT_MS;
  const [mode, otherMode] =
    route.params?.mode === 'random' ? ['random', 'daily'] : ['daily', 'random'];
  const query = useTriviaQuestions(mode);
  const isOtherModeCached = useTriviaQuestions(otherMode, { enabled: false }).isPlayable;
  // A copy, so that neither a refetch nor midnight changes the round in progress.
  const [questionSet, setQuestionSet] = useState(null);

  const markRoundFinished = () => {
    setLastDailyDate(questionSet.date ?? lastDailyDate);
    // A notification does not reopen the current route, so a summary needs different parameters.
    navigation.setParams({ isFinished: true });
  };
  const playAgain = () => {
    blockTouches();
    navigation.replaceParams({ mode: 'random' });
    setQuestionSet(null);
  };
  const switchMode = () => {
    blockTouches();
    navigation.setParams({ mode: otherMode });
  };
  const otherModeAction = {
    title: t(`trivia.modes.${otherMode}.action`),
    onPress: switchMode,
  };
  const gameTitle = t('games.tiles.trivia');

  if (questionSet) {
    return (
      <TriviaRound
        questionSet={questionSet}
        timeLimitMs={timeLimitMs}
        onFinish={markRoundFinished}
        onPlayAgain={playAgain}
      />
    );
  }
  if (query.isPlayable) {
    const isReplay = mode === 'daily' && query.data.date === lastDailyDate;
    const startAction = {
      title: t(isReplay ? 'trivia.replay' : 'trivia.start'),
      icon: isReplay ? 'refresh' : 'play',
      onPress: () => setQuestionSet(query.consumeQuestions()),
    };
    const footer = (
      <>
        <Button {...(isReplay ? otherModeAction : startAction)} />
        <Button variant="outline" {...(isReplay ? startAction : otherModeAction)} />
      </>
    );
    return (
      <TriviaIntro
        key={mode}
        mode={mode}
        date={query.data.date}
        isReplay={isReplay}
        timeLimitMs={timeLimitMs}
        footer={footer}
      />
    );
  }
  if (query.data) {
    return (
      <GameStateScreen
        gameTitle={gameTitle}
        artwork="amplifier-violet"
        title={t('trivia.emptyTitle')}
        message={t('trivia.emptyMessage')}
        action={{ title: t('games.chooseOther'), onPress: navigation.goBack }}
      />
    );
  }
  if (isOffline && isOtherModeCached) {
    return (
      <GameStateScreen
        gameTitle={gameTitle}
        artwork="lightning-cobalt"
        title={t('offline.title')}
        message={t(`trivia.modes.${mode}.offlineMessage`)}
        action={otherModeAction}
      />
    );
  }
  return <HeroStateScreen query={query} title={gameTitle} />;
};

export default TriviaScreen;
