import { useNavigation } from '@react-navigation/native';
import { RADII, createUseStyles, useTheme } from '../../theme';
import { joinDetails } from '../../utils/catalogueText';
import { SETLIST_ARTWORK, formatSongCount } from '../../utils/setlists';
import Artwork from '../ui/Artwork';
import ListRow from '../ui/ListRow';
import Skeleton, { SkeletonRows } from '../ui/Skeleton';

const IMAGE_SIZE = 56;

export const SetlistRowsSkeleton = ({ rowCount }) => (
  <Skeleton>
    <SkeletonRows rowCount={rowCount} imageSize={IMAGE_SIZE} lineCount={2} />
  </Skeleton>
);

const SetlistRow = ({ setlist }) => {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Artwork artwork={SETLIST_ARTWORK[setlist.mood]} style={styles.image} />}
      title={setlist.title}
      detail={joinDetails(setlist.bandName, formatSongCount(setlist))}
      onPress={() => navigation.navigate('SetlistEditor', { setlist })}
      style={isLargeText && styles.dividedRow}
    />
  );
};

const useStyles = createUseStyles((colors) => ({
  dividedRow: { borderBottomWidth: 1, borderColor: colors.outline },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: RADII.image },
}));

export default SetlistRow;
