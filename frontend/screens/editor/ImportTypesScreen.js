import { IMPORT_RECORD_TYPES } from '@estruendo/common/importColumns';
import { useTranslation } from 'react-i18next';
import RecordTypeGrid from '../../components/editor/RecordTypeGrid';
import AppText from '../../components/ui/AppText';
import Column from '../../components/ui/Column';
import Notice from '../../components/ui/Notice';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Section from '../../components/ui/Section';
import StackHeader from '../../components/ui/StackHeader';

const ImportTypesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <Screen hasGradient>
      <StackHeader title={t('csvImport.title')} />
      <ScrollContent>
        <Column gap="xs">
          <AppText variant="display">{t('csvImport.headline')}</AppText>
          <AppText color="textSecondary">{t('csvImport.introduction')}</AppText>
        </Column>
        <Section title={t('csvImport.chooseType')}>
          <RecordTypeGrid
            recordTypes={IMPORT_RECORD_TYPES}
            onSelect={(recordType) => navigation.navigate('Import', { recordType })}
          />
        </Section>
        <Notice icon="shield-checkmark" color="success" message={t('csvImport.guarantee')} />
      </ScrollContent>
    </Screen>
  );
};

export default ImportTypesScreen;
