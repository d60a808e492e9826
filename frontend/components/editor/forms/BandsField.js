import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBandCreation } from '../../../hooks/useBandCreation';
import { toBandValue } from '../../../utils/editor/eventForm';
import BandChips from '../../bands/BandChips';
import BandPickerSheet from '../../bands/BandPickerSheet';
import FormField from '../../form/FormField';
import Field, { FieldFrame } from '../../ui/Field';

const BandsInput = ({ label, error, isSingle, value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds = value.map((band) => band.id);
  const addBand = (band) => onChange([...value, toBandValue(band)]);
  const removeBand = ({ id }) => onChange(value.filter((band) => band.id !== id));
  const openBandForm = useBandCreation(addBand);

  const createBand = (name) => {
    setIsOpen(false);
    openBandForm(name);
  };

  return (
    <Field label={label} error={error}>
      <FieldFrame hasError={Boolean(error)} style={styles.frame}>
        <BandChips
          bands={value}
          canAdd={!isSingle || value.length === 0}
          onAdd={() => setIsOpen(true)}
          onRemove={removeBand}
        />
      </FieldFrame>
      {isOpen && (
        <BandPickerSheet
          title={label}
          selectedIds={isSingle ? undefined : selectedIds}
          onSelect={(band) => (selectedIds.includes(band.id) ? removeBand(band) : addBand(band))}
          onCreate={createBand}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};

/** Picks or creates bands. The value is an array of `{ id, name }`, with one at most if `isSingle`. */
const BandsField = ({ control, name, isSingle = false }) => {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name={name}
      component={BandsInput}
      isSingle={isSingle}
      label={t(`editor.fields.${name}`)}
    />
  );
};

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 6, paddingVertical: 2 },
});

export default BandsField;
