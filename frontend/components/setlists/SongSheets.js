import { MIN_SONG_COUNT, songSchema } from '@estruendo/common/schemas/setlist';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToast } from '../../hooks/useToast';
import { useTheme } from '../../theme';
import { createTextValidator } from '../../utils/textValidation';
import Button from '../ui/Button';
import Column from '../ui/Column';
import ErrorNotice from '../ui/ErrorNotice';
import Row from '../ui/Row';
import TextEditSheet from './TextEditSheet';

const validateSong = createTextValidator(songSchema);

const MOVES = [
  { step: -1, icon: 'arrow-up', titleKey: 'setlists.moveUp' },
  { step: 1, icon: 'arrow-down', titleKey: 'setlists.moveDown' },
];

export const NewSongSheet = ({ draft, onClose }) => {
  const { t } = useTranslation();
  return (
    <TextEditSheet
      title={t('setlists.newSong')}
      label={t('setlists.songTitle')}
      submitTitle={t('setlists.addToSetlist')}
      validateText={validateSong}
      onSubmit={draft.addSong}
      onClose={onClose}
    />
  );
};

/** Renames, moves or removes the song at `index` of a useSetlistDraft `draft`. */
export const EditSongSheet = ({ draft, index, onClose }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { showInfo } = useToast();
  const [initialIndex] = useState(index);
  const [removalError, setRemovalError] = useState(null);
  const song = draft.songs[index];
  const title = t('setlists.songPosition', { position: index + 1, songCount: draft.songs.length });
  useAnnouncement(title);

  const cancelEdit = () => {
    onClose();
    if (index !== initialIndex) {
      draft.moveSong(index, initialIndex);
    }
  };

  const removeSong = () => {
    if (draft.songs.length <= MIN_SONG_COUNT) {
      setRemovalError(t('setlists.tooFewSongs', { limit: MIN_SONG_COUNT }));
    } else {
      onClose();
      draft.removeSong(song);
      // At large text the undo button has no room for the song's title.
      if (isLargeText) {
        showInfo(t('setlists.songRemoved', { title: song.title }));
      }
    }
  };

  return (
    <TextEditSheet
      title={title}
      label={t('setlists.songTitle')}
      initialText={song.title}
      submitTitle={t('setlists.done')}
      validateText={validateSong}
      onSubmit={(songTitle) => draft.renameSong(song, songTitle)}
      onClose={onClose}
      onCancel={cancelEdit}
    >
      <Row isStackable>
        {MOVES.map(({ step, icon, titleKey }) => (
          <Column key={step} isFlexible>
            <Button
              variant="outline"
              icon={icon}
              title={t(titleKey)}
              isDisabled={!draft.songs[index + step]}
              onPress={() => draft.moveSong(index, index + step)}
            />
          </Column>
        ))}
      </Row>
      <ErrorNotice message={removalError} />
      <Button
        variant="danger"
        icon="trash-outline"
        title={t('setlists.removeSong')}
        onPress={removeSong}
      />
    </TextEditSheet>
  );
};
