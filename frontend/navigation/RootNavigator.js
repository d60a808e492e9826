import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import AchievementAnnouncer from '../components/achievements/AchievementAnnouncer';
import AgendaPrefetcher from '../components/events/AgendaPrefetcher';
import NotificationEffects from '../components/notifications/NotificationEffects';
import { useAccountId } from '../hooks/useAccountId';
import { useBlockTouches } from '../hooks/useBlockTouches';
import { useIsEditor } from '../hooks/useProfile';
import { useTheme } from '../theme';
import { linking } from './linking';
import { FULL_SCREENS } from './screens';
import ScreenStack from './ScreenStack';
import TabNavigator from './TabNavigator';

const TABS_SCREEN = { name: 'Tabs', component: TabNavigator };

const RootNavigator = () => {
  const { colors, scheme } = useTheme();
  const blockTouches = useBlockTouches();
  const [isReady, setIsReady] = useState(false);
  const hasAccess = { guest: true, member: useAccountId() !== null, editor: useIsEditor() };
  const screens = FULL_SCREENS.filter(({ access = 'guest' }) => hasAccess[access]);

  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <ScreenStack
        screens={[TABS_SCREEN, ...screens]}
        screenListeners={{ blur: blockTouches, beforeRemove: blockTouches }}
      />
      {isReady && <NotificationEffects />}
      {isReady && <AchievementAnnouncer />}
      {isReady && <AgendaPrefetcher />}
    </NavigationContainer>
  );
};

export default RootNavigator;
