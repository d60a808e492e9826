import { MAX_LIKED_BAND_COUNT } from '@estruendo/common/schemas/ai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BandChips from '../bands/BandChips';
import BandPickerSheet from '../bands/BandPickerSheet';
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
      <BandChips
        bands={bands}
        canAdd={bands.length < MAX_LIKED_BAND_COUNT}
        onAdd={() => setIsPickerOpen(true)}
        onRemove={toggleBand}
      />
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
