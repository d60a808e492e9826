import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TABS } from './screens';
import ScreenStack from './ScreenStack';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TabNavigator = () => (
  <Tab.Navigator
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <TabBar tabs={TABS} {...props} />}
  >
    {TABS.map(({ name, screens }) => (
      <Tab.Screen key={name} name={name}>
        {() => <ScreenStack screens={screens} />}
      </Tab.Screen>
    ))}
  </Tab.Navigator>
);

export default TabNavigator;
