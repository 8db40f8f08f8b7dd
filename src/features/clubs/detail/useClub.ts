import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Club } from '@/api/generated';
import { getClubOptions, listClubsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useScreenQuery } from '@/hooks/useScreenQuery';

/** Starts from the cached club list, so a club opens at once and also offline. */
export function useClub(id: string): UseQueryResult<Club> {
  const listState = useQueryClient().getQueryState(listClubsOptions().queryKey);
  return useScreenQuery({
    ...getClubOptions({ path: { id } }),
    initialData: listState?.data?.items.find((club) => club.id === id),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
  });
}
