import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import AppText from './AppText';
import Poster from './Poster';
import Touchable from './Touchable';

const PosterTile = ({ title, artwork, onPress }) => (
  <Touchable label={title} onPress={onPress} style={styles.tile}>
    <Poster
      image={{ artwork }}
      minHeight={128}
      fadeHeight={40}
      style={styles.tile}
      contentStyle={styles.content}
    >
      {/* A line per word at most: a word wider than the tile shrinks instead of breaking. */}
      <AppText
        variant="section"
        color="onArtwork"
        adjustsFontSizeToFit
        style={styles.title}
        numberOfLines={title.split(' ').length}
      >
        {title}
      </AppText>
    </Poster>
  </Touchable>
);

const styles = StyleSheet.create({
  // With a fixed line height, iOS can shrink a text that fits to 4 points.
  title: { lineHeight: undefined },
  tile: { flexGrow: 1 },
  content: { paddingLeft: 10, paddingRight: 2, paddingBottom: SPACING.sm },
});

export default PosterTile;
