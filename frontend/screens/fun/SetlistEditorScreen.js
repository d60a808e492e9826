import { useTranslation } from 'react-i18next';
import AiDisclaimer from '../../components/ai/AiDisclaimer';
import DiscardChangesGuard from '../../components/form/DiscardChangesGuard';
import AddSongButton from '../../components/setlists/AddSongButton';
import DeleteSetlistButton from '../../components/setlists/DeleteSetlistButton';
import SetlistHeader from '../../components/setlists/SetlistHeader';
import ShareSetlistButton from '../../components/setlists/ShareSetlistButton';
import SongList from '../../components/setlists/SongList';
import Button from '../../components/ui/Button';
import ConnectionNotice from '../../components/ui/ConnectionNotice';
import Notice from '../../components/ui/Notice';
import OfflineBanner from '../../components/ui/OfflineBanner';
import PinnedFooter from '../../components/ui/PinnedFooter';
import Screen from '../../components/ui/Screen';
import StackHeader from '../../components/ui/StackHeader';
import { useSetlistEditor } from '../../hooks/useSetlistEditor';
import { useTheme } from '../../theme';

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
    <>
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
    </>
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
            {hasChanges ? (
              <ConnectionNotice message={t('setlists.offlineDraft')} />
            ) : (
              <OfflineBanner />
            )}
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
      {isBarPinned && <PinnedFooter>{saveBar}</PinnedFooter>}
      {canUndo && isLargeText && (
        <PinnedFooter>
          <Button variant="subtle" isCompact {...undoAction} />
        </PinnedFooter>
      )}
      <DiscardChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
};

export default SetlistEditorScreen;
