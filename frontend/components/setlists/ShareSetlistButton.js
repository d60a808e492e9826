import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShareCard } from '../../hooks/useShareCard';
import { SPACING } from '../../theme';
import { joinDetails } from '../../utils/catalogueText';
import { formatSetlistMessage } from '../../utils/setlists';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';

const MAX_SINGLE_COLUMN_SONG_COUNT = 8;

const SongColumn = ({ songs, firstPosition }) => (
  <Column isFlexible>
    {songs.map((song, index) => (
      <Row key={index} gap="sm" style={styles.song}>
        <AppText variant="label" color="onArtworkAccent" style={styles.position}>
          {firstPosition + index}
        </AppText>
        <AppText variant="caption" color="onArtwork" maxLineCount={2}>
          {song}
        </AppText>
      </Row>
    ))}
  </Column>
);

const SongColumns = ({ songs }) => {
  const hasTwoColumns = songs.length > MAX_SINGLE_COLUMN_SONG_COUNT;
  const rowCount = hasTwoColumns ? Math.ceil(songs.length / 2) : songs.length;
  return (
    <Row style={styles.columns}>
      <SongColumn songs={songs.slice(0, rowCount)} firstPosition={1} />
      {hasTwoColumns && <SongColumn songs={songs.slice(rowCount)} firstPosition={rowCount + 1} />}
    </Row>
  );
};

const ShareSetlistButton = ({ setlist }) => {
  const { t } = useTranslation();
  const shareCard = useShareCard();

  const shareSetlist = () =>
    shareCard({
      message: formatSetlistMessage(setlist),
      card: {
        image: { artwork: 'crowd-violet' },
        overline: joinDetails(t('setlists.editorTitle'), setlist.bandName),
        title: setlist.title,
        children: <SongColumns songs={setlist.songs} />,
      },
    });

  return <IconButton icon="share-outline" label={t('setlists.share')} onPress={shareSetlist} />;
};

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start', marginTop: SPACING.xs },
  song: { alignItems: 'flex-start', paddingVertical: 1 },
  position: { flexShrink: 0, minWidth: 17 },
});

export default ShareSetlistButton;
