import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

// Both systems recognize these. iOS rejects many of the phones' own locales, such as es-AR.
const AMERICAN_LOCALES = { es: 'es-MX', en: 'en-US' };
const DEFAULT_LOCALES = { es: 'es-ES', en: 'en-GB' };

const OUTCOME_BY_ERROR_CODE = {
  aborted: 'finished',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  'not-allowed': 'denied',
};

// The package throws at import in a build without its native module, such as Expo Go.
const loadRecognizer = () => require('expo-speech-recognition').ExpoSpeechRecognitionModule;

// The recognizer leaves iOS's audio session active, which keeps other apps' music paused.
const releaseAudioSession = (recognizer) => {
  try {
    recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // iOS throws while audio is still stopping, but deactivates the session.
  }
};

const runRecognition = (recognizer, { lang, signal, onTranscript }) =>
  new Promise((resolve) => {
    let outcome = 'finished';
    const subscriptions = [
      recognizer.addListener('result', ({ results }) => {
        if (!signal.aborted && results[0]?.transcript) {
          onTranscript(results[0].transcript);
        }
      }),
      recognizer.addListener('error', ({ error }) => {
        outcome = OUTCOME_BY_ERROR_CODE[error] ?? 'failed';
      }),
      // `end` is always the last event, also after an error.
      recognizer.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        signal.removeEventListener('abort', recognizer.abort);
        if (Platform.OS === 'ios') {
          releaseAudioSession(recognizer);
        }
        resolve(signal.aborted ? 'finished' : outcome);
      }),
    ];
    signal.addEventListener('abort', recognizer.abort);
    recognizer.start({ lang, interimResults: true, addsPunctuation: true });
  });

export const speech = {
  isAvailable: () =>
    requireOptionalNativeModule('ExpoSpeechRecognition') !== null &&
    loadRecognizer().isRecognitionAvailable(),

  /**
   * Calls `onTranscript(text)` with all the text heard so far, until a silence, `stopListening()`
   * or an abort of `signal`. Resolves to `finished`, `noSpeech`, `denied` or `failed`.
   */
  transcribeSpeech: async ({ language, timeZone, signal, onTranscript }) => {
    const recognizer = loadRecognizer();
    if (!(await recognizer.requestPermissionsAsync()).granted) {
      return 'denied';
    }
    const lang = (timeZone.startsWith('America/') ? AMERICAN_LOCALES : DEFAULT_LOCALES)[language];
    return signal.aborted ? 'finished' : runRecognition(recognizer, { lang, signal, onTranscript });
  },

  /** Unlike an abort, this still delivers the last words. */
  stopListening: () => loadRecognizer().stop(),
};
