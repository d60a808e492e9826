import { buildYouTubeUrl } from '@estruendo/common/youtube';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import StackHeader from '../../components/ui/StackHeader';
import StateView from '../../components/ui/StateView';
import PlayerFrame from '../../components/videos/PlayerFrame';
import VideosOfflineState from '../../components/videos/VideosOfflineState';
import VideosSection from '../../components/videos/VideosSection';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePushScreen } from '../../hooks/usePushScreen';
import { useRelatedVideos } from '../../hooks/useVideos';
import { SPACING } from '../../theme';

const VideoContent = ({ videoId, video, onOpenBand }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { openExternalApp } = useExternalActions();
  const relatedQuery = useRelatedVideos(videoId, video?.bandId);
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  const youTubeAction = {
    icon: 'logo-youtube',
    title: t('videos.openInYouTube'),
    onPress: () => openExternalApp(buildYouTubeUrl(videoId)),
  };

  if (isOffline) {
    return (
      <ScrollContent>
        <VideosOfflineState query={relatedQuery} />
      </ScrollContent>
    );
  }
  if (hasFailed) {
    return (
      <ScrollContent
        footer={
          <Button
            variant="outline"
            title={t('actions.retry')}
            onPress={() => setHasFailed(false)}
          />
        }
      >
        <StateView
          artwork="amplifier-crimson"
          title={t('videos.errorTitle')}
          message={t('videos.errorMessage')}
          action={youTubeAction}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <PlayerFrame videoId={videoId} onError={handleError} />
      <ScrollContent>
        <Column gap="md" style={styles.details}>
          {video && (
            <AppText variant="display" role="heading">
              {video.title}
            </AppText>
          )}
          <Row gap="sm" style={styles.actions}>
            {video?.bandId && (
              <Button
                variant="subtle"
                isCompact
                icon="people-outline"
                title={video.bandName}
                onPress={onOpenBand}
              />
            )}
            <Button variant="subtle" isCompact {...youTubeAction} />
          </Row>
        </Column>
        {relatedQuery.data.length > 0 && (
          <VideosSection title={t('videos.more')} videos={relatedQuery.data} />
        )}
      </ScrollContent>
    </>
  );
};

/** `video` is absent when the screen opens from a link. */
const VideoPlayerScreen = ({ route }) => {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { shareText } = useExternalActions();
  const { videoId, video } = route.params;
  const shareVideo = () =>
    shareText([video?.title, buildYouTubeUrl(videoId)].filter(Boolean).join('\n'));
  return (
    <Screen>
      <StackHeader title={t('videos.playerTitle')}>
        <IconButton icon="share-outline" label={t('videos.share')} onPress={shareVideo} />
      </StackHeader>
      <VideoContent
        key={videoId}
        videoId={videoId}
        video={video}
        onOpenBand={() => pushScreen('BandDetail', { id: video.bandId })}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  details: { paddingTop: SPACING.md },
  actions: { flexWrap: 'wrap' },
});

export default VideoPlayerScreen;
