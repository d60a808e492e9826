/** A transcription lasts until the test calls `finish(outcome)`, or the app stops or aborts it. */
export const createFakeSpeech = () => {
  const speech = {
    isAvailable: () => true,
    transcribeSpeech: jest.fn(
      ({ signal, onTranscript }) =>
        new Promise((resolve) => {
          Object.assign(speech, { emitTranscript: onTranscript, finish: resolve });
          signal.addEventListener('abort', () => resolve('finished'));
        }),
    ),
    stopListening: jest.fn(() => speech.finish('finished')),
  };
  return speech;
};
