import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import {
  listNotificationsInfiniteOptions,
  markInboxReadMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, flattenPages } from '@/api/pagination';
import { Button } from '@/components/Button';
import { DayGroup, groupByDay } from '@/components/DayGroup';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { ItemList } from '@/components/ItemList';
import { Column, Row } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import { t } from '@/i18n';
import { openTab } from '@/utils/navigation';

import { NotificationRow } from './NotificationRow';
import { PushPermissionPrompt } from './PushPermissionPrompt';
import { useOpenNotification } from './useOpenNotification';

function InboxHeader({ unreadCount }: { unreadCount: number }): ReactElement {
  const marking = useMutation({
    ...markInboxReadMutation(),
    meta: { invalidatedTags: ['notifications'] },
  });
  return (
    <Column gap="md">
      <PushPermissionPrompt isDenialShown />
      {unreadCount > 0 && (
        <Row justify="space-between">
          <Text variant="heading">{t('notifications.unreadCount', { unreadCount })}</Text>
          <Button
            variant="secondary"
            isSmall
            label={t('notifications.markAllRead')}
            requiresNetwork
            isLoading={marking.isPending}
            onPress={() => marking.mutate({})}
          />
        </Row>
      )}
      <ErrorNotice error={marking.error} />
    </Column>
  );
}

export function InboxScreen(): ReactElement {
  const query = useScreenInfiniteQuery({
    ...listNotificationsInfiniteOptions(),
    ...CURSOR_PAGINATION,
  });
  const openNotification = useOpenNotification();
  return (
    <Screen header={<Header title={t('notifications.title')} />} updatedAt={query.dataUpdatedAt}>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={7} />}>
        {(data) => (
          <ItemList
            query={query}
            data={groupByDay(flattenPages(data))}
            ListHeaderComponent={<InboxHeader unreadCount={data.pages[0]?.unreadCount ?? 0} />}
            ListEmptyComponent={
              <EmptyState
                icon="notifications"
                title={t('notifications.emptyTitle')}
                message={t('notifications.emptyMessage')}
                action={{ label: t('notifications.findGame'), onPress: () => openTab('/play') }}
              />
            }
            renderItem={({ item: day }) => (
              <DayGroup date={day.key}>
                {day.items.map((item) => (
                  <NotificationRow
                    key={item.id}
                    notification={item}
                    onPress={() => openNotification({ notificationId: item.id, route: item.route })}
                  />
                ))}
              </DayGroup>
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
