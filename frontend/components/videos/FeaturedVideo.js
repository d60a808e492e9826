import { View } from 'react-native';
import { MIN_HEIGHTS, RADII, createUseStyles } from '../../theme';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Poster from '../ui/Poster';
import PosterText from '../ui/PosterText';
import Row from '../ui/Row';
import VideoLink from './VideoLink';

export const FEATURED_VIDEO_HEIGHT = 200;

// YouTube pads its 16:9 thumbnails to 4:3 with black bars, which this enlargement crops.
const THUMBNAIL_OVERFLOW = '-17%';

const FeaturedVideo = ({ video, overline }) => {
  const styles = useStyles();
  const image = { imageUrl: video.thumbnailUrl, recordId: video.id, style: styles.thumbnail };
  return (
    <VideoLink video={video}>
      <Poster image={image} minHeight={FEATURED_VIDEO_HEIGHT}>
        <Row isStackable>
          <Column isFlexible>
            <PosterText overline={overline} title={video.title} maxTitleLineCount={2} />
          </Column>
          <View style={styles.playIcon}>
            <Icon name="play" color="onAccent" />
          </View>
        </Row>
      </Poster>
    </VideoLink>
  );
};

const useStyles = createUseStyles((colors) => ({
  thumbnail: { top: THUMBNAIL_OVERFLOW, bottom: THUMBNAIL_OVERFLOW },
  playIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_HEIGHTS.button,
    height: MIN_HEIGHTS.button,
    paddingLeft: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
  },
}));

export default FeaturedVideo;
