import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from './useServices';
import { useToast } from './useToast';

/** Appends speech to `text`. The microphone closes when the screen loses the focus. */
export const useDictation = (text, onChangeText) => {
  const { t, i18n } = useTranslation();
  const { device, speech } = useAdapters();
  const { showError } = useToast();
  const [isAvailable] = useState(speech.isAvailable);
  const [isListening, setIsListening] = useState(false);
  const controllerRef = useRef(null);

  const cancelDictation = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelDictation, [cancelDictation]));

  const startDictation = async () => {
    controllerRef.current = new AbortController();
    setIsListening(true);
    const outcome = await speech
      .transcribeSpeech({
        language: i18n.language,
        timeZone: device.getTimeZone(),
        signal: controllerRef.current.signal,
        onTranscript: (transcript) => onChangeText(`${text.trim()} ${transcript}`.trim()),
      })
      .catch(() => 'failed');
    setIsListening(false);
    if (outcome !== 'finished') {
      showError(t(`assistant.dictationErrors.${outcome}`));
    }
  };

  return {
    isAvailable,
    isListening,
    toggleDictation: isListening ? speech.stopListening : startDictation,
    cancelDictation,
  };
};
