import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { t } from '@/i18n';

export function NotificationBell(): ReactElement {
  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.title')}
      onPress={() => router.push('/notifications')}
    />
  );
}
