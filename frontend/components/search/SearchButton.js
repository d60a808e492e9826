import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from '../ui/IconButton';

const SearchButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search"
      label={t('actions.search')}
      onPress={() => navigation.navigate('Search')}
    />
  );
};

export default SearchButton;
