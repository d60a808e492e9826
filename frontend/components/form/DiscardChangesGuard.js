import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../ui/ConfirmSheet';

/**
 * While `hasChanges`, asks before the back button or gesture leaves the screen. Other props
 * replace the ConfirmSheet's texts.
 */
const DiscardChangesGuard = ({ hasChanges, ...sheetProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  const leaveScreen = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    blockedAction && (
      <ConfirmSheet
        title={t('forms.discardTitle')}
        message={t('forms.discardMessage')}
        confirmTitle={t('forms.discard')}
        cancelTitle={t('forms.keepEditing')}
        onConfirm={leaveScreen}
        onClose={() => setBlockedAction(null)}
        {...sheetProps}
      />
    )
  );
};

export default DiscardChangesGuard;
