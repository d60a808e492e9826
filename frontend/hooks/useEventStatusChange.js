import { useTranslation } from 'react-i18next';
import { STATUS_BY_ACTION } from '../utils/editor/eventActions';
import { useSaveRecord } from './useEditorRecords';
import { useToast } from './useToast';

/** `changeStatus()` applies `action`, a key of STATUS_BY_ACTION, then calls `onChanged`. */
export const useEventStatusChange = (event, action, onChanged) => {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { mutate, isPending, error } = useSaveRecord('event');

  const finishChange = () => {
    showSuccess(t(`editor.eventActions.${action}.done`));
    onChanged();
  };

  const changeStatus = () =>
    mutate({ ...event, status: STATUS_BY_ACTION[action] }, { onSuccess: finishChange });

  return { changeStatus, isPending, error };
};
