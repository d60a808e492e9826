import { useTranslation } from 'react-i18next';
import { useAccountId } from './useAccountId';
import { useMemberList } from './useMemberList';
import { useSubmitWrite } from './useSubmitWrite';
import { useToast } from './useToast';

export const useTestResults = () => useMemberList('listTestResults');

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
