import { MAX_IMPORT_FILE_BYTES } from '@estruendo/common/importLimits';
import { buildImportTemplate } from '@estruendo/common/importTemplates';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../services/ApiError';
import { invalidateRecordType } from '../services/editorCache';
import { useServices } from './useServices';
import { useToast } from './useToast';

const readFileBase64 = async (file) => {
  if (file.byteCount > MAX_IMPORT_FILE_BYTES) {
    const message = `file must have at most ${MAX_IMPORT_FILE_BYTES} bytes; has ${file.byteCount}`;
    throw new ApiError({ code: 'fileTooLarge', message });
  }
  return file.readBase64().catch((error) => {
    throw new ApiError({ code: 'fileUnreadable', message: error.message });
  });
};

const getStep = (dryRun, importRun) => {
  // Another editor's change since the dry run can make a row invalid; then nothing is written.
  if (!importRun.isIdle && !importRun.data?.errors.length) {
    return 'result';
  }
  return dryRun.isIdle ? 'file' : 'preview';
};

/** The import of a CSV file of `recordType`. `step` is `file`, `preview` or `result`. */
export const useCsvImport = (recordType) => {
  const { t, i18n } = useTranslation();
  const { api, adapters } = useServices();
  const { showError } = useToast();
  const queryClient = useQueryClient();

  const sendFile = async (file, isDryRun) =>
    api.call('importRecords', { recordType, fileBase64: await readFileBase64(file), isDryRun });
  const dryRun = useMutation({ mutationFn: (file) => sendFile(file, true) });
  const importRun = useMutation({
    mutationFn: (file) => sendFile(file, false),
    // An interrupted import may have stored some of its records.
    onSettled: () => invalidateRecordType(queryClient, recordType),
  });
  const currentFile = dryRun.variables;

  const pickFile = async () => {
    try {
      const file = await adapters.documentPicker.pickFile();
      if (file) {
        importRun.reset();
        dryRun.mutate(file);
      }
    } catch {
      showError(t('errors.fileUnreadable'));
    }
  };

  const shareTemplate = () => {
    const template = buildImportTemplate(recordType, i18n.language, adapters.device.getNow());
    adapters.sharing
      .shareFile({ ...template, mimeType: 'text/csv' })
      .catch(() => showError(t('errors.shareFailed')));
  };

  return {
    step: getStep(dryRun, importRun),
    fileName: currentFile?.name,
    preview: importRun.data ?? dryRun.data,
    previewError: dryRun.error,
    isImporting: importRun.isPending,
    result: importRun.data,
    importError: importRun.error,
    shareTemplate,
    pickFile,
    retryPreview: () => dryRun.mutate(currentFile),
    confirmImport: () => importRun.mutate(currentFile),
  };
};
