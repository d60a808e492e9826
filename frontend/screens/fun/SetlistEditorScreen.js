import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AiDisclaimer from '../../components/ai/AiDisclaimer';
import DiscardChangesGuard from '../../components/form/DiscardChangesGuard';
import AddSongButton from '../../components/setlists/AddSongButton';
import DeleteSetlistButton from '../../components/setlists/DeleteSetlistButton';
import SetlistHeader from '../../components/setlists/SetlistHeader';
import ShareSetlistButton from '../../components/setlists/ShareSetlistButton';
import SongList from '../../components/setlists/SongList';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import Notice from '../../components/ui/Notice';
import OfflineBanner from '../../components/ui/OfflineBanner';
import Screen from '../../components/ui/Screen';
import StackHeader from '../../components/ui/StackHeader';
import { useSetlistEditor } from '../../hooks/useSetlistEditor';
import { SCREEN_PADDING, SPACING, useTheme } from '../../theme';

/** Edits `params.setlist`, whose id is also that of the AI response that generated it. */
const SetlistEditorScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { draft, isStored, hasChanges, saveSetlist, deleteSetlist } = useSetlistEditor(
    params.setlist,
  );

  const isBarPinned = hasChanges && !isLargeText;
  const canUndo = Boolean(draft.removedSong) && hasChanges;
  const undoAction = { title: t('setlists.undo'), onPress: draft.undoRemoval };
  const saveBar = (
    <Column gap="sm" style={isBarPinned && styles.pinnedBar}>
      {canUndo && !isLargeText && (
        <Notice
          icon="trash-outline"
          color="textSecondary"
          message={t('setlists.songRemoved', { title: draft.removedSong.title })}
          action={undoAction}
        />
      )}
      <Button
        icon={hasChanges ? undefined : 'checkmark'}
        title={t(hasChanges ? 'setlists.save' : 'setlists.saved')}
        isDisabled={!hasChanges}
        onPress={saveSetlist}
      />
    </Column>
  );

  return (
    <Screen hasGradient>
      <StackHeader title={t('setlists.editorTitle')}>
        <ShareSetlistButton setlist={draft.setlist} />
      </StackHeader>
      <SongList
        draft={draft}
        header={
          <>
            <OfflineBanner />
            <SetlistHeader setlist={draft.setlist} onRename={draft.renameSetlist} />
          </>
        }
        footer={
          <>
            <AddSongButton draft={draft} />
            {!isBarPinned && saveBar}
            <AiDisclaimer responseId={params.setlist.id} />
            {isStored && (
              <DeleteSetlistButton title={draft.setlist.title} onDelete={deleteSetlist} />
            )}
          </>
        }
      />
      {isBarPinned && saveBar}
      {canUndo && isLargeText && (
        <Column style={styles.pinnedBar}>
          <Button variant="subtle" isCompact {...undoAction} />
        </Column>
      )}
      <DiscardChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  pinnedBar: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});

export default SetlistEditorScreen;
