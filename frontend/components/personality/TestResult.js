import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountId } from '../../hooks/useAccountId';
import { useTestResultActions } from '../../hooks/useTestResults';
import { buildTestResultShare } from '../../utils/testResultShare';
import DiscardChangesGuard from '../form/DiscardChangesGuard';
import ShareCardScreen from '../sharing/ShareCardScreen';
import Button from '../ui/Button';
import Column from '../ui/Column';
import ConfirmSheet from '../ui/ConfirmSheet';
import DoubleTapGuard from '../ui/DoubleTapGuard';
import Row from '../ui/Row';

const TestResult = ({ result, onRepeat }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMember = useAccountId() !== null;
  const { isSaved, saveResult, deleteResult } = useTestResultActions(result);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const confirmDeletion = () => {
    setIsConfirmingDeletion(false);
    deleteResult();
    navigation.goBack();
  };

  const storageAction = isSaved
    ? {
        icon: 'trash-outline',
        title: t('actions.delete'),
        onPress: () => setIsConfirmingDeletion(true),
      }
    : { icon: 'bookmark-outline', title: t('actions.save'), onPress: saveResult };
  const actions = (
    <Row isStackable>
      <DoubleTapGuard isFlexible isActive={isSaved}>
        <Button variant="outline" {...storageAction} />
      </DoubleTapGuard>
      <Column isFlexible>
        <Button
          variant="outline"
          icon="refresh"
          title={t('personality.repeat')}
          onPress={onRepeat}
        />
      </Column>
    </Row>
  );

  return (
    <ShareCardScreen
      title={t(`${result.testType}.title`)}
      share={buildTestResultShare(result)}
      shareTitle={t('actions.share')}
      actions={actions}
    >
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('personality.deleteTitle')}
          message={t('personality.deleteMessage')}
          confirmTitle={t('personality.delete')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardChangesGuard
        hasChanges={isMember && !isSaved}
        title={t('personality.unsavedTitle')}
        message={t('personality.unsavedMessage')}
        confirmTitle={t('personality.leaveUnsaved')}
        cancelTitle={t('actions.cancel')}
      />
    </ShareCardScreen>
  );
};

export default TestResult;
