import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { buildQueryKey } from '../services/queryClient';
import { listChannels } from '../utils/notificationMessages';
import { usePreference } from './usePreference';
import { useAdapters } from './useServices';
import { useToast } from './useToast';

/** `permission` is `granted`, `denied` or `undetermined`. It is read again on each resume. */
export const usePushPermission = () => {
  const { t } = useTranslation();
  const { pushGateway } = useAdapters();
  const { showError } = useToast();
  const [hasSeenPrompt, setHasSeenPrompt] = usePreference('hasSeenPushPrompt');
  const { data, refetch } = useQuery({
    queryKey: buildQueryKey('getPushPermission'),
    queryFn: () => pushGateway.getPermission(),
    staleTime: 0,
  });

  const showFailure = () => showError(t('notificationSettings.systemFailed'));

  const requestPermission = async () => {
    await pushGateway.register(listChannels());
    await refetch();
    setHasSeenPrompt(true);
  };

  return {
    // Android allows a second prompt after a refusal; the app asks once.
    permission: data === 'undetermined' && hasSeenPrompt ? 'denied' : data,
    requestPermission: () => requestPermission().catch(showFailure),
    openSystemSettings: () => pushGateway.openSettings().catch(showFailure),
  };
};
