import { MAX_SONG_COUNT } from '@estruendo/common/schemas/setlist';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToast } from '../../hooks/useToast';
import ListRow from '../ui/ListRow';
import { NewSongSheet } from './SongSheets';

const AddSongButton = ({ draft }) => {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [isOpen, setIsOpen] = useState(false);

  const openSheet = () =>
    draft.songs.length < MAX_SONG_COUNT
      ? setIsOpen(true)
      : showError(t('setlists.tooManySongs', { limit: MAX_SONG_COUNT }));

  return (
    <>
      <ListRow
        icon="add-circle-outline"
        color="accent"
        title={t('setlists.addSong')}
        trailing={null}
        onPress={openSheet}
        style={styles.row}
      />
      {isOpen && <NewSongSheet draft={draft} onClose={() => setIsOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14 },
});

export default AddSongButton;
