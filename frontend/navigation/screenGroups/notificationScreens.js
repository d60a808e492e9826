import InboxScreen from '../../screens/profile/InboxScreen';

export const NOTIFICATION_SCREENS = [{ name: 'Inbox', component: InboxScreen, path: 'inbox' }];
