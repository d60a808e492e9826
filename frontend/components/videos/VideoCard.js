import { StyleSheet } from 'react-native';
import { RADII } from '../../theme';
import AppText from '../ui/AppText';
import Artwork from '../ui/Artwork';
import VideoLink from './VideoLink';

const VideoCard = ({ video, style }) => (
  <VideoLink video={video} style={style}>
    <Artwork imageUrl={video.thumbnailUrl} recordId={video.id} style={styles.thumbnail} />
    <AppText variant="label" maxLineCount={2} style={styles.title}>
      {video.title}
    </AppText>
    <AppText variant="caption" color="textSecondary" maxLineCount={1}>
      {video.bandName ?? video.channel}
    </AppText>
  </VideoLink>
);

const styles = StyleSheet.create({
  thumbnail: { width: '100%', aspectRatio: 16 / 9, borderRadius: RADII.image },
  title: { marginTop: 6, fontSize: 15 },
});

export default VideoCard;
