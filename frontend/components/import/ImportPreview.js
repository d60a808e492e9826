import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SCREEN_PADDING, SPACING, useTheme } from '../../theme';
import AudienceNote from '../editor/AudienceNote';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Column from '../ui/Column';
import ConnectionNotice from '../ui/ConnectionNotice';
import Notice from '../ui/Notice';
import PinnedFooter from '../ui/PinnedFooter';
import ImportGroupTabs from './ImportGroupTabs';
import ImportPreviewRow from './ImportPreviewRow';

const MAX_LISTED_COLUMN_COUNT = 12;

const groupRows = ({ errors, rows }) => ({
  created: rows.filter((row) => row.status === 'created'),
  existing: rows.filter((row) => row.status === 'existing'),
  problems: errors,
});

const renderRow = ({ item }) => <ImportPreviewRow item={item} />;

const ImportPreview = ({ recordType, csvImport }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { preview, fileName, confirmImport, pickFile } = csvImport;
  const groups = useMemo(() => groupRows(preview), [preview]);
  // The group that decides what the editor does next.
  const mainGroup = ['problems', 'created'].find((name) => groups[name].length > 0) ?? 'existing';
  const [selectedGroup = mainGroup, setSelectedGroup] = useState();
  const hasProblems = mainGroup === 'problems';
  const title = t(`csvImport.preview.${mainGroup}.title`);
  useAnnouncement(title);

  // With no new row, confirming still sends the notifications that an interrupted import owes.
  const actions = (
    <Column gap="xs">
      {!hasProblems && (
        <Button
          title={
            mainGroup === 'created'
              ? t(`csvImport.types.${recordType}.confirm`, { count: groups.created.length })
              : t('csvImport.finish')
          }
          onPress={confirmImport}
        />
      )}
      <Button
        variant={hasProblems ? 'primary' : 'text'}
        isCompact={!hasProblems}
        title={t(hasProblems ? 'csvImport.pickCorrectedFile' : 'csvImport.pickAnotherFile')}
        onPress={pickFile}
      />
    </Column>
  );

  const header = (
    <Column gap="md" style={styles.header}>
      <ConnectionNotice message={t('csvImport.needsConnection')} />
      <Column>
        <AppText variant="label" color="textSecondary" maxLineCount={1}>
          {fileName}
        </AppText>
        <AppText variant="headline" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{t(`csvImport.preview.${mainGroup}.message`)}</AppText>
      </Column>
      {preview.ignoredColumns.length > 0 && (
        <Notice
          icon="eye-off-outline"
          message={t('csvImport.preview.ignoredColumns', {
            count: preview.ignoredColumns.length,
            names: preview.ignoredColumns.slice(0, MAX_LISTED_COLUMN_COUNT).join(', '),
          })}
        />
      )}
      {recordType === 'event' && mainGroup === 'created' && (
        <AudienceNote text={t('csvImport.preview.audience')} />
      )}
      {isLargeText && actions}
      <ImportGroupTabs groups={groups} value={selectedGroup} onChange={setSelectedGroup} />
    </Column>
  );

  return (
    <>
      <FlatList
        data={groups[selectedGroup]}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.empty}>
            {t(`csvImport.preview.${selectedGroup}.empty`)}
          </AppText>
        }
        windowSize={5}
        contentContainerStyle={styles.content}
      />
      {!isLargeText && <PinnedFooter>{actions}</PinnedFooter>}
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.lg },
  header: { paddingVertical: SPACING.xs },
  empty: { paddingVertical: SPACING.xl },
});

export default ImportPreview;
