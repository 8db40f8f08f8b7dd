import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import type { ListGamesData, ListGamesResponse } from '@/api/generated';
import { listGamesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION } from '@/api/pagination';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';

export type GamesQuery = UseInfiniteQueryResult<InfiniteData<ListGamesResponse>>;

export function useGames(filters: ListGamesData['query'], isEnabled = true): GamesQuery {
  return useScreenInfiniteQuery({
    ...listGamesInfiniteOptions({ query: filters }),
    ...CURSOR_PAGINATION,
    enabled: isEnabled,
  });
}
