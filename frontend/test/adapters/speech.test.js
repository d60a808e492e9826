import { requireOptionalNativeModule } from 'expo';
import { speech } from '../../adapters/speech';

const listeners = new Map();
const mockRecognizer = {
  addListener: (eventName, listener) => {
    listeners.set(eventName, listener);
    return { remove: () => listeners.delete(eventName) };
  },
  isRecognitionAvailable: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  setAudioSessionActiveIOS: jest.fn(),
};
const mockLoadRecognizer = jest.fn(() => mockRecognizer);

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn(() => ({})) }));
jest.mock('expo-speech-recognition', () => ({
  get ExpoSpeechRecognitionModule() {
    return mockLoadRecognizer();
  },
}));

const emitEvent = (eventName, event) => listeners.get(eventName)(event);

const startTranscription = async (options) => {
  const controller = new AbortController();
  const onTranscript = jest.fn();
  const outcome = speech.transcribeSpeech({
    language: 'es',
    timeZone: 'Europe/Madrid',
    signal: controller.signal,
    onTranscript,
    ...options,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { controller, onTranscript, outcome };
};

beforeEach(() => {
  jest.clearAllMocks();
  listeners.clear();
  mockRecognizer.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('isAvailable returns false without loading the package when the native module is absent', () => {
  requireOptionalNativeModule.mockReturnValueOnce(null);

  expect(speech.isAvailable()).toBe(false);
  expect(mockLoadRecognizer).not.toHaveBeenCalled();
});

test.each([true, false])('isAvailable returns %s when the system does', (expected) => {
  mockRecognizer.isRecognitionAvailable.mockReturnValue(expected);

  expect(speech.isAvailable()).toBe(expected);
});

test.each([
  ['es', 'Europe/Madrid', 'es-ES'],
  ['es', 'America/Argentina/Buenos_Aires', 'es-MX'],
  ['en', 'America/Bogota', 'en-US'],
])('transcribeSpeech recognizes %s in %s as %s', async (language, timeZone, expectedLocale) => {
  await startTranscription({ language, timeZone });

  expect(mockRecognizer.start).toHaveBeenCalledWith({
    lang: expectedLocale,
    interimResults: true,
    addsPunctuation: true,
  });
});

test('transcribeSpeech reports each transcript and removes its listeners at the end', async () => {
  const { onTranscript, outcome } = await startTranscription();

  emitEvent('result', { results: [{ transcript: 'Algo' }] });
  emitEvent('result', { results: [{ transcript: 'Algo lento' }] });
  emitEvent('result', { results: [] });
  emitEvent('end');

  expect(await outcome).toBe('finished');
  expect(onTranscript.mock.calls).toEqual([['Algo'], ['Algo lento']]);
  expect(listeners.size).toBe(0);
});

test("transcribeSpeech lets other apps' music resume at the end", async () => {
  await startTranscription();

  emitEvent('end');

  expect(mockRecognizer.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
    notifyOthersOnDeactivation: true,
  });
});

test('transcribeSpeech finishes when the audio session is busy', async () => {
  mockRecognizer.setAudioSessionActiveIOS.mockImplementationOnce(() => {
    throw new Error('Session deactivation failed');
  });
  const { outcome } = await startTranscription();

  emitEvent('end');

  expect(await outcome).toBe('finished');
});

test('transcribeSpeech does not start without the permission', async () => {
  mockRecognizer.requestPermissionsAsync.mockResolvedValue({ granted: false });

  const { outcome } = await startTranscription();

  expect(await outcome).toBe('denied');
  expect(mockRecognizer.start).not.toHaveBeenCalled();
});

test.each([
  ['no-speech', 'noSpeech'],
  ['not-allowed', 'denied'],
  ['network', 'failed'],
])('transcribeSpeech maps the error %s to %s', async (error, expectedOutcome) => {
  const { outcome } = await startTranscription();

  emitEvent('error', { error });
  emitEvent('end');

  expect(await outcome).toBe(expectedOutcome);
});

test('an abort cancels the recognition and ignores a late result', async () => {
  const { controller, onTranscript, outcome } = await startTranscription();

  controller.abort();
  emitEvent('result', { results: [{ transcript: 'Tarde' }] });
  emitEvent('error', { error: 'client' });
  emitEvent('end');

  expect(await outcome).toBe('finished');
  expect(mockRecognizer.abort).toHaveBeenCalledTimes(1);
  expect(onTranscript).not.toHaveBeenCalled();
});

test('an abort during the permission dialog prevents the start', async () => {
  const controller = new AbortController();
  mockRecognizer.requestPermissionsAsync.mockImplementation(async () => {
    controller.abort();
    return { granted: true };
  });

  await startTranscription({ signal: controller.signal });

  expect(mockRecognizer.start).not.toHaveBeenCalled();
});

test('stopListening asks the recognizer for its final result', () => {
  speech.stopListening();

  expect(mockRecognizer.stop).toHaveBeenCalledTimes(1);
});
