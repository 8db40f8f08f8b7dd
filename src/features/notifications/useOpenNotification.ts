import { useMutation } from '@tanstack/react-query';
import { router, useSegments } from 'expo-router';

import { markNotificationReadMutation } from '@/api/generated/@tanstack/react-query.gen';
import type { OpenedPush } from '@/services/push';

const TAB_ROUTE = /^\/(clubs|play|matches|me)?(\?|$)/;

/** Returns a function that marks a notification read and opens its screen. */
export function useOpenNotification(): (notification: OpenedPush) => void {
  const isTabShown = useSegments()[0] === '(tabs)';
  const { mutate } = useMutation({
    ...markNotificationReadMutation(),
    meta: { invalidatedTags: ['notifications'] },
  });
  return ({ notificationId, route }) => {
    mutate({ path: { id: notificationId } });
    // Navigating to a tab from a screen above the tabs would stack a second tab bar.
    if (TAB_ROUTE.test(route) && !isTabShown) router.dismissTo(route);
    else router.navigate(route);
  };
}
