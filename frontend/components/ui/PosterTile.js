import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import Poster from './Poster';
import TileTitle, { TILE_PADDING } from './TileTitle';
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
      <TileTitle title={title} variant="section" />
    </Poster>
  </Touchable>
);

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  content: { paddingHorizontal: TILE_PADDING, paddingBottom: SPACING.sm },
});

export default PosterTile;
