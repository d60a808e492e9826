import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, useWindowDimensions } from 'react-native';
import { useAdapters } from '../../hooks/useServices';
import { createUseStyles, useTheme } from '../../theme';

// YouTube's terms require a player of at least 200 by 200 points.
const MIN_PLAYER_HEIGHT = 200;
const LOAD_TIMEOUT_MS = 20_000;

/** The embedded player. It stops when another screen covers it. */
const PlayerFrame = ({ videoId, onError }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { VideoPlayer } = useAdapters();
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const timeoutId = isFocused && !isReady ? setTimeout(onError, LOAD_TIMEOUT_MS) : null;
    return () => clearTimeout(timeoutId);
  }, [isFocused, isReady, onError]);

  return (
    <View style={[styles.frame, { height: Math.max((width * 9) / 16, MIN_PLAYER_HEIGHT) }]}>
      {isFocused && (
        <VideoPlayer videoId={videoId} onReady={() => setIsReady(true)} onError={onError} />
      )}
      {!isReady && (
        <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.spinner}>
          <ActivityIndicator aria-hidden size="large" color={colors.onArtwork} />
        </View>
      )}
    </View>
  );
};

const useStyles = createUseStyles((colors) => ({
  frame: { backgroundColor: colors.scrimDense },
  spinner: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, justifyContent: 'center' },
}));

export default PlayerFrame;
