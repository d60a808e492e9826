import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';

/** `isClose` shows a cross, for a flow that is abandoned rather than a page that is left. */
const BackButton = ({ isClose = false, variant }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isClose ? 'close' : 'chevron-back'}
      label={isClose ? t('actions.close') : t('actions.back')}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
};

export default BackButton;
