const { randomUUID } = require('node:crypto');
const { TEST_QUESTION_COUNT } = require('@estruendo/common/personalityTests');
const { TRIVIA_OPTION_COUNT } = require('@estruendo/common/trivia');
const { createMember } = require('./backend');
const { pressButton } = require('./editorActions');

/** Plays `questions` from the intro to the summary, failing those at `wrongIndexes`. */
const playTriviaRound = async ({ page }, questions, wrongIndexes = []) => {
  await pressButton(page, 'Empezar');
  for (const [index, { options, correctIndex }] of questions.entries()) {
    const offset = wrongIndexes.includes(index) ? 1 : 0;
    await pressButton(page, options[(correctIndex + offset) % TRIVIA_OPTION_COUNT]);
    await pressButton(page, /^(Siguiente|Ver resultado)$/);
  }
};

/** Chooses `optionIndex` in every question of a personality test. */
const completePersonalityTest = async ({ page }, optionIndex = 0) => {
  for (let index = 0; index < TEST_QUESTION_COUNT; index += 1) {
    await page.getByRole('radio').nth(optionIndex).click();
  }
};

/** Presses the share button `name`. Resolves to the `{ message, imageDataUrl }` that it shares. */
const captureShare = async ({ page }, name) => {
  // The browser's capture measures baselines in a hidden element, which must not follow fontScale.
  await page.addStyleTag({
    content: 'body > [style*="visibility: hidden"] { text-size-adjust: 100% }',
  });
  await pressButton(page, name);
  const share = await page.waitForFunction(() =>
    globalThis.estruendoServices.adapters.sharing.shares.pop(),
  );
  return share.jsonValue();
};

/** Signs in as a new member who has earned `triviaPerfect`. */
const signInAsPlayer = async (app) => {
  const member = await createMember({ displayName: 'riff_norte' });
  const { questions } = await member.call('getTriviaQuestions');
  await member.call('submitTriviaRound', {
    id: randomUUID(),
    questionIds: questions.map(({ id }) => id),
    answers: questions.map(({ correctIndex }) => correctIndex),
    finishedAt: new Date().toISOString(),
  });
  await app.signIn(member);
  return member;
};

module.exports = { signInAsPlayer, playTriviaRound, completePersonalityTest, captureShare };
