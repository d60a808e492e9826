import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import TextField from '../ui/TextField';

/**
 * Edits one text, checked by a createTextValidator `validateText`. A tap outside keeps what was
 * typed; only the cancel button discards it. `children` go below the submit button.
 */
const TextEditSheet = ({
  title,
  label,
  initialText = '',
  submitTitle,
  validateText,
  onSubmit,
  onClose,
  onCancel = onClose,
  children,
}) => {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { counter, error } = validateText(text);

  const submitText = () => {
    setIsSubmitted(true);
    if (!error) {
      onClose();
      onSubmit(text.trim());
    }
  };

  return (
    <Sheet
      title={title}
      action={{ title: t('actions.cancel'), onPress: onCancel }}
      onClose={text === initialText ? onClose : submitText}
    >
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        error={isSubmitted || text.trim() !== '' ? error : null}
        hint={counter}
        autoFocus={!children}
        enterKeyHint="done"
        onSubmitEditing={submitText}
      />
      <Button title={submitTitle} onPress={submitText} />
      {children}
    </Sheet>
  );
};

export default TextEditSheet;
