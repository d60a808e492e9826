import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useShareCard } from '../../hooks/useShareCard';
import { SPACING, useTheme } from '../../theme';
import { buildQuoteShare } from '../../utils/quoteShare';
import AppText from '../ui/AppText';
import BackButton from '../ui/BackButton';
import Button from '../ui/Button';
import HeaderBar from '../ui/HeaderBar';
import Poster from '../ui/Poster';
import Screen from '../ui/Screen';
import { useStatementVariant } from './useStatementVariant';

const FADE_HEIGHT = 200;

/** `quote` on artwork that fills the screen. `children` go above the share button. */
const QuotePoster = ({ quote, children }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const shareCard = useShareCard();
  const [isScrolled, setIsScrolled] = useState(false);
  const share = buildQuoteShare(quote);
  const { image, overline, title, titleVariant } = share.card;
  const variant = useStatementVariant(titleVariant);
  return (
    <Screen>
      {isFocused && <StatusBar style="light" />}
      <HeaderBar style={[styles.header, isScrolled && { backgroundColor: colors.background }]}>
        <BackButton variant={isScrolled ? 'raised' : 'overlay'} />
      </HeaderBar>
      <ScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > FADE_HEIGHT / 4)}
        contentContainerStyle={styles.container}
      >
        <Poster
          image={image}
          fadeHeight={FADE_HEIGHT}
          footColor={colors.background}
          style={styles.poster}
          contentStyle={styles.content}
        >
          <AppText variant="overline" color="onArtworkAccent">
            {overline}
          </AppText>
          <AppText variant={variant} color="onArtwork" role="heading">
            {title}
          </AppText>
          <AppText color="onArtwork">{quote.attribution}</AppText>
          {children}
          <Button
            icon="share-outline"
            title={t('actions.share')}
            onPress={() => shareCard(share)}
            style={styles.button}
          />
        </Poster>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  container: { flexGrow: 1 },
  poster: { flexGrow: 1, borderRadius: 0 },
  content: { gap: SPACING.md, paddingBottom: SPACING.md },
  button: { marginTop: SPACING.lg },
});

export default QuotePoster;
