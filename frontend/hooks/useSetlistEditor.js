import { MAX_SETLIST_COUNT } from '@estruendo/common/schemas/setlist';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSameContent } from '../utils/setlists';
import { useAccountId } from './useAccountId';
import { useBlockTouches } from './useBlockTouches';
import { useSetlistDraft } from './useSetlistDraft';
import { useSetlists } from './useSetlists';
import { useSubmitWrite } from './useSubmitWrite';
import { useToast } from './useToast';

/** The `draft` of a generated or saved setlist, and its queued writes. A deletion closes the screen. */
export const useSetlistEditor = (initialSetlist) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError, showSuccess } = useToast();
  const submitWrite = useSubmitWrite();
  const blockTouches = useBlockTouches();
  const isMember = useAccountId() !== null;
  const [isDeleted, setIsDeleted] = useState(false);
  const setlists = useSetlists().data ?? [];
  const savedSetlist = setlists.find(({ id }) => id === initialSetlist.id);
  const draft = useSetlistDraft(savedSetlist ?? initialSetlist);
  const { setlist } = draft;

  // In an effect, so that the guard against unsaved changes is already off.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  const saveSetlist = () => {
    if (!savedSetlist && setlists.length >= MAX_SETLIST_COUNT) {
      showError(t('errors.limitReached'));
      return;
    }
    // The save button gives way to the songs behind it.
    blockTouches();
    submitWrite(
      { operation: 'saveSetlist', input: setlist },
      t('setlists.signInReason', { title: setlist.title }),
    );
    if (isMember) {
      showSuccess(t('setlists.saveSuccess'));
    }
  };

  const deleteSetlist = () => {
    submitWrite({ operation: 'deleteSetlist', input: { id: setlist.id } });
    showSuccess(t('setlists.deleteSuccess'));
    setIsDeleted(true);
  };

  return {
    draft,
    isStored: Boolean(savedSetlist),
    hasChanges: !isDeleted && !(savedSetlist && hasSameContent(savedSetlist, setlist)),
    saveSetlist,
    deleteSetlist,
  };
};
