import { createStackNavigator } from '@react-navigation/stack';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../theme';

const Stack = createStackNavigator();

const ScreenStack = ({ screens, screenListeners }) => {
  const { isMotionReduced } = useTheme();
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    // By default, a screen without an animation also loses iOS's swipe back.
    gestureEnabled: Platform.OS === 'ios',
    ...(isMotionReduced && { animation: 'none' }),
  };
  return (
    <Stack.Navigator screenOptions={screenOptions} screenListeners={screenListeners}>
      {screens.map(({ name, component, options }) => (
        <Stack.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Stack.Navigator>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export default ScreenStack;
