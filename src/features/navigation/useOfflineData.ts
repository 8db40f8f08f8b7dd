import { useInfiniteQuery, useIsRestoring, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  getActivityOptions,
  getStatsOptions,
  listBookingsInfiniteOptions,
  listBookingsOptions,
  listGamesInfiniteOptions,
  listRegisteredActivitiesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, flattenPages } from '@/api/pagination';
import { REGISTRATION_PAGE_SIZE } from '@/features/activities/RegistrationsSection';

/** These queries stay active on every screen, so each mutation and push refreshes them. */
function useScheduleAndStats(): void {
  const queryClient = useQueryClient();
  useQuery(getStatsOptions());
  useQuery(listBookingsOptions({ query: { scope: 'unpaid' } }));
  useInfiniteQuery({
    ...listBookingsInfiniteOptions({ query: { scope: 'upcoming' } }),
    ...CURSOR_PAGINATION,
  });
  const { data: activities } = useInfiniteQuery({
    ...listRegisteredActivitiesInfiniteOptions({
      query: { scope: 'upcoming', limit: REGISTRATION_PAGE_SIZE },
    }),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
  useEffect(() => {
    for (const { id } of activities ?? []) {
      void queryClient.prefetchQuery(getActivityOptions({ path: { id } }));
    }
  }, [activities, queryClient]);
}

function usePrefetchedLists(): void {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  useEffect(() => {
    if (isRestoring) return;
    void queryClient.prefetchInfiniteQuery({
      ...listBookingsInfiniteOptions({ query: { scope: 'past' } }),
      ...CURSOR_PAGINATION,
    });
    void queryClient.prefetchInfiniteQuery({
      ...listGamesInfiniteOptions({ query: {} }),
      ...CURSOR_PAGINATION,
    });
    void queryClient.prefetchInfiniteQuery({
      ...listRegisteredActivitiesInfiniteOptions({
        query: { scope: 'past', limit: REGISTRATION_PAGE_SIZE },
      }),
      ...CURSOR_PAGINATION,
    });
  }, [isRestoring, queryClient]);
}

/** Caches what must be readable offline, whether or not the user has opened its screen. */
export function useOfflineData(): void {
  useScheduleAndStats();
  usePrefetchedLists();
}
