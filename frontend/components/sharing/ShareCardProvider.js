import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../hooks/useServices';
import { ShareCardContext } from '../../hooks/useShareCard';
import { useToast } from '../../hooks/useToast';
import { createUseStyles } from '../../theme';
import { FontScalingContext } from '../ui/AppText';
import DarkScheme from '../ui/DarkScheme';
import ShareCard, { SHARE_CARD_SIZE } from './ShareCard';

// After this long, a card whose image is still downloading is shared with its placeholder.
const IMAGE_TIMEOUT_MS = 3000;
const DRAW_DELAY_MS = 50;

/** Draws `card` behind the app and shares its picture once the images are visible. */
const CardCapture = ({ card, message, onFinish }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useAdapters();
  const { showError } = useToast();
  const viewRef = useRef(null);
  const [isImageDisplayed, setIsImageDisplayed] = useState(false);
  const [isLogoDisplayed, setIsLogoDisplayed] = useState(false);
  const [hasStarted, setHasStarted] = useState(false);
  const delayMs = isImageDisplayed && isLogoDisplayed ? DRAW_DELAY_MS : IMAGE_TIMEOUT_MS;

  const shareView = useEffectEvent(async () => {
    setHasStarted(true);
    await sharing
      .shareView(viewRef.current, message)
      .catch(() => showError(t('errors.shareFailed')));
    onFinish();
  });

  useEffect(() => {
    const timeoutId = hasStarted ? null : setTimeout(() => shareView(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [hasStarted, delayMs]);

  return (
    <View ref={viewRef} aria-hidden collapsable={false} style={styles.capture}>
      <FontScalingContext value={false}>
        <ShareCard
          {...card}
          image={{ ...card.image, transition: 0, onDisplay: () => setIsImageDisplayed(true) }}
          onLogoDisplay={() => setIsLogoDisplayed(true)}
          style={styles.card}
        />
      </FontScalingContext>
    </View>
  );
};

const ShareCardProvider = ({ children }) => {
  const styles = useStyles();
  const [request, setRequest] = useState(null);
  // A second tap while a card is being shared is ignored.
  const shareCard = useCallback(
    (nextRequest) => setRequest((current) => current ?? nextRequest),
    [],
  );
  return (
    <ShareCardContext value={shareCard}>
      <DarkScheme>
        {request && <CardCapture {...request} onFinish={() => setRequest(null)} />}
      </DarkScheme>
      <View style={styles.app}>{children}</View>
    </ShareCardContext>
  );
};

const useStyles = createUseStyles((colors) => ({
  capture: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: SHARE_CARD_SIZE.width,
    backgroundColor: colors.background,
  },
  card: { borderRadius: 0 },
  app: { flex: 1, backgroundColor: colors.background },
}));

export default ShareCardProvider;
