import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationRouteContext } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createUseStyles, useTheme } from '../../theme';

const GRADIENT_HEIGHT = 300;

/**
 * A screen's frame: background, keyboard avoidance and the bottom and side safe areas. Its header
 * applies the top safe area.
 */
const Screen = ({ hasGradient = false, children }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const route = use(NavigationRouteContext);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isAboveTabBar ? 0 : insets.bottom;
  return (
    <View
      testID={route?.name}
      style={[
        styles.screen,
        { paddingBottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {hasGradient && (
        <LinearGradient
          colors={[colors.headerGradient, colors.background]}
          style={styles.gradient}
        />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = createUseStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: GRADIENT_HEIGHT },
}));

export default Screen;
