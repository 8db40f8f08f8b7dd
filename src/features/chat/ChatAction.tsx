import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getChatSummaryOptions } from '@/api/generated/@tanstack/react-query.gen';
import { QuickAction } from '@/components/QuickAction';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { t } from '@/i18n';

/** The screen that shows it keeps the count live, by invalidating the `chat` tag on an event. */
export function ChatAction({ bookingId }: { bookingId: string }): ReactElement {
  const count =
    useScreenQuery(getChatSummaryOptions({ path: { id: bookingId } })).data?.unreadCount ?? 0;
  return (
    <QuickAction
      icon="chatbubbles"
      label={t('chat.action')}
      aria-label={count > 0 ? t('chat.actionWithUnread', { count }) : t('chat.action')}
      badgeCount={count}
      onPress={() => router.push(`/bookings/${bookingId}/chat`)}
    />
  );
}
