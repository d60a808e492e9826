import { useTranslation } from 'react-i18next';
import { useDictation } from '../../hooks/useDictation';
import {
  MIN_HEIGHTS,
  RADII,
  SCREEN_PADDING,
  SPACING,
  createUseStyles,
  useTheme,
} from '../../theme';
import AppTextInput from '../ui/AppTextInput';
import Column from '../ui/Column';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';

// Leaves part of the conversation visible above the keyboard of the smallest phone.
const MAX_INPUT_HEIGHT = 160;

/** The question's field and buttons, with `children` above them. */
const ChatComposer = ({ text, canSend, onChangeText, onSend, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText, isExtraLargeText } = useTheme();
  const { isAvailable, isListening, toggleDictation, cancelDictation } = useDictation(
    text,
    onChangeText,
  );
  const placeholder = t(isListening ? 'assistant.listening' : 'assistant.inputLabel');

  const changeText = (nextText) => {
    cancelDictation();
    onChangeText(nextText);
  };

  const sendText = () => {
    if (canSend) {
      cancelDictation();
      onSend();
    }
  };

  const microphoneButton = isAvailable && (
    <IconButton
      variant="plain"
      icon={isListening ? 'stop-circle' : 'mic-outline'}
      color={isListening ? 'accent' : undefined}
      label={t(isListening ? 'assistant.stopDictation' : 'assistant.startDictation')}
      onPress={toggleDictation}
      style={styles.microphone}
    />
  );

  return (
    <Column gap="sm" style={styles.composer}>
      {children}
      <Row gap="sm" style={styles.controls}>
        <Row gap="xs" style={[styles.field, isListening && styles.listeningField]}>
          <AppTextInput
            multiline
            label={t('assistant.inputLabel')}
            placeholder={isLargeText ? t('assistant.shortPlaceholder') : placeholder}
            value={text}
            selection={isListening ? { start: text.length } : undefined}
            onChangeText={changeText}
            enterKeyHint="send"
            submitBehavior="submit"
            onSubmitEditing={sendText}
            style={styles.input}
          />
          {!isExtraLargeText && microphoneButton}
        </Row>
        <Column style={styles.buttons}>
          {isExtraLargeText && microphoneButton}
          <IconButton
            variant="primary"
            icon="arrow-up"
            label={t('assistant.send')}
            isDisabled={!canSend}
            onPress={sendText}
          />
        </Column>
      </Row>
    </Column>
  );
};

const useStyles = createUseStyles((colors) => ({
  composer: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.sm },
  controls: { alignItems: 'flex-end' },
  field: {
    flex: 1,
    alignItems: 'flex-end',
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  listeningField: { borderColor: colors.accent },
  // Unlike padding, a margin also keeps scrolled text off the field's edge.
  input: {
    minHeight: MIN_HEIGHTS.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    marginVertical: SPACING.xs,
  },
  microphone: { marginBottom: SPACING.xs },
  buttons: { paddingBottom: SPACING.xs + 1 },
}));

export default ChatComposer;
