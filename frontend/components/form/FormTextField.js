import { use, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AutoScrollContext } from '../ui/AutoScrollView';
import TextField from '../ui/TextField';

const COUNTER_THRESHOLD_RATIO = 0.7;

const formatCharacterCount = (text, limit) => {
  // The schemas count code points, not UTF-16 units.
  const characterCount = [...text].length;
  return characterCount >= limit * COUNTER_THRESHOLD_RATIO ? `${characterCount}/${limit}` : null;
};

/**
 * A TextField for the form field `name`. An error moves the focus to it. Near `characterLimit`, a
 * counter replaces `hint`; unlike `maxLength`, it never truncates pasted text.
 */
const FormTextField = ({ control, name, characterLimit, hint, ...props }) => {
  const autoScroll = use(AutoScrollContext);
  const viewRef = useRef(null);
  const inputRef = useRef(null);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  // Focus alone does not scroll to an input that already has it.
  const focusField = () => {
    inputRef.current?.focus();
    autoScroll.scrollToField(viewRef);
  };
  useImperativeHandle(ref, () => ({ focus: focusField }));

  return (
    <View ref={viewRef}>
      <TextField
        ref={inputRef}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        hint={(characterLimit && formatCharacterCount(value, characterLimit)) ?? hint}
        {...props}
      />
    </View>
  );
};

export default FormTextField;
