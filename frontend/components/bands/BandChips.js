import { useTranslation } from 'react-i18next';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';

/** The chosen `bands`, each removed by a tap, and a chip that adds one while `canAdd`. */
const BandChips = ({ bands, canAdd, onAdd, onRemove }) => {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {bands.map((band) => (
        <Chip
          key={band.id}
          isSelected
          icon="close"
          title={band.name}
          label={t('bandPicker.remove', { name: band.name })}
          onPress={() => onRemove(band)}
        />
      ))}
      {canAdd && <Chip icon="add" title={t('bandPicker.add')} onPress={onAdd} />}
    </ChipRow>
  );
};

export default BandChips;
