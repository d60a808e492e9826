import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../services/ApiError';
import { getLocalDate } from '../utils/dates';
import { getErrorMessage } from '../utils/errorMessages';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns `signOut(message)`, which also leaves the screen. It waits for no request. */
export const useSignOut = () => {
  const { t } = useTranslation();
  const { session } = useServices();
  const { showError, showSuccess } = useToast();
  const navigation = useNavigation();
  return (message) => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    session.signOut().catch(() => showError(t('errors.storageFailed')));
    showSuccess(message);
  };
};

/** A mutation of the typed confirmation. */
export const useAccountDeletion = () => {
  const { t } = useTranslation();
  const { api } = useServices();
  const signOut = useSignOut();
  return useMutation({
    mutationFn: (confirmation) => api.call('deleteAccount', { confirmation }),
    onSuccess: () => signOut(t('settings.deletion.done')),
  });
};

/** A mutation that hands the member's data to the share sheet as a JSON file. */
export const useAccountExport = () => {
  const { t } = useTranslation();
  const { api, adapters } = useServices();
  const { showError } = useToast();
  return useMutation({
    mutationFn: async () => {
      const data = await api.call('exportAccountData');
      await adapters.sharing.shareFile({
        fileName: `estruendo-${getLocalDate(data.exportedAt)}.json`,
        mimeType: 'application/json',
        text: JSON.stringify(data, null, 2),
      });
    },
    onError: (error) =>
      showError(error instanceof ApiError ? getErrorMessage(error) : t('errors.shareFailed')),
  });
};
