import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod';

import type { PermissionStatus } from '@/services/interfaces';
import type { PushReceiver } from '@/services/push';

const openedPushSchema = z.object({ notificationId: z.string(), route: z.string().regex(/^\/\w/) });

/** Android 13 and later report "denied" before the first request, so `canAskAgain` decides. */
function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  return status === 'denied' && !granted && canAskAgain ? 'undetermined' : status;
}

export function createPushReceiver(): PushReceiver {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,
    async getDeviceToken() {
      try {
        const { data } = await Notifications.getDevicePushTokenAsync();
        return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
      } catch {
        // It throws in Expo Go on Android, and in a build without push credentials.
        return null;
      }
    },
    onOpen(handler) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const push = openedPushSchema.safeParse(response?.notification.request.content.data);
        Notifications.clearLastNotificationResponse();
        if (push.success) handler(push.data);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener(handler);
      return () => subscription.remove();
    },
  };
}
