import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { BlockedPlayer } from '@/api/generated';
import {
  listBlockedPlayersInfiniteOptions,
  unblockPlayerMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, flattenPages } from '@/api/pagination';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { ItemList } from '@/components/ItemList';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { t } from '@/i18n';
import { showErrorToast, showToast } from '@/stores/toast';
import { formatFullName } from '@/utils/text';
import { formatDate } from '@/utils/time';

function BlockedPlayerCard({ player, blockedAt }: BlockedPlayer): ReactElement {
  const name = formatFullName(player);
  const unblock = useMutation({
    ...unblockPlayerMutation(),
    onSuccess: () => showToast(t('moderation.unblocked', { name })),
    onError: showErrorToast,
  });
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={player.displayName} />}
        title={name}
        subtitle={t('moderation.blockedSince', { date: formatDate(blockedAt, 'dayMonth') })}
        trailing={
          <Button
            isSmall
            variant="secondary"
            label={t('moderation.unblock')}
            aria-label={t('moderation.unblockPlayer', { name })}
            requiresNetwork
            isLoading={unblock.isPending}
            onPress={() => unblock.mutate({ path: { userId: player.id } })}
          />
        }
      />
    </ListCard>
  );
}

export function BlockedPlayersScreen(): ReactElement {
  const query = useInfiniteQuery({ ...listBlockedPlayersInfiniteOptions(), ...CURSOR_PAGINATION });
  return (
    <Screen
      header={<Header title={t('moderation.blockedPlayers')} />}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(data) => (
          <ItemList
            query={query}
            data={flattenPages(data)}
            keyExtractor={({ player }) => player.id}
            renderItem={({ item }) => <BlockedPlayerCard {...item} />}
            ListEmptyComponent={
              <EmptyState
                icon="shield-checkmark"
                title={t('moderation.noBlocksTitle')}
                message={t('moderation.noBlocksMessage')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
