import { useTranslation } from 'react-i18next';
import DiscardChangesGuard from '../../components/form/DiscardChangesGuard';
import ImportFileStep from '../../components/import/ImportFileStep';
import ImportPreviewStep from '../../components/import/ImportPreviewStep';
import ImportResultStep from '../../components/import/ImportResultStep';
import ImportStepBar from '../../components/import/ImportStepBar';
import Screen from '../../components/ui/Screen';
import StackHeader from '../../components/ui/StackHeader';
import { useCsvImport } from '../../hooks/useCsvImport';

const STEP_COMPONENTS = {
  file: ImportFileStep,
  preview: ImportPreviewStep,
  result: ImportResultStep,
};

const ImportScreen = ({ route }) => {
  const { t } = useTranslation();
  const { recordType } = route.params;
  const csvImport = useCsvImport(recordType);
  const Step = STEP_COMPONENTS[csvImport.step];
  return (
    <Screen>
      <StackHeader title={t(`csvImport.types.${recordType}.title`)} />
      <ImportStepBar steps={Object.keys(STEP_COMPONENTS)} currentStep={csvImport.step} />
      <Step recordType={recordType} csvImport={csvImport} />
      <DiscardChangesGuard
        hasChanges={csvImport.isImporting}
        title={t('csvImport.leave.title')}
        message={t('csvImport.leave.message')}
        confirmTitle={t('csvImport.leave.confirm')}
        cancelTitle={t('csvImport.leave.cancel')}
      />
    </Screen>
  );
};

export default ImportScreen;
