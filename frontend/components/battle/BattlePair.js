import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { RADII, SPACING, createUseStyles, useTheme } from '../../theme';
import { formatCountry } from '../../utils/catalogueText';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Poster from '../ui/Poster';
import Row from '../ui/Row';
import { SkeletonBlock } from '../ui/Skeleton';
import TileTitle, { TILE_PADDING } from '../ui/TileTitle';
import Touchable from '../ui/Touchable';

const STACKED_POSTER_HEIGHT = 180;
// The VS badge is centred on the artwork above a name of two lines.
const TEXT_HEIGHT = 100;
const VERSUS_SIZE = 52;

// Side by side, the posters leave room for the totals below them.
const usePosterHeight = () => {
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  const heightRatio = useIsShortScreen() ? 0.37 : 0.42;
  return isLargeText ? STACKED_POSTER_HEIGHT : Math.round(height * heightRatio);
};

export const BattlePairSkeleton = () => {
  const posterHeight = usePosterHeight();
  return (
    <Row isStackable>
      {['bandA', 'bandB'].map((side) => (
        <Column key={side} isFlexible>
          <SkeletonBlock height={posterHeight} />
        </Column>
      ))}
    </Row>
  );
};

/** A band's poster. Its text starts below the VS badge, however long the name is. */
const Contender = ({ band, isSelected, versusTop, onSelect }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const posterHeight = usePosterHeight();
  return (
    <Column isFlexible>
      <Touchable
        label={t('battle.vote', { name: band.name })}
        aria-selected={isSelected}
        onPress={() => onSelect(band.id)}
        style={styles.contender}
      >
        <Poster
          image={{ imageUrl: band.imageUrl, recordId: band.id }}
          minHeight={posterHeight}
          fadeHeight={VERSUS_SIZE}
          style={[styles.contender, { paddingTop: versusTop }]}
          contentStyle={styles.content}
        >
          {isSelected && (
            <Row gap="xs">
              <Icon name="checkmark-circle" size={16} color="onArtworkAccent" />
              <AppText variant="overline" color="onArtworkAccent">
                {t('battle.ownVote')}
              </AppText>
            </Row>
          )}
          <TileTitle title={band.name} variant="headline" />
          <AppText variant="caption" color="onArtwork">
            {formatCountry(band.country)}
          </AppText>
        </Poster>
        {isSelected && (
          <View style={styles.selection}>
            <View style={styles.selectionGap} />
          </View>
        )}
      </Touchable>
    </Column>
  );
};

const BattlePair = ({ battle: { bandA, bandB }, winnerId, onSelect }) => {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const posterHeight = usePosterHeight();
  const versusTop = isLargeText ? SPACING.xl : (posterHeight - TEXT_HEIGHT - VERSUS_SIZE) / 2;
  return (
    <Row isStackable style={styles.pair}>
      <Contender
        band={bandA}
        versusTop={versusTop}
        isSelected={winnerId === bandA.id}
        onSelect={onSelect}
      />
      <View
        aria-hidden
        style={[styles.versus, !isLargeText && { alignSelf: 'flex-start', marginTop: versusTop }]}
      >
        <AppText variant="section" maxFontScale={1}>
          VS
        </AppText>
      </View>
      <Contender
        band={bandB}
        versusTop={versusTop}
        isSelected={winnerId === bandB.id}
        onSelect={onSelect}
      />
    </Row>
  );
};

const useStyles = createUseStyles((colors) => ({
  pair: { alignItems: 'stretch', gap: SPACING.md / 2 },
  contender: { flexGrow: 1 },
  content: { paddingHorizontal: TILE_PADDING },
  selection: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: RADII.card,
  },
  // Separates the selection's border from artwork of its own colour.
  selectionGap: {
    flex: 1,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADII.card - 3,
  },
  versus: {
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: VERSUS_SIZE,
    height: VERSUS_SIZE,
    margin: -VERSUS_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));

export default BattlePair;
