import { useState } from 'react';
import OptionSheet from './OptionSheet';
import PickerField from './PickerField';

/** A field that picks one of `options` in an OptionSheet. */
const SelectField = ({ label, error, hint, options, value, ...sheetProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.title;
  return (
    <>
      <PickerField
        label={label}
        valueText={valueText}
        error={error}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onClose={() => setIsOpen(false)}
          {...sheetProps}
        />
      )}
    </>
  );
};

export default SelectField;
