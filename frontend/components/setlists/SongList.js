import { MAX_SONG_COUNT } from '@estruendo/common/schemas/setlist';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DragList from 'react-native-draglist';
import { SCREEN_PADDING, SPACING } from '../../theme';
import SongRow from './SongRow';
import { EditSongSheet } from './SongSheets';

const getSongKey = (song) => song.key;

/** The songs of a useSetlistDraft `draft`, which scroll between `header` and `footer`. */
const SongList = ({ draft, header, footer }) => {
  const [selectedKey, setSelectedKey] = useState(null);
  const selectedIndex = draft.songs.findIndex((song) => song.key === selectedKey);
  return (
    <>
      <DragList
        data={draft.songs}
        keyExtractor={getSongKey}
        onReordered={draft.moveSong}
        renderItem={({ item, index, isActive, onDragStart, onDragEnd }) => (
          <SongRow
            title={item.title}
            position={index + 1}
            isActive={isActive || index === selectedIndex}
            onPress={() => setSelectedKey(item.key)}
            onDragStart={onDragStart}
            onDragEnd={onDragEnd}
          />
        )}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
        // DragList finds the drop position from the measured layout of every row above it.
        initialNumToRender={MAX_SONG_COUNT}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.container}
        contentContainerStyle={styles.content}
      />
      {selectedIndex >= 0 && (
        <EditSongSheet draft={draft} index={selectedIndex} onClose={() => setSelectedKey(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SCREEN_PADDING },
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingBottom: SPACING.lg },
});

export default SongList;
