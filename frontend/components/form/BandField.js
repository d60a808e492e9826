import { useState } from 'react';
import BandPickerSheet from '../bands/BandPickerSheet';
import PickerField from '../ui/PickerField';

/** Picks one catalogue band. `value` is the band or null. */
const BandField = ({ value, onChange, ...fieldProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField valueText={value?.name} onPress={() => setIsOpen(true)} {...fieldProps} />
      {isOpen && (
        <BandPickerSheet
          selectedId={value?.id}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default BandField;
