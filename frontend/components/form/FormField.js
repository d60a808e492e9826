import { useController } from 'react-hook-form';

/** Connects a `component` that takes `value`, `onChange` and `error` to the form field `name`. */
const FormField = ({ control, name, component: Component, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Component
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
};

export default FormField;
