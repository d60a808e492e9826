const { setTimeout: sleep } = require('node:timers/promises');
const times = require('lodash/times');

// Has the fields of all three features, so it answers a request of any kind.
const FIXED_OUTPUT = {
  text: 'Empieza por el primer disco.',
  recommendations: times(5, (index) => ({ name: `Banda ${index + 1}`, reason: 'Riffs enormes.' })),
  title: 'Noche perfecta',
  songs: times(25, (index) => `Canción ${index + 1}`),
};

/** Returns an AI client that records the messages of each call in `calls`. */
const createFakeAiClient = () => {
  const calls = [];
  let completion = JSON.stringify(FIXED_OUTPUT);
  let delayMs = 0;

  return {
    calls,
    completeChat: async ({ messages, signal }) => {
      calls.push(messages);
      return sleep(delayMs, completion, { signal });
    },
    /** An object is returned as JSON; a string is returned as it is, so it can be malformed. */
    setOutput: (output) => {
      completion = typeof output === 'string' ? output : JSON.stringify(output);
    },
    setDelay: (newDelayMs) => {
      delayMs = newDelayMs;
    },
  };
};

module.exports = { createFakeAiClient };
