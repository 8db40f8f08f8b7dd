import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PlayerSummary } from '@/api/generated';
import { listPastPartnersOptions } from '@/api/generated/@tanstack/react-query.gen';

export function usePastPartners(excludedUserIds: string[]): UseQueryResult<PlayerSummary[]> {
  return useQuery({
    ...listPastPartnersOptions(),
    select: (page) => page.items.filter(({ id }) => !excludedUserIds.includes(id)),
  });
}
