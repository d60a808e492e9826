import { useMemo, useState } from 'react';
import { insertItem, moveItem } from '../utils/setlists';
import { useAdapters } from './useServices';

/**
 * An editable copy of `source`, which follows it until the first edit. Two songs can share a
 * title, so each of `songs` is `{ key, title }`. `setlist` is the input of `saveSetlist`.
 */
export const useSetlistDraft = (source) => {
  const { device } = useAdapters();
  const [editedDraft, setEditedDraft] = useState(null);
  const sourceSongs = useMemo(
    () => source.songs.map((songTitle, index) => ({ key: `${index}`, title: songTitle })),
    [source.songs],
  );
  const { title, songs, removal } = editedDraft ?? { title: source.title, songs: sourceSongs };
  const { id, bandId, bandName, mood } = source;

  // Any later edit ends the chance to undo a removal.
  const applyChanges = (changes) => setEditedDraft({ title, songs, ...changes });

  return {
    setlist: { id, bandId, bandName, title, mood, songs: songs.map((song) => song.title) },
    songs,
    removedSong: removal?.song,
    renameSetlist: (nextTitle) => applyChanges({ title: nextTitle }),
    addSong: (songTitle) =>
      applyChanges({ songs: [...songs, { key: device.createId(), title: songTitle }] }),
    renameSong: (song, songTitle) =>
      applyChanges({
        songs: songs.map((other) => (other === song ? { ...song, title: songTitle } : other)),
      }),
    moveSong: (fromIndex, toIndex) => applyChanges({ songs: moveItem(songs, fromIndex, toIndex) }),
    removeSong: (song) =>
      applyChanges({
        songs: songs.filter((other) => other !== song),
        removal: { song, index: songs.indexOf(song) },
      }),
    undoRemoval: () => applyChanges({ songs: insertItem(songs, removal.index, removal.song) }),
  };
};
