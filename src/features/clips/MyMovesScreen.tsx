import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { listClipsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, flattenPages } from '@/api/pagination';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { ItemList } from '@/components/ItemList';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import { t } from '@/i18n';
import { openTab } from '@/utils/navigation';

import { GameClips, groupClipsByGame } from './GameClips';

function ClipsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={52} width="60%" />
      <Skeleton height={200} />
      <Skeleton height={52} width="60%" />
      <Skeleton height={100} />
    </>
  );
}

function NoClips({ isOneGame }: { isOneGame: boolean }): ReactElement {
  const action = isOneGame
    ? { label: t('clips.allClips'), onPress: () => router.replace('/moves') }
    : { label: t('clips.findClub'), onPress: () => openTab('/clubs') };
  const message = t(isOneGame ? 'clips.emptyGameMessage' : 'clips.emptyMessage');
  return (
    <EmptyState icon="videocam" title={t('clips.emptyTitle')} message={message} action={action} />
  );
}

export function MyMovesScreen(): ReactElement {
  const { bookingId } = useLocalSearchParams<{ bookingId?: string }>();
  const query = useScreenInfiniteQuery({
    ...listClipsInfiniteOptions({ query: { bookingId } }),
    ...CURSOR_PAGINATION,
  });
  return (
    <Screen header={<Header title={t('clips.title')} />} updatedAt={query.dataUpdatedAt}>
      <QueryState query={query} skeleton={<ClipsSkeleton />}>
        {(data) => (
          <ItemList
            query={query}
            data={groupClipsByGame(flattenPages(data))}
            ListEmptyComponent={<NoClips isOneGame={Boolean(bookingId)} />}
            renderItem={({ item }) => <GameClips group={item} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
