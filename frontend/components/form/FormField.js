import { use, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AutoScrollContext } from '../ui/AutoScrollView';

/**
 * Connects a `component` that takes `value`, `onChange` and `error` to the form field `name`. An
 * error scrolls it into view. `onValueChange(value, previousValue)` runs after each change.
 */
const FormField = ({ control, name, component: Component, onValueChange, ...props }) => {
  const autoScroll = use(AutoScrollContext);
  const viewRef = useRef(null);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  // react-hook-form calls `focus` on the first field with an error.
  useImperativeHandle(ref, () => ({ focus: () => autoScroll.scrollToField(viewRef) }));

  const changeValue = (nextValue) => {
    onChange(nextValue);
    onValueChange?.(nextValue, value);
  };

  return (
    <View ref={viewRef}>
      <Component
        value={value}
        onChange={changeValue}
        error={fieldState.error?.message}
        {...props}
      />
    </View>
  );
};

export default FormField;
