import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClearChat } from '../../hooks/useChat';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../utils/errorMessages';
import ConfirmSheet from '../ui/ConfirmSheet';
import ErrorNotice from '../ui/ErrorNotice';
import IconButton from '../ui/IconButton';

const ClearChatButton = ({ isDisabled, onCleared }) => {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { clearChat, isPending, error } = useClearChat();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleCleared = () => {
    setIsConfirming(false);
    showSuccess(t('assistant.clearSuccess'));
    onCleared();
  };

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('assistant.clear')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('assistant.clearTitle')}
          message={t('assistant.clearMessage')}
          confirmTitle={t('assistant.clearConfirm')}
          isLoading={isPending}
          onConfirm={() => clearChat(handleCleared)}
          onClose={() => setIsConfirming(false)}
        >
          <ErrorNotice message={error && getErrorMessage(error)} />
        </ConfirmSheet>
      )}
    </>
  );
};

export default ClearChatButton;
