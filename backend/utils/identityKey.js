const { createHash } = require('node:crypto');
const { normalizeSearchText } = require('@estruendo/common/text');

/** Returns a key that is equal for `texts` that differ only in case, accents or punctuation. */
const buildIdentityKey = (texts) =>
  createHash('sha256').update(texts.map(normalizeSearchText).join('|')).digest('hex').slice(0, 32);

const buildEventKey = ({ name, venue, city, startsAt }) =>
  buildIdentityKey([name, venue, city, new Date(startsAt).toISOString()]);

// The answer is part of the key: "Which of these bands is Spanish?" can be several questions.
const buildTriviaQuestionKey = ({ text, options, correctIndex }) =>
  buildIdentityKey([text, options[correctIndex]]);

module.exports = { buildIdentityKey, buildEventKey, buildTriviaQuestionKey };
