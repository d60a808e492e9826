import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from './Chip';
import OptionSheet from './OptionSheet';

/** A chip that shows `name` or the chosen option, and picks it in an OptionSheet. */
const FilterChip = ({ name, title = name, options, value, ...sheetProps }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedTitle = options.find((option) => option.value === value)?.title;
  return (
    <>
      <Chip
        title={selectedTitle ?? name}
        label={selectedTitle ? `${selectedTitle}, ${name}` : name}
        icon="chevron-down"
        isSelected={Boolean(selectedTitle)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          clearTitle={t('filters.clear')}
          onClose={() => setIsOpen(false)}
          {...sheetProps}
        />
      )}
    </>
  );
};

export default FilterChip;
