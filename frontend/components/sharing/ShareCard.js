import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import AppText from '../ui/AppText';
import DarkScheme from '../ui/DarkScheme';
import Logo from '../ui/Logo';
import Poster from '../ui/Poster';
import Row from '../ui/Row';

export const SHARE_CARD_SIZE = { width: 360, minHeight: 450 };

/**
 * The card of anything that can be shared, on screen and as the shared picture. `image` holds
 * Artwork's props; `emblem` goes above `overline`, and `children` between `body` and the brand.
 */
const ShareCard = ({
  image,
  emblem,
  overline,
  title,
  titleVariant = 'display',
  body,
  isCentered = false,
  isCompact = false,
  onLogoDisplay,
  style,
  children,
}) => {
  const align = isCentered ? 'center' : undefined;
  return (
    <DarkScheme>
      <Poster
        image={image}
        minHeight={SHARE_CARD_SIZE.minHeight}
        fadeHeight={isCompact ? 28 : 104}
        style={style}
        contentStyle={[styles.content, isCentered && styles.centered]}
      >
        {emblem}
        <AppText variant="overline" color="onArtworkAccent" align={align} style={styles.text}>
          {overline}
        </AppText>
        <AppText
          variant={titleVariant}
          color="onArtwork"
          role="heading"
          align={align}
          style={styles.text}
        >
          {title}
        </AppText>
        {Boolean(body) && (
          <AppText color="onArtwork" align={align} style={styles.text}>
            {body}
          </AppText>
        )}
        {children}
        <Row gap="xs" style={styles.brand}>
          <Logo size={22} onDisplay={onLogoDisplay} />
          <AppText variant="section" color="onArtwork" maxFontScale={1}>
            Estruendo
          </AppText>
        </Row>
      </Poster>
    </DarkScheme>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingHorizontal: 20, paddingBottom: 20 },
  centered: { alignItems: 'center' },
  text: { alignSelf: 'stretch' },
  brand: { marginTop: SPACING.sm },
});

export default ShareCard;
