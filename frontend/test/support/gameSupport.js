import { PERSONALITY_TESTS } from '@estruendo/common/personalityTests';
import { act, fireEvent, screen } from '@testing-library/react-native';
import i18n from '../../locales';
import { advanceTime, pressControl, settleApp } from './renderApp';
import { TEST_ACCOUNT_ID, buildTestBand } from './testRecords';

/** Ten questions, `<prefix> 1` to `<prefix> 10`, whose correct option is "Zaragoza". */
export const buildTestQuestions = (prefix = 'Enunciado') =>
  Array.from({ length: 10 }, (_, index) => ({
    id: `${prefix}-${index + 1}`,
    text: `${prefix} ${index + 1}`,
    options: ['Madrid', 'Zaragoza', 'Valencia', 'Bilbao'],
    correctIndex: 1,
    difficulty: 'easy',
    explanation: 'Nacieron junto al Ebro.',
  }));

export const buildTestBattle = (fields) => ({
  pairId: 'lobo-de-mar:yunque-negro',
  genre: 'thrashMetal',
  bandA: buildTestBand(),
  bandB: buildTestBand({ id: 'lobo-de-mar', name: 'Lobo de Mar' }),
  voteCountA: 2,
  voteCountB: 1,
  hasVotedToday: false,
  ...fields,
});

/** Answers a started round of buildTestQuestions correctly, up to its last feedback. */
export const playToLastAnswer = async () => {
  await pressControl('Zaragoza');
  for (let index = 1; index < 10; index += 1) {
    await pressControl('Siguiente');
    await pressControl('Zaragoza');
  }
};

/** As playToLastAnswer, then opens the summary. */
export const answerEveryQuestion = async () => {
  await playToLastAnswer();
  await pressControl('Ver resultado');
};

export const completePersonalityTest = async (optionIndex) => {
  for (const { id } of PERSONALITY_TESTS.style.questions) {
    await settleApp();
    fireEvent.press(screen.getByLabelText(i18n.t(`style.questions.${id}.options.${optionIndex}`)));
  }
  await settleApp();
};

/** Presses `firstName`, then `secondName` within the interval of a double tap. */
export const doubleTapControls = async (firstName, secondName, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name: firstName }));
  await advanceTime(150);
  await pressControl(secondName, role);
};

/** Signs in while the SignIn screen is open, without its form. */
export const completeSignIn = async ({ services, adapters }) => {
  await act(async () =>
    services.session.signIn(await adapters.auth.signInWithCustomToken(TEST_ACCOUNT_ID)),
  );
  await settleApp();
};

/** Moves the clock to `instant` while the app is in the background, where no timer runs. */
export const resumeAppAt = async ({ adapters }, instant) => {
  act(() => adapters.device.emitForeground(false));
  jest.setSystemTime(new Date(instant));
  act(() => adapters.device.emitForeground(true));
  await settleApp();
};
