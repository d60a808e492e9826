import AgendaScreen from '../screens/agenda/AgendaScreen';
import BandsScreen from '../screens/agenda/BandsScreen';
import FunHubScreen from '../screens/fun/FunHubScreen';
import NewsListScreen from '../screens/news/NewsListScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import SearchScreen from '../screens/search/SearchScreen';
import VideosScreen from '../screens/videos/VideosScreen';
import { ACCOUNT_SCREENS } from './screenGroups/accountScreens';
import { AI_SCREENS } from './screenGroups/aiScreens';
import { CATALOGUE_SCREENS } from './screenGroups/catalogueScreens';
import { EDITOR_SCREENS } from './screenGroups/editorScreens';
import { GAME_SCREENS } from './screenGroups/gameScreens';
import { NOTIFICATION_SCREENS } from './screenGroups/notificationScreens';

// A screen is `{ name, component, path?, access?, options? }`. `path` is its `estruendo://` link.
// With `access` (`member` or `editor`), the screen exists only for those users.

/** Each tab and the screens of its own stack, which keep the tab bar. */
export const TABS = [
  {
    name: 'NewsTab',
    titleKey: 'tabs.news',
    icon: 'newspaper',
    screens: [
      { name: 'NewsList', component: NewsListScreen, path: '' },
      { name: 'Search', component: SearchScreen, path: 'search' },
      { name: 'Bands', component: BandsScreen, path: 'search/bands' },
    ],
  },
  {
    name: 'AgendaTab',
    titleKey: 'tabs.agenda',
    icon: 'calendar',
    screens: [
      { name: 'Agenda', component: AgendaScreen, path: 'agenda' },
      { name: 'Search', component: SearchScreen, path: 'agenda/search' },
      { name: 'Bands', component: BandsScreen, path: 'bands' },
    ],
  },
  {
    name: 'FunTab',
    titleKey: 'tabs.fun',
    icon: 'flash',
    screens: [{ name: 'FunHub', component: FunHubScreen, path: 'fun' }],
  },
  {
    name: 'VideosTab',
    titleKey: 'tabs.videos',
    icon: 'play-circle',
    screens: [{ name: 'Videos', component: VideosScreen, path: 'videos' }],
  },
  {
    name: 'ProfileTab',
    titleKey: 'tabs.profile',
    icon: 'person',
    screens: [
      { name: 'Profile', component: ProfileScreen, path: 'profile' },
      { name: 'Bands', component: BandsScreen, path: 'profile/discover' },
    ],
  },
];

/** The screens that cover the tab bar. Any tab can open them. */
export const FULL_SCREENS = [
  ...CATALOGUE_SCREENS,
  ...ACCOUNT_SCREENS,
  ...NOTIFICATION_SCREENS,
  ...GAME_SCREENS,
  ...AI_SCREENS,
  ...EDITOR_SCREENS,
];
