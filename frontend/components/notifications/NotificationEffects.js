import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountId } from '../../hooks/useAccountId';
import { useFavourites } from '../../hooks/useFavourites';
import { useOpenNotification } from '../../hooks/useNotifications';
import { usePendingWrites } from '../../hooks/usePendingWrites';
import { useProfile } from '../../hooks/useProfile';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useServices } from '../../hooks/useServices';

const addsFavourite = ({ operation, input }) =>
  operation === 'toggleFavourite' && input.isFavourite;

/** Polls the inbox, rebuilds reminders, asks for permission and opens tapped notifications. */
const NotificationEffects = () => {
  const { language } = useTranslation().i18n;
  const { adapters, notifications } = useServices();
  const accountId = useAccountId();
  const profile = useProfile().data;
  const favourites = useFavourites().data;
  const isAddingFavourite = usePendingWrites(addsFavourite).length > 0;
  const { permission, requestPermission } = usePushPermission();
  const handleFirstFavourite = useEffectEvent(requestPermission);
  const handleTap = useEffectEvent(useOpenNotification());

  useEffect(() => {
    if (accountId) {
      return notifications.startPolling(accountId);
    }
    notifications.removeAccountData();
  }, [notifications, accountId]);

  useEffect(() => {
    notifications.updateReminders();
  }, [notifications, profile, favourites, language, permission]);

  useEffect(() => {
    if (isAddingFavourite && permission === 'undetermined') {
      handleFirstFavourite();
    }
  }, [isAddingFavourite, permission]);

  useEffect(() => adapters.pushGateway.onTap((data) => handleTap(data)), [adapters]);

  return null;
};

export default NotificationEffects;
