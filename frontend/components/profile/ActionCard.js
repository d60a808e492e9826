import { StyleSheet } from 'react-native';
import { RADII } from '../../theme';
import Artwork from '../ui/Artwork';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

/** A card that is one ListRow, with fixed `artwork`. */
const ActionCard = ({ artwork, ...rowProps }) => (
  <Card isList>
    <ListRow leading={<Artwork artwork={artwork} style={styles.image} />} {...rowProps} />
  </Card>
);

const styles = StyleSheet.create({
  image: { width: 56, height: 56, borderRadius: RADII.image },
});

export default ActionCard;
