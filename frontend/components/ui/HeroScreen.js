import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Animated, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { SPACING, createUseStyles, useTheme } from '../../theme';
import BackButton from './BackButton';
import HeaderBar, { HEADER_BAR_HEIGHT } from './HeaderBar';
import Poster from './Poster';
import Screen from './Screen';
import ScrollContent from './ScrollContent';

const HERO_HEIGHT_RATIO = 0.44;
const FADE_HEIGHT = 120;

export const useHeroHeight = () => Math.round(useWindowDimensions().height * HERO_HEIGHT_RATIO);

/**
 * A detail screen that opens with edge-to-edge artwork. `heroContent` lies on the artwork, and
 * the IconButtons of `renderActions(variant)` float beside the back button.
 */
const HeroScreen = ({ image, heroContent, renderActions, isClose, children, ...scrollProps }) => {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const heroHeight = useHeroHeight();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  const barOpacity = useAnimatedNumber(isScrolled ? 1 : 0);
  const isDark = scheme === 'dark';
  const buttonVariant = isScrolled ? 'raised' : 'overlay';

  const hero = (
    <Poster
      image={image}
      minHeight={heroHeight}
      fadeHeight={FADE_HEIGHT}
      footColor={isDark ? colors.background : undefined}
      style={[styles.hero, !isDark && styles.lightHero, { paddingTop: top + HEADER_BAR_HEIGHT }]}
    >
      {heroContent}
    </Poster>
  );

  return (
    <Screen>
      {isFocused && !isScrolled && <StatusBar style="light" />}
      <View style={styles.header}>
        <LinearGradient
          colors={[colors.scrimLight, colors.scrimClear]}
          style={styles.headerLayer}
        />
        <Animated.View style={[styles.headerLayer, styles.headerFill, { opacity: barOpacity }]} />
        <HeaderBar>
          <BackButton variant={buttonVariant} isClose={isClose} />
          <View style={styles.actions}>{renderActions?.(buttonVariant)}</View>
        </HeaderBar>
      </View>
      <ScrollContent
        hero={hero}
        headerHeight={top + HEADER_BAR_HEIGHT}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > FADE_HEIGHT)}
        {...scrollProps}
      >
        {children}
      </ScrollContent>
    </Screen>
  );
};

const useStyles = createUseStyles((colors) => ({
  hero: { borderRadius: 0 },
  lightHero: { marginBottom: SPACING.md },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  headerLayer: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 0 },
  headerFill: {
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.surfaceRaised,
  },
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
}));

export default HeroScreen;
