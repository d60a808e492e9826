import { MAX_LIKED_BAND_COUNT } from '@estruendo/common/schemas/ai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BandPickerSheet from '../bands/BandPickerSheet';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';
import Field from '../ui/Field';

/** Shows `defaultBands` while `value` is null. */
const LikedBandsField = ({ value, defaultBands, error, onChange }) => {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isOverLimit, setIsOverLimit] = useState(false);
  const bands = value ?? defaultBands;
  const bandIds = bands.map((band) => band.id);
  const label = t('recommender.likedBands', {
    bandCount: bands.length,
    limit: MAX_LIKED_BAND_COUNT,
  });

  const toggleBand = (band) => {
    const nextBands = bandIds.includes(band.id)
      ? bands.filter(({ id }) => id !== band.id)
      : [...bands, band];
    const exceedsLimit = nextBands.length > MAX_LIKED_BAND_COUNT;
    setIsOverLimit(exceedsLimit);
    if (!exceedsLimit) {
      onChange(nextBands);
    }
  };

  return (
    <Field label={label} error={error}>
      <ChipRow>
        {bands.map((band) => (
          <Chip
            key={band.id}
            isSelected
            icon="close"
            title={band.name}
            label={t('recommender.removeBand', { name: band.name })}
            onPress={() => toggleBand(band)}
          />
        ))}
        {bands.length < MAX_LIKED_BAND_COUNT && (
          <Chip icon="add" title={t('recommender.addBand')} onPress={() => setIsPickerOpen(true)} />
        )}
      </ChipRow>
      {isPickerOpen && (
        <BandPickerSheet
          title={label}
          selectedIds={bandIds}
          error={isOverLimit && t('fieldErrors.tooMany', { limit: MAX_LIKED_BAND_COUNT })}
          onSelect={toggleBand}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
};

export default LikedBandsField;
