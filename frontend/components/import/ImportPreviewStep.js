import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isRetriableError } from '../../utils/editor/importProblems';
import { getErrorMessage } from '../../utils/errorMessages';
import AppText from '../ui/AppText';
import ScrollContent from '../ui/ScrollContent';
import Skeleton, { SkeletonBlock, SkeletonRows } from '../ui/Skeleton';
import StateView from '../ui/StateView';
import ImportPreview from './ImportPreview';

const PreviewError = ({ csvImport: { previewError, retryPreview, pickFile } }) => {
  const { t } = useTranslation();
  const message = getErrorMessage(previewError);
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
          <Skeleton>
            <SkeletonBlock height={72} />
            <SkeletonBlock height={84} />
            <SkeletonRows rowCount={6} imageSize={40} lineCount={2} />
          </Skeleton>
        </>
      )}
    </ScrollContent>
  );
};

export default ImportPreviewStep;
