import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getImportErrorMessage, isRetriableError } from '../../utils/editor/importProblems';
import AppText from '../ui/AppText';
import CardListSkeleton from '../ui/CardListSkeleton';
import ScrollContent from '../ui/ScrollContent';
import StateView from '../ui/StateView';
import ImportPreview from './ImportPreview';

const PreviewError = ({ csvImport: { previewError, retryPreview, pickFile } }) => {
  const { t } = useTranslation();
  const message = getImportErrorMessage(previewError);
  const isRetriable = isRetriableError(previewError);
  useAnnouncement(message);
  return (
    <StateView
      artwork="amplifier-crimson"
      title={t(isRetriable ? 'csvImport.preview.failedTitle' : 'csvImport.preview.refusedTitle')}
      message={message}
      action={
        isRetriable
          ? { title: t('actions.retry'), onPress: retryPreview }
          : { title: t('csvImport.pickAnotherFile'), onPress: pickFile }
      }
    />
  );
};

const ImportPreviewStep = ({ recordType, csvImport }) => {
  const { t } = useTranslation();
  if (csvImport.preview) {
    return <ImportPreview recordType={recordType} csvImport={csvImport} />;
  }
  return (
    <ScrollContent gap="sm">
      {csvImport.previewError ? (
        <PreviewError csvImport={csvImport} />
      ) : (
        <>
          <AppText color="textSecondary">
            {t('csvImport.preview.checking', { fileName: csvImport.fileName })}
          </AppText>
          <CardListSkeleton />
        </>
      )}
    </ScrollContent>
  );
};

export default ImportPreviewStep;
