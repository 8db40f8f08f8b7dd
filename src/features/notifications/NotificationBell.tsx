import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { listNotificationsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CountBadge } from '@/components/CountBadge';
import { IconButton } from '@/components/IconButton';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { t } from '@/i18n';
import { MINUTE_MS } from '@/utils/time';

export function NotificationBell(): ReactElement {
  const { data: unreadCount = 0 } = useScreenQuery({
    ...listNotificationsOptions({ query: { limit: 1 } }),
    select: (page) => page.unreadCount,
    // Keeps the badge current on a device that receives no pushes.
    refetchInterval: MINUTE_MS,
  });
  return (
    <IconButton
      icon="notifications-outline"
      label={
        unreadCount > 0
          ? t('notifications.bellWithUnread', { unreadCount })
          : t('notifications.title')
      }
      badge={<CountBadge count={unreadCount} />}
      onPress={() => router.push('/notifications')}
    />
  );
}
