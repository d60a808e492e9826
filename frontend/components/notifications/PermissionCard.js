import { useTranslation } from 'react-i18next';
import { usePushPermission } from '../../hooks/usePushPermission';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

/** Leads to the system's prompt or settings while the phone may not show notifications. */
const PermissionCard = () => {
  const { t } = useTranslation();
  const { permission, requestPermission, openSystemSettings } = usePushPermission();
  const rowProps = {
    undetermined: { icon: 'notifications-outline', color: 'accent', onPress: requestPermission },
    denied: { icon: 'notifications-off-outline', color: 'warning', onPress: openSystemSettings },
  }[permission];

  return (
    rowProps && (
      <Card isList>
        <ListRow
          title={t(`notificationSettings.${permission}.title`)}
          detail={t(`notificationSettings.${permission}.detail`)}
          {...rowProps}
        />
      </Card>
    )
  );
};

export default PermissionCard;
