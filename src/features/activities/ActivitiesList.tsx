import type { ReactElement } from 'react';

import { listActivitiesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, flattenPages } from '@/api/pagination';
import { EmptyState } from '@/components/EmptyState';
import { ItemList } from '@/components/ItemList';
import { QueryState } from '@/components/QueryState';
import { Toolbar } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { useProfile } from '@/hooks/useProfile';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import { t } from '@/i18n';
import { createAccountStore } from '@/stores/createAccountStore';
import { openTab } from '@/utils/navigation';

import { ActivityCard } from './ActivityCard';
import { ActivityFilterChips, type ActivityFilters, NO_FILTERS } from './ActivityFilterChips';

const ALL_CLUBS_KEY = 'all';

/** Each club's list and the nationwide list keep their own filters. */
const useFilterStore = createAccountStore<Record<string, ActivityFilters>>({});

function NoActivitiesState({ isClubList }: { isClubList: boolean }): ReactElement {
  return (
    <EmptyState
      icon="trophy"
      title={t('activities.empty.title')}
      message={t('activities.empty.message')}
      action={
        isClubList
          ? {
              label: t('activities.empty.otherClubs'),
              onPress: () => openTab('/play?section=activities'),
            }
          : { label: t('myBookings.book'), onPress: () => openTab('/clubs') }
      }
    />
  );
}

/** Fills the rest of the screen and scrolls itself. */
export function ActivitiesList({ clubId }: { clubId?: string }): ReactElement {
  const listKey = clubId ?? ALL_CLUBS_KEY;
  const filters = useFilterStore((state) => state[listKey] ?? NO_FILTERS);
  const setFilters = (value: ActivityFilters): void =>
    useFilterStore.setState({ [listKey]: value });
  const level = useProfile().data?.level;
  const query = useScreenInfiniteQuery({
    ...listActivitiesInfiniteOptions({
      query: {
        clubId,
        type: filters.type,
        date: filters.date,
        level: filters.isOwnLevelOnly ? level : null,
      },
    }),
    ...CURSOR_PAGINATION,
  });
  const isFiltered = Object.values(filters).some(Boolean);
  const isEmpty = query.data?.pages[0]?.items.length === 0;
  const emptyState = isFiltered ? (
    <EmptyState
      icon="search"
      title={t('activities.noMatches.title')}
      message={t('activities.noMatches.message')}
      action={{ label: t('activities.noMatches.clear'), onPress: () => setFilters(NO_FILTERS) }}
    />
  ) : (
    <NoActivitiesState isClubList={clubId !== undefined} />
  );
  return (
    <>
      {(isFiltered || !isEmpty) && (
        <Toolbar>
          <ActivityFilterChips filters={filters} onChange={setFilters} />
        </Toolbar>
      )}
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {(data) => (
          <ItemList
            query={query}
            data={flattenPages(data)}
            ListEmptyComponent={emptyState}
            renderItem={({ item }) => <ActivityCard activity={item} />}
          />
        )}
      </QueryState>
    </>
  );
}
