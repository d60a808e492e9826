import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useAdapters } from '../../hooks/useServices';
import { RADII, SPACING, STACKED_IMAGE_HEIGHT, createUseStyles, useTheme } from '../../theme';
import Column from './Column';
import Row from './Row';

const PULSE_MS = 800;
const MIN_STACKED_IMAGE_SIZE = 72;
const LINE_WIDTHS = ['38%', '96%', '70%', '84%'];

/** Wraps SkeletonBlocks in the shape of the content that is loading. */
const Skeleton = ({ style, children }) => {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { isMotionReduced } = useTheme();
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const buildFade = (toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_MS,
        useNativeDriver: device.supportsNativeAnimation,
      });
    const pulse = Animated.loop(Animated.sequence([buildFade(0.5), buildFade(1)]));
    if (!isMotionReduced) {
      pulse.start();
    }
    return () => pulse.stop();
  }, [opacity, isMotionReduced, device]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.skeleton, style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
};

export const SkeletonBlock = ({ width, height, radius = RADII.card, style }) => {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
};

export const SkeletonLines = ({ lineCount }) => {
  const { fontScale } = useTheme();
  return LINE_WIDTHS.slice(0, lineCount).map((width) => (
    <SkeletonBlock key={width} width={width} height={13 * fontScale} />
  ));
};

const SkeletonRow = ({ imageSize = 80, lineCount = 3, isRound = false, isImageLast = false }) => {
  const { isLargeText } = useTheme();
  const lines = <SkeletonLines lineCount={lineCount} />;
  const image = (
    <SkeletonBlock
      width={imageSize}
      height={imageSize}
      radius={isRound ? imageSize / 2 : RADII.image}
    />
  );
  // As in the real rows, a large image moves above large text and a small one gives way to it.
  if (isLargeText) {
    const wideImage = <SkeletonBlock height={STACKED_IMAGE_HEIGHT} radius={RADII.image} />;
    return (
      <Column gap="md">
        {imageSize >= MIN_STACKED_IMAGE_SIZE && (isRound ? image : wideImage)}
        {lines}
      </Column>
    );
  }
  return (
    <Row style={isImageLast && { flexDirection: 'row-reverse' }}>
      {image}
      <Column isFlexible gap="sm">
        {lines}
      </Column>
    </Row>
  );
};

/** `rowCount` rows of an image and lines of text. */
export const SkeletonRows = ({ rowCount, ...rowProps }) =>
  Array.from({ length: rowCount }, (_, index) => <SkeletonRow key={index} {...rowProps} />);

const useStyles = createUseStyles((colors) => ({
  skeleton: { gap: SPACING.lg, paddingTop: SPACING.xs },
  block: { backgroundColor: colors.surfaceTint },
}));

export default Skeleton;
