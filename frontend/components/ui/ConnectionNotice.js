import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTheme } from '../../theme';
import Notice from './Notice';

/** While offline, says in `message` what needs a connection. */
const ConnectionNotice = ({ message }) => {
  const { t } = useTranslation();
  const { isExtraLargeText } = useTheme();
  return (
    useIsOffline() && (
      <Notice
        icon="cloud-offline-outline"
        title={t('offline.title')}
        message={isExtraLargeText ? null : message}
      />
    )
  );
};

export default ConnectionNotice;
