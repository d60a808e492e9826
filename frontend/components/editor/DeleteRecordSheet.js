import { useTranslation } from 'react-i18next';
import { useDeleteRecord } from '../../hooks/useEditorRecords';
import { useEventStatusChange } from '../../hooks/useEventStatusChange';
import { useToast } from '../../hooks/useToast';
import { isUpcomingEvent } from '../../utils/editor/eventActions';
import { summarizeRecord } from '../../utils/editor/recordText';
import { getErrorMessage } from '../../utils/errorMessages';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ConfirmSheet from '../ui/ConfirmSheet';
import ErrorNotice from '../ui/ErrorNotice';

/** Asks before deleting `record`, and offers to cancel an upcoming event instead. */
const DeleteRecordSheet = ({ recordType, record, onDeleted, onClose }) => {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const deletion = useDeleteRecord(recordType);
  const cancellation = useEventStatusChange(record, 'cancel', onClose);
  const error = deletion.error ?? cancellation.error;
  const canCancel = recordType === 'event' && isUpcomingEvent(record);
  const name = summarizeRecord(recordType, record).uniqueName;

  const finishDeletion = () => {
    showSuccess(t(`editor.types.${recordType}.deleted`));
    onClose();
    onDeleted?.();
  };

  return (
    <ConfirmSheet
      title={t(`editor.types.${recordType}.deleteTitle`)}
      message={t(`editor.types.${recordType}.deleteMessage`, { name })}
      confirmTitle={t(canCancel ? 'editor.deletion.confirmAnyway' : 'actions.delete')}
      cancelTitle={t('editor.keep')}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate(record.id, { onSuccess: finishDeletion })}
      onClose={onClose}
    >
      {canCancel && <AppText>{t('editor.deletion.cancelAdvice')}</AppText>}
      <ErrorNotice message={error && getErrorMessage(error)} />
      {canCancel && (
        <Button
          title={t('editor.deletion.cancelInstead')}
          isLoading={cancellation.isPending}
          onPress={cancellation.changeStatus}
        />
      )}
    </ConfirmSheet>
  );
};

export default DeleteRecordSheet;
