import { useController } from 'react-hook-form';
import TextField from '../ui/TextField';

/** A TextField for the form field `name`. An error moves the focus to it. */
const FormTextField = ({ control, name, ...props }) => {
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
      {...props}
    />
  );
};

export default FormTextField;
