import { matchesSearchText } from '@estruendo/common/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';
import OptionRow from './OptionRow';
import SearchField from './SearchField';
import Sheet from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 8;

/**
 * Picks one of `options`, each `{ value, title, detail? }`, and closes. A long list gets a search
 * field labelled `searchLabel`. With `clearTitle`, the choice can be set back to null.
 */
const OptionSheet = ({ title, options, value, searchLabel, clearTitle, onChange, onClose }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matchingOptions = options.filter((option) => matchesSearchText([option.title], searchText));

  const selectValue = (nextValue) => {
    onClose();
    onChange(nextValue);
  };
  const clearAction =
    clearTitle && value ? { title: clearTitle, onPress: () => selectValue(null) } : undefined;

  return (
    <Sheet title={title} action={clearAction} isTall={isSearchable} onClose={onClose}>
      {isSearchable && (
        <SearchField
          label={searchLabel ?? t('actions.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <View role="radiogroup">
        {matchingOptions.map((option) => (
          <OptionRow
            key={option.value}
            title={option.title}
            detail={option.detail}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
      {matchingOptions.length === 0 && (
        <AppText color="textSecondary">{t('states.noOptions')}</AppText>
      )}
    </Sheet>
  );
};

export default OptionSheet;
