import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use } from 'react';
import { shallowEqual } from 'react-redux';
import { useAccountId } from './useAccountId';
import { usePagedQuery } from './usePagedQuery';
import { useSubmitWrite } from './useSubmitWrite';

/** The member's inbox, with `unreadCount` and `markAllRead`. */
export const useInbox = () => {
  const submitWrite = useSubmitWrite();
  // Each poll tells whether the inbox has changed.
  const query = usePagedQuery('listNotifications', {}, { isPrivate: true, staleTime: Infinity });

  const markAllRead = () =>
    submitWrite({
      operation: 'markNotificationsRead',
      input: { pollCursor: query.firstPage.pollCursor },
      preview: { newestId: query.data[0]?.id },
    });

  return { ...query, unreadCount: query.firstPage?.unreadCount ?? 0, markAllRead };
};

/** Returns `openNotification({ route, notificationId })`; either field may be absent. */
export const useOpenNotification = () => {
  const navigation = use(NavigationContainerRefContext);
  const isMember = useAccountId() !== null;
  const submitWrite = useSubmitWrite();

  // `navigate` would change the parameters of an open screen, such as a round in progress.
  const openRoute = ({ name, params }) => {
    const currentRoute = navigation.getCurrentRoute();
    if (name === 'Tabs') {
      navigation.navigate(name, params, { pop: true });
    } else if (currentRoute.name !== name || !shallowEqual(currentRoute.params, params)) {
      navigation.dispatch(StackActions.push(name, params));
    }
  };

  return ({ route, notificationId }) => {
    if (notificationId && isMember) {
      submitWrite({ operation: 'markNotificationsRead', input: { ids: [notificationId] } });
    }
    if (route) {
      openRoute(route);
    }
  };
};
