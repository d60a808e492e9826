import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import ConfirmSheet from '../ui/ConfirmSheet';

const DeleteSetlistButton = ({ title, onDelete }) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmDeletion = () => {
    setIsConfirming(false);
    onDelete();
  };

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        title={t('setlists.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('setlists.deleteTitle')}
          message={t('setlists.deleteMessage', { title })}
          confirmTitle={t('actions.delete')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default DeleteSetlistButton;
