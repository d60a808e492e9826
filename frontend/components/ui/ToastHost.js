import { useEffect } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { dismissToast, selectVisibleToast } from '../../store/toastsSlice';
import { RADII, SCREEN_PADDING, SPACING, createUseStyles, useTheme } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';

const TONES = {
  success: { icon: 'checkmark-circle', color: 'success', durationMs: 3000 },
  info: { icon: 'information-circle', color: 'accent', durationMs: 4000 },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 5000 },
};

// At the top, where neither the keyboard nor a screen's main button is.
const Toast = ({ toast }) => {
  const styles = useStyles();
  const { isExtraLargeText } = useTheme();
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  const { icon, color, durationMs } = TONES[toast.tone];
  useAnnouncement(toast.message);

  useEffect(() => {
    const timeoutId = setTimeout(() => dispatch(dismissToast(toast.id)), durationMs);
    return () => clearTimeout(timeoutId);
  }, [dispatch, toast.id, durationMs]);

  return (
    <Animated.View role="alert" style={[styles.toast, { top: top + SPACING.sm, opacity }]}>
      {!isExtraLargeText && <Icon name={icon} color={color} />}
      <AppText variant="label">{toast.message}</AppText>
    </Animated.View>
  );
};

const ToastHost = () => {
  const toast = useSelector(selectVisibleToast);
  return toast ? <Toast key={toast.id} toast={toast} /> : null;
};

const useStyles = createUseStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.scrimLight}`,
    pointerEvents: 'none',
  },
}));

export default ToastHost;
