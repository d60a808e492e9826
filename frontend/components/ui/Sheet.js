import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useBlockTouches } from '../../hooks/useBlockTouches';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import {
  MIN_HEIGHTS,
  RADII,
  SCREEN_PADDING,
  SPACING,
  createUseStyles,
  useTheme,
} from '../../theme';
import AutoScrollView, { AutoScrollContext } from './AutoScrollView';
import DoubleTapGuard from './DoubleTapGuard';
import Section from './Section';
import Touchable from './Touchable';

const SLIDE_DISTANCE = 240;

/**
 * A bottom sheet, open while it is mounted. `action` is Section's. `isTall` gives it a steady
 * height, for content that changes as the user types.
 */
const Sheet = ({ title, action, isTall = false, footer, onClose, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isShortScreen = useIsShortScreen();
  // A notification or a link can open another screen, which a Modal would cover.
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const blockTouches = useBlockTouches();
  const progress = useAnimatedNumber(1, { initialValue: 0 });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  // A screen's main button lies under the button that closes its sheet.
  useEffect(() => () => blockTouches(), [blockTouches]);

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Animated.View
        style={[styles.backdrop, { opacity: progress }]}
        onAccessibilityEscape={onClose}
      >
        <DoubleTapGuard style={styles.frame}>
          <KeyboardAvoidingView behavior="padding" style={styles.frame}>
            <Touchable
              label={t('actions.closeSheet')}
              onPress={onClose}
              style={[styles.closeArea, { minHeight: insets.top + MIN_HEIGHTS.touchTarget }]}
            />
            <Animated.View
              style={[
                styles.sheet,
                isTall && styles.tall,
                isTall && (isLargeText || isShortScreen) && styles.fullHeight,
                { paddingBottom: insets.bottom, transform: [{ translateY }] },
              ]}
            >
              <View style={styles.handle} />
              <AutoScrollView contentContainerStyle={styles.content}>
                <Section title={title} action={action} />
                {children}
              </AutoScrollView>
              {/* Otherwise an error in the footer would scroll the screen behind the sheet. */}
              <AutoScrollContext value={null}>
                {footer && <View style={styles.content}>{footer}</View>}
              </AutoScrollContext>
            </Animated.View>
          </KeyboardAvoidingView>
        </DoubleTapGuard>
      </Animated.View>
    </Modal>
  );
};

const useStyles = createUseStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  frame: { flex: 1 },
  closeArea: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  tall: { flexGrow: 3, flexBasis: 0 },
  fullHeight: { flexGrow: 100 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
}));

export default Sheet;
