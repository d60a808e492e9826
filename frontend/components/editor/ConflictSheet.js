import { useTranslation } from 'react-i18next';
import { formatFormValue } from '../../utils/editor/formChanges';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Sheet from '../ui/Sheet';

/** Explains the `conflict` of useRecordForm, whose `record` and functions are the other props. */
const ConflictSheet = ({
  conflict,
  record,
  mergeChanges,
  discardChanges,
  detachRecord,
  dismissConflict,
}) => {
  const { t } = useTranslation();
  if (!conflict.newerRecord) {
    return (
      <Sheet title={t('editor.conflict.deletedTitle')} onClose={dismissConflict}>
        <AppText color="textSecondary">{t('editor.conflict.deletedMessage')}</AppText>
        <Button title={t('editor.conflict.recreate')} onPress={detachRecord} />
        <Button variant="subtle" title={t('actions.cancel')} onPress={dismissConflict} />
      </Sheet>
    );
  }
  // A new record can conflict only with its own earlier request, whose response was lost.
  return (
    <Sheet
      title={t(record ? 'editor.conflict.title' : 'editor.conflict.publishedTitle')}
      onClose={dismissConflict}
    >
      <AppText color="textSecondary">
        {t(record ? 'editor.conflict.message' : 'editor.conflict.publishedMessage')}
      </AppText>
      {Object.entries(conflict.newerValues).map(([fieldName, value]) => (
        <Column key={fieldName}>
          <AppText variant="overline" color="accent">
            {t(`editor.fields.${fieldName}`)}
          </AppText>
          <AppText variant="title">{formatFormValue(fieldName, value)}</AppText>
        </Column>
      ))}
      <AppText color="textSecondary">{t('editor.conflict.mergeAdvice')}</AppText>
      <Button title={t('editor.conflict.merge')} onPress={mergeChanges} />
      <Button variant="danger" title={t('editor.conflict.discard')} onPress={discardChanges} />
    </Sheet>
  );
};

export default ConflictSheet;
