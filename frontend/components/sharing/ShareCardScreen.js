import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useShareCard } from '../../hooks/useShareCard';
import Button from '../ui/Button';
import DoubleTapGuard from '../ui/DoubleTapGuard';
import FadeIn from '../ui/FadeIn';
import Screen from '../ui/Screen';
import ScrollContent from '../ui/ScrollContent';
import StackHeader from '../ui/StackHeader';
import ShareCard from './ShareCard';

/** A game's outcome: the card of `share`, then `children`, the share button and `actions`. */
const ShareCardScreen = ({ title, share, shareTitle, actions, children }) => {
  const shareCard = useShareCard();
  const isShortScreen = useIsShortScreen();
  useAnnouncement(`${share.card.overline}: ${share.card.title}`);
  const footer = (
    <DoubleTapGuard gap="md">
      <Button icon="share-outline" title={shareTitle} onPress={() => shareCard(share)} />
      {actions}
    </DoubleTapGuard>
  );
  return (
    <Screen>
      <StackHeader isClose title={title} />
      <ScrollContent gap="md" footer={footer}>
        <FadeIn style={styles.frame}>
          <ShareCard {...share.card} isCompact={isShortScreen} style={styles.card} />
        </FadeIn>
        {children}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  card: { flexGrow: 1, minHeight: 0 },
});

export default ShareCardScreen;
