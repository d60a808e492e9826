// Completes an editor's input with the derived fields of a stored record.

const buildTriviaQuestion = (input, now) => ({
  active: true,
  ...input,
  explanation: input.explanation || null,
  updatedAt: now.toISOString(),
});

const buildQuote = (input, now) => ({ ...input, updatedAt: now.toISOString() });

module.exports = { buildTriviaQuestion, buildQuote };
