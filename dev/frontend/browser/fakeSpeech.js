const WORD_INTERVAL_MS = 400;
const TRANSCRIPTS = {
  es: 'Quiero algo lento y pesado',
  en: 'I want something slow and heavy',
};

let isListening = false;

/** Dictates a fixed sentence, one word at a time. */
export const fakeSpeech = {
  isAvailable: () => true,
  transcribeSpeech: async ({ language, signal, onTranscript }) => {
    const words = TRANSCRIPTS[language].split(' ');
    isListening = true;
    for (let wordCount = 1; wordCount <= words.length && isListening; wordCount += 1) {
      await new Promise((resolve) => setTimeout(resolve, WORD_INTERVAL_MS));
      if (signal.aborted) {
        break;
      }
      onTranscript(words.slice(0, wordCount).join(' '));
    }
    return 'finished';
  },
  stopListening: () => {
    isListening = false;
  },
};
