import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/useAccountActions';
import { usePendingWriteCount } from '../../hooks/usePendingWrites';
import ConfirmSheet from '../ui/ConfirmSheet';
import ListRow from '../ui/ListRow';

const SignOutRow = () => {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const pendingWriteCount = usePendingWriteCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmSignOut = () => signOut(t('settings.signOut.done'));

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('settings.signOut.action')}
        trailing={null}
        onPress={pendingWriteCount > 0 ? () => setIsConfirming(true) : confirmSignOut}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.signOut.title')}
          message={t('settings.signOut.pendingWrites', { count: pendingWriteCount })}
          confirmTitle={t('settings.signOut.confirm')}
          onConfirm={confirmSignOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default SignOutRow;
