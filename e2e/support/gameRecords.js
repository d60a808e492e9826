const times = require('lodash/times');

const buildQuestions = (fields) =>
  times(10, (index) => ({
    id: `question-${index}`,
    correctIndex: 1,
    difficulty: 'medium',
    ...fields,
  }));

const SHORT_QUESTIONS = buildQuestions({
  text: '¿En qué ciudad se formó Héroes del Silencio?',
  options: ['Madrid', 'Zaragoza', 'Valencia', 'Bilbao'],
  explanation: 'La banda nació en Zaragoza en los años ochenta.',
});

const buildText = (start, length) =>
  `${start.padEnd(length - 1, ' y la distorsión retumbaba en el último ensayo')}.`;

// Every text of these records has its maximum length.
const LONG_QUESTIONS = buildQuestions({
  text: buildText('Yunque Negro grababa', 140),
  options: ['Llovía', 'Nevaba', 'Tronaba', 'Amanecía'].map((start) => buildText(start, 60)),
  explanation: buildText('Nevaba en Madrid', 280),
});

const LONG_QUOTE = {
  id: 'long-quote',
  date: '2027-01-10',
  text: buildText('Nos cortaron la luz', 280),
  attribution: buildText('Yunque Negro, Hierro y ceniza', 120),
};

module.exports = { SHORT_QUESTIONS, LONG_QUESTIONS, LONG_QUOTE };
