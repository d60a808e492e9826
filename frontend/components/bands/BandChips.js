import { useTranslation } from 'react-i18next';
import { useBlockTouches } from '../../hooks/useBlockTouches';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';

/** The chosen `bands`, each removed by a tap, and a chip that adds one while `canAdd`. */
const BandChips = ({ bands, canAdd, onAdd, onRemove }) => {
  const { t } = useTranslation();
  const blockTouches = useBlockTouches();

  const removeBand = (band) => {
    // The next chip takes this one's position.
    blockTouches();
    onRemove(band);
  };

  return (
    <ChipRow>
      {bands.map((band) => (
        <Chip
          key={band.id}
          isSelected
          icon="close"
          title={band.name}
          label={t('bandPicker.remove', { name: band.name })}
          onPress={() => removeBand(band)}
        />
      ))}
      {canAdd && <Chip icon="add" title={t('bandPicker.add')} onPress={onAdd} />}
    </ChipRow>
  );
};

export default BandChips;
