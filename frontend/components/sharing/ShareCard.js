import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import AppText from '../ui/AppText';
import Logo from '../ui/Logo';
import Poster from '../ui/Poster';
import Row from '../ui/Row';

export const SHARE_CARD_SIZE = { width: 360, minHeight: 450 };

/**
 * The card of anything that can be shared, on screen and as the shared picture. `image` holds
 * Artwork's props; `children` go between `body` and the brand.
 */
const ShareCard = ({
  image,
  overline,
  title,
  titleVariant = 'display',
  body,
  onLogoDisplay,
  style,
  children,
}) => (
  <Poster
    image={image}
    minHeight={SHARE_CARD_SIZE.minHeight}
    fadeHeight={140}
    style={style}
    contentStyle={styles.content}
  >
    <AppText variant="overline" color="onArtworkAccent">
      {overline}
    </AppText>
    <AppText variant={titleVariant} color="onArtwork" role="heading">
      {title}
    </AppText>
    {Boolean(body) && <AppText color="onArtwork">{body}</AppText>}
    {children}
    <Row gap="xs" style={styles.brand}>
      <Logo size={22} onDisplay={onLogoDisplay} />
      <AppText variant="section" color="onArtwork" allowFontScaling={false}>
        Estruendo
      </AppText>
    </Row>
  </Poster>
);

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingHorizontal: 20, paddingBottom: 20 },
  brand: { marginTop: SPACING.sm },
});

export default ShareCard;
