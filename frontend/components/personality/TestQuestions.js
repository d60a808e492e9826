import { PERSONALITY_TESTS } from '@estruendo/common/personalityTests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useAdapters } from '../../hooks/useServices';
import { RADII, useTheme } from '../../theme';
import DiscardChangesGuard from '../form/DiscardChangesGuard';
import AnswerOption from '../games/AnswerOption';
import Question from '../games/Question';
import QuestionHeader from '../games/QuestionHeader';
import Artwork from '../ui/Artwork';
import Button from '../ui/Button';
import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';

const SELECTED_MARK = { icon: 'checkmark-circle', color: 'accent' };

/** Asks the questions of `testType` in order, then calls `onFinish(answers)`. */
const TestQuestions = ({ testType, onFinish }) => {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { isLargeText } = useTheme();
  const isShortScreen = useIsShortScreen();
  const hasArtwork = !isShortScreen && !isLargeText;
  const [answers, setAnswers] = useState([]);
  const [questionIndex, setQuestionIndex] = useState(0);
  const { questions } = PERSONALITY_TESTS[testType];
  const { text, options } = t(`${testType}.questions.${questions[questionIndex].id}`, {
    returnObjects: true,
  });

  const selectOption = (optionIndex) => {
    device.playHaptic();
    const nextAnswers = [...answers];
    nextAnswers[questionIndex] = optionIndex;
    if (questionIndex === questions.length - 1) {
      onFinish(nextAnswers);
    } else {
      setAnswers(nextAnswers);
      setQuestionIndex(questionIndex + 1);
    }
  };

  const previousButton = (
    <Button
      variant="outline"
      icon="arrow-back"
      title={t('personality.previous')}
      isDisabled={questionIndex === 0}
      onPress={() => setQuestionIndex(questionIndex - 1)}
    />
  );

  return (
    <Screen>
      <QuestionHeader questionIndex={questionIndex} questionCount={questions.length} />
      <ScrollContent key={questionIndex} gap="sm" footer={!isShortScreen && previousButton}>
        {hasArtwork && <Artwork recordId={questions[questionIndex].id} style={styles.artwork} />}
        <Question overline={t(`${testType}.title`)} text={text}>
          {options.map((option, index) => (
            <AnswerOption
              key={index}
              index={index}
              text={option}
              role="radio"
              aria-checked={answers[questionIndex] === index}
              mark={answers[questionIndex] === index && SELECTED_MARK}
              onPress={() => selectOption(index)}
            />
          ))}
        </Question>
        {isShortScreen && previousButton}
      </ScrollContent>
      <DiscardChangesGuard
        hasChanges={answers.length > 0}
        title={t('personality.leaveTitle')}
        message={t('personality.leaveMessage')}
        confirmTitle={t('games.leave')}
        cancelTitle={t('games.keepPlaying')}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  // Takes the height that the question leaves free.
  artwork: { flexGrow: 1, minHeight: 72, borderRadius: RADII.card },
});

export default TestQuestions;
