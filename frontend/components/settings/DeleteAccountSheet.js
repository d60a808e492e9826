import { deleteAccountSchema } from '@estruendo/common/schemas/profile';
import { findFieldErrors } from '@estruendo/common/validation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountDeletion } from '../../hooks/useAccountActions';
import { getErrorMessage } from '../../utils/errorMessages';
import ConfirmSheet from '../ui/ConfirmSheet';
import TextField from '../ui/TextField';

const DeleteAccountSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const deletion = useAccountDeletion();
  const [confirmation, setConfirmation] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  const changeConfirmation = (text) => {
    setConfirmation(text);
    setErrorMessage(null);
  };

  const deleteAccount = () => {
    if (findFieldErrors(deleteAccountSchema, { confirmation })) {
      setErrorMessage(t('settings.deletion.mismatch'));
    } else {
      setErrorMessage(null);
      deletion.mutate(confirmation, {
        onError: (error) => setErrorMessage(getErrorMessage(error)),
      });
    }
  };

  return (
    <ConfirmSheet
      title={t('settings.deletion.title')}
      message={t('settings.deletion.message')}
      confirmTitle={t('settings.deletion.confirm')}
      isLoading={deletion.isPending}
      onConfirm={deleteAccount}
      // A request that is already sent cannot be cancelled.
      onClose={() => !deletion.isPending && onClose()}
    >
      <TextField
        label={t('settings.deletion.label')}
        value={confirmation}
        error={errorMessage}
        onChangeText={changeConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </ConfirmSheet>
  );
};

export default DeleteAccountSheet;
