import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import ConfirmSheet from '../ui/ConfirmSheet';

/**
 * While `hasChanges`, asks before the back button or gesture leaves the screen. Other props
 * replace the ConfirmSheet's texts.
 */
const DiscardChangesGuard = ({ hasChanges, ...sheetProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  // A tapped notification can close this screen from under others, which would hide the sheet.
  useEffect(() => {
    if (blockedAction && !navigation.isFocused()) {
      const { index, routes } = navigation.getState();
      navigation.pop(index - routes.findIndex(({ key }) => key === routeKey));
    }
  }, [blockedAction, navigation, routeKey]);

  // After a blocked swipe, the navigator gives the focus back to the field behind the sheet.
  useEffect(() => {
    if (blockedAction) {
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        if (navigation.isFocused()) {
          Keyboard.dismiss();
        }
      });
      return () => subscription.remove();
    }
  }, [blockedAction, navigation]);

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
