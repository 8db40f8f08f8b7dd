import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getErrorCode } from '@/api/errors';
import type { SlotAlert } from '@/api/generated';
import {
  deleteSlotAlertMutation,
  listSlotAlertsOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { ItemList } from '@/components/ItemList';
import { Column } from '@/components/Layout';
import { Hint } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { Colors, MIN_TOUCH_TARGET } from '@/constants/theme';
import { PushPermissionPrompt } from '@/features/notifications/PushPermissionPrompt';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { t } from '@/i18n';
import { showErrorToast, showToast } from '@/stores/toast';
import { openTab } from '@/utils/navigation';
import { formatDate } from '@/utils/time';

import { AlertRow, formatAlertClubs } from './AlertRow';

function DeleteAlertButton({ alert }: { alert: SlotAlert }): ReactElement {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const mutation = useMutation({
    ...deleteSlotAlertMutation(),
    meta: { invalidatedTags: ['slot_alerts'] },
    onSettled(_data, error) {
      // The server deletes an alert by itself once it has notified or lapsed.
      if (error && getErrorCode(error) !== 'not_found') {
        showErrorToast(error);
        return;
      }
      queryClient.setQueryData(
        listSlotAlertsOptions().queryKey,
        (page) => page && { ...page, items: page.items.filter(({ id }) => id !== alert.id) },
      );
      showToast(t('slotAlerts.deleted'));
    },
  });
  if (mutation.isPending) {
    return <ActivityIndicator color={Colors.primary} style={styles.spinner} />;
  }
  return (
    <IconButton
      icon="trash-outline"
      color="error"
      label={t('slotAlerts.delete', {
        clubs: formatAlertClubs(alert),
        date: formatDate(alert.date),
      })}
      isDisabled={!isOnline}
      onPress={() => mutation.mutate({ path: { id: alert.id } })}
    />
  );
}

export function SlotAlertsScreen(): ReactElement {
  const query = useScreenQuery(listSlotAlertsOptions());
  return (
    <Screen header={<Header title={t('slotAlerts.title')} />} updatedAt={query.dataUpdatedAt}>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {({ items, maxCount }) => (
          <ItemList
            query={query}
            data={items}
            renderItem={({ item }) => (
              <AlertRow alert={item} trailing={<DeleteAlertButton alert={item} />} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="notifications"
                title={t('slotAlerts.emptyTitle')}
                message={t('slotAlerts.emptyMessage')}
                action={{ label: t('slotAlerts.findCourt'), onPress: () => openTab('/clubs') }}
              />
            }
            ListHeaderComponent={
              items.length > 0 ? (
                <Column gap="md">
                  <Hint
                    icon="information-circle-outline"
                    message={t('slotAlerts.usage', { used: items.length, limit: maxCount })}
                  />
                  <PushPermissionPrompt message={t('slotAlerts.pushPrompt')} isDenialShown />
                </Column>
              ) : null
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_TARGET },
});
