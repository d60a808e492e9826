import SignInCodeScreen from '../../screens/auth/SignInCodeScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import EditProfileScreen from '../../screens/profile/EditProfileScreen';
import FavouritesScreen from '../../screens/profile/FavouritesScreen';
import PrivacyScreen from '../../screens/profile/PrivacyScreen';
import SettingsScreen from '../../screens/profile/SettingsScreen';

export const ACCOUNT_SCREENS = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in' },
  { name: 'SignInCode', component: SignInCodeScreen },
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'Privacy', component: PrivacyScreen, path: 'privacy' },
  { name: 'EditProfile', component: EditProfileScreen, path: 'profile/edit', access: 'member' },
  { name: 'FavouriteBands', component: FavouritesScreen, path: 'profile/bands', access: 'member' },
  {
    name: 'FavouriteEvents',
    component: FavouritesScreen,
    path: 'profile/events',
    access: 'member',
  },
];
