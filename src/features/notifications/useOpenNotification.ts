import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { markNotificationReadMutation } from '@/api/generated/@tanstack/react-query.gen';
import type { OpenedPush } from '@/services/push';
import { openTab } from '@/utils/navigation';

const TAB_ROUTE = /^\/(clubs|play|matches|me)?(\?|$)/;

/** Returns a function that marks a notification read and opens its screen. */
export function useOpenNotification(): (notification: OpenedPush) => void {
  const { mutate } = useMutation({
    ...markNotificationReadMutation(),
    meta: { invalidatedTags: ['notifications'] },
  });
  return ({ notificationId, route }) => {
    mutate({ path: { id: notificationId } });
    if (TAB_ROUTE.test(route)) openTab(route);
    else router.navigate(route);
  };
}
