const { drawQuestions, getDailyQuestions } = require('../services/games/triviaQuestions');
const { submitRound } = require('../services/games/triviaRounds');
const { getLocalDate } = require('../utils/dates');

const getTriviaQuestions = async ({ input, now, timeZone }, response) => {
  if (input.mode === 'random') {
    response.json({ questions: await drawQuestions() });
    return;
  }
  const date = getLocalDate(now, timeZone);
  const questions = await getDailyQuestions(date);
  response.json(questions.length > 0 ? { questions, date } : { questions });
};

const submitTriviaRound = async ({ user, input, now, timeZone }, response) => {
  response.json(await submitRound(user.id, input, now, timeZone));
};

module.exports = { getTriviaQuestions, submitTriviaRound };
