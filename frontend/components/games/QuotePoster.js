import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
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

/** `quote` on artwork that fills the screen. `children` go above the share button. */
const QuotePoster = ({ quote, children }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const shareCard = useShareCard();
  const share = buildQuoteShare(quote);
  const { image, overline, title, titleVariant } = share.card;
  const variant = useStatementVariant(titleVariant);
  return (
    <Screen>
      {isFocused && <StatusBar style="light" />}
      <HeaderBar style={styles.header}>
        <BackButton variant="overlay" />
      </HeaderBar>
      <ScrollView bounces={false} contentContainerStyle={styles.container}>
        <Poster
          image={image}
          fadeHeight={200}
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
  header: { position: 'absolute', zIndex: 1 },
  container: { flexGrow: 1 },
  poster: { flexGrow: 1, borderRadius: 0 },
  content: { gap: SPACING.md, paddingBottom: SPACING.md },
  button: { marginTop: SPACING.lg },
});

export default QuotePoster;
