import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

/** Asks before an action that cannot be undone. `children` go above its two buttons. */
const ConfirmSheet = ({
  title,
  message,
  confirmTitle,
  cancelTitle,
  isLoading,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <Button variant="danger" title={confirmTitle} isLoading={isLoading} onPress={onConfirm} />
      <Button variant="subtle" title={cancelTitle ?? t('actions.cancel')} onPress={onClose} />
    </Sheet>
  );
};

export default ConfirmSheet;
