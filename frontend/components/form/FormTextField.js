import { useController } from 'react-hook-form';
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
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      hint={(characterLimit && formatCharacterCount(value, characterLimit)) ?? hint}
      {...props}
    />
  );
};

export default FormTextField;
