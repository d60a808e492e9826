import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Touchable from '../ui/Touchable';

/** Opens `video` in the player. On the player's own screen, it replaces the one that is playing. */
const VideoLink = ({ video, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={[video.title, video.bandName ?? video.channel, t('videos.play')]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('VideoPlayer', { videoId: video.videoId, video })}
      {...props}
    />
  );
};

export default VideoLink;
