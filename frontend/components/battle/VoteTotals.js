import { calculateVotePercentages } from '@estruendo/common/battle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADII, SPACING, createUseStyles, useTheme } from '../../theme';
import FadeIn from '../ui/FadeIn';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

const BAR_ANIMATION_MS = 600;

/** The division between the bands moves from the middle to `ratioA`, from 0 to 1. */
const VoteBar = ({ ratioA, colorA, colorB }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const ratio = useAnimatedNumber(ratioA, { initialValue: 0.5, durationMs: BAR_ANIMATION_MS });
  const translateX = ratio.interpolate({ inputRange: [0, 1], outputRange: [-width, 0] });
  return (
    <View style={[styles.bar, { backgroundColor: colors[colorB] }]}>
      <Animated.View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.fill, { backgroundColor: colors[colorA], transform: [{ translateX }] }]}
      />
    </View>
  );
};

const VoteTotals = ({ battle, totals, winnerId }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { percentageA, percentageB } = calculateVotePercentages(totals);
  const voteCount = totals.voteCountA + totals.voteCountB;
  const buildSide = (band, percentage) => ({
    name: band.name,
    text: t('battle.percentage', { percentage }),
    isSelected: band.id === winnerId,
  });
  const sides = [buildSide(battle.bandA, percentageA), buildSide(battle.bandB, percentageB)];
  const [colorA, colorB] = winnerId
    ? sides.map(({ isSelected }) => (isSelected ? 'accent' : 'outline'))
    : ['textPrimary', 'outline'];
  const caption = t('battle.voteCount', { count: voteCount });
  const label = [...sides.map(({ name, text }) => `${name}: ${text}`), caption].join('. ');
  useAnnouncement(label);

  return (
    <FadeIn accessible aria-label={label} style={styles.totals}>
      <Row isStackable style={styles.percentages}>
        {sides.map(({ name, text, isSelected }, index) => (
          <View key={index}>
            <AppText variant="poster" color={isSelected ? 'accent' : 'textPrimary'}>
              {text}
            </AppText>
            {isLargeText && <AppText variant="label">{name}</AppText>}
          </View>
        ))}
      </Row>
      {voteCount > 0 && !isLargeText && (
        <VoteBar ratioA={percentageA / 100} colorA={colorA} colorB={colorB} />
      )}
      <AppText variant="caption" color="textSecondary" align={isLargeText ? 'left' : 'center'}>
        {caption}
      </AppText>
    </FadeIn>
  );
};

const useStyles = createUseStyles((colors) => ({
  totals: { gap: SPACING.sm },
  percentages: { justifyContent: 'space-between' },
  bar: { height: 12, overflow: 'hidden', borderRadius: RADII.pill },
  fill: {
    flexGrow: 1,
    marginRight: -SPACING.xs,
    borderRightWidth: SPACING.xs,
    borderColor: colors.background,
  },
}));

export default VoteTotals;
