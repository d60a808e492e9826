import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBandCreation } from '../../../hooks/useBandCreation';
import { SPACING } from '../../../theme';
import { toBandValue } from '../../../utils/editor/eventForm';
import BandPickerSheet from '../../bands/BandPickerSheet';
import Chip from '../../ui/Chip';
import ChipRow from '../../ui/ChipRow';
import Field, { FieldFrame } from '../../ui/Field';

/** Picks or creates bands. `value` is an array of `{ id, name }`, with one at most if `isSingle`. */
const BandsField = ({ label, error, hint, isSingle = false, value, onChange }) => {
  const { t } = useTranslation();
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
    <Field label={label} error={error} hint={hint}>
      <FieldFrame hasError={Boolean(error)} style={styles.frame}>
        <ChipRow>
          {value.map((band) => (
            <Chip
              key={band.id}
              isSelected
              icon="close"
              title={band.name}
              label={t('editor.labels.removeBand', { name: band.name })}
              onPress={() => removeBand(band)}
            />
          ))}
          {!(isSingle && value.length > 0) && (
            <Chip icon="add" title={t('editor.labels.addBand')} onPress={() => setIsOpen(true)} />
          )}
        </ChipRow>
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

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 6, paddingVertical: SPACING.xs / 2 },
});

export default BandsField;
