/** A failure of the model. `message` is logged, so it must quote no prompt and no answer. */
class AiError extends Error {
  name = 'AiError';
}

module.exports = { AiError };
