import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getImportErrorMessage, isRetriableError } from '../../utils/editor/importProblems';
import { RECORD_ARTWORK } from '../editor/recordArtwork';
import Button from '../ui/Button';
import ConnectionNotice from '../ui/ConnectionNotice';
import DoubleTapGuard from '../ui/DoubleTapGuard';
import ScrollContent from '../ui/ScrollContent';
import StateView from '../ui/StateView';

const ImportResultStep = ({ recordType, csvImport }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preview, result, importError, isImporting, confirmImport, pickFile } = csvImport;
  const getText = (key, count) => t(`csvImport.types.${recordType}.${key}`, { count });

  const openRecords = () =>
    recordType === 'event'
      ? navigation.popTo('Tabs', { screen: 'AgendaTab', params: { screen: 'Agenda', pop: true } })
      : navigation.replace('EditorList', { recordType });

  const getStateProps = () => {
    if (importError) {
      return {
        artwork: 'amplifier-crimson',
        title: t('csvImport.result.interruptedTitle'),
        message: isRetriableError(importError)
          ? t('csvImport.result.interruptedMessage')
          : getImportErrorMessage(importError),
        action: { title: t('csvImport.result.runAgain'), onPress: confirmImport },
      };
    }
    if (isImporting) {
      return {
        title: t('csvImport.result.progressTitle', { count: preview.createdCount }),
        message: t('csvImport.result.progressMessage'),
        action: { variant: 'subtle', title: t('csvImport.result.saving'), isLoading: true },
      };
    }
    const messages = [
      result.createdCount > 0 && getText('doneMessage'),
      result.existingCount > 0 && t('csvImport.result.existing', { count: result.existingCount }),
    ];
    return {
      title:
        result.createdCount > 0
          ? getText('done', result.createdCount)
          : t('csvImport.result.unchangedTitle'),
      message: messages.filter(Boolean).join(' '),
      action: { title: getText('open'), onPress: openRecords },
    };
  };
  const { action, ...stateProps } = getStateProps();
  useAnnouncement(stateProps.title);

  const footer = (
    <DoubleTapGuard gap="xs">
      <Button {...action} />
      {!isImporting && (
        <Button
          variant="text"
          isCompact
          title={t('csvImport.pickAnotherFile')}
          onPress={pickFile}
        />
      )}
    </DoubleTapGuard>
  );

  return (
    <ScrollContent footer={footer}>
      <ConnectionNotice message={t('csvImport.needsConnection')} />
      <StateView artwork={RECORD_ARTWORK[recordType]} {...stateProps} />
    </ScrollContent>
  );
};

export default ImportResultStep;
