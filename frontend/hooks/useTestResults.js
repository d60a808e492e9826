import { useTranslation } from 'react-i18next';
import { useAccountId } from './useAccountId';
import { usePagedQuery } from './usePagedQuery';
import { usePendingWrites } from './usePendingWrites';
import { useSubmitWrite } from './useSubmitWrite';
import { useToast } from './useToast';

const EMPTY_LIST = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

/** `data` is every saved result, newest first. A queued one shows even if the list never loaded. */
export const useTestResults = () => {
  const queuedSaves = usePendingWrites(({ operation }) => operation === 'saveTestResult');
  return usePagedQuery(
    'listTestResults',
    {},
    {
      isPrivate: true,
      minPageCount: Infinity,
      placeholderData: queuedSaves.length > 0 ? EMPTY_LIST : undefined,
    },
  );
};

export const useTestResultActions = (result) => {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const isMember = useAccountId() !== null;
  const submitWrite = useSubmitWrite();
  const savedResults = useTestResults().data ?? [];
  const { id, testType, answers, createdAt } = result;

  const saveResult = () => {
    submitWrite(
      { operation: 'saveTestResult', input: { id, testType, answers, createdAt }, preview: result },
      t('personality.signInReason'),
    );
    if (isMember) {
      showSuccess(t('personality.saved'));
    }
  };

  const deleteResult = () => {
    submitWrite({ operation: 'deleteTestResult', input: { id } });
    showSuccess(t('personality.deleted'));
  };

  return { isSaved: savedResults.some((saved) => saved.id === id), saveResult, deleteResult };
};
