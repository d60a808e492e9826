import { IMPORT_COLUMNS } from '@estruendo/common/importColumns';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/catalogueText';
import { IMPORT_LIMITS } from '../../utils/editor/importProblems';
import { RECORD_ARTWORK } from '../editor/recordArtwork';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import ConnectionNotice from '../ui/ConnectionNotice';
import Poster from '../ui/Poster';
import PosterText from '../ui/PosterText';
import RowText from '../ui/RowText';
import ScrollContent from '../ui/ScrollContent';
import Section from '../ui/Section';

const TIP_NAMES = {
  event: ['start', 'lineup', 'timeZone'],
  band: ['country', 'genres'],
  triviaQuestion: ['answer', 'difficulty'],
  quote: ['date'],
};

const ColumnGroup = ({ title, columns, isRequired }) => {
  const { i18n } = useTranslation();
  return (
    columns.length > 0 && (
      <Column gap="xs">
        <AppText variant="overline" color="accent" role="heading">
          {title}
        </AppText>
        <AppText variant={isRequired ? 'title' : 'body'}>
          {joinDetails(...columns.map((column) => column[i18n.language]))}
        </AppText>
      </Column>
    )
  );
};

const ImportFileStep = ({ recordType, csvImport }) => {
  const { t } = useTranslation();
  const columns = Object.values(IMPORT_COLUMNS[recordType]).filter((column) => !column.replaces);
  const footer = (
    <Column gap="xs">
      <Button
        icon="document-attach-outline"
        title={t('csvImport.pickFile')}
        onPress={csvImport.pickFile}
      />
      <Button
        variant="text"
        isCompact
        icon="share-outline"
        title={t('csvImport.shareTemplate')}
        onPress={csvImport.shareTemplate}
      />
    </Column>
  );

  return (
    <ScrollContent gap="lg" footer={footer}>
      <ConnectionNotice message={t('csvImport.needsConnection')} />
      <Poster image={{ artwork: RECORD_ARTWORK[recordType] }} minHeight={150} fadeHeight={48}>
        <PosterText
          title={t(`csvImport.types.${recordType}.rowRule`)}
          detail={t('csvImport.limits', IMPORT_LIMITS)}
        />
      </Poster>
      <ColumnGroup
        isRequired
        title={t('csvImport.requiredColumns')}
        columns={columns.filter((column) => column.isRequired)}
      />
      <ColumnGroup
        title={t('csvImport.optionalColumns')}
        columns={columns.filter((column) => !column.isRequired)}
      />
      <Section title={t('csvImport.tipsTitle')}>
        <Card>
          {TIP_NAMES[recordType].map((name) => (
            <RowText
              key={name}
              title={t(`csvImport.tips.${name}.title`)}
              detail={t(`csvImport.tips.${name}.detail`)}
            />
          ))}
        </Card>
      </Section>
    </ScrollContent>
  );
};

export default ImportFileStep;
