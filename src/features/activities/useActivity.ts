import { type UseQueryResult } from '@tanstack/react-query';

import type { ActivityDetail } from '@/api/generated';
import { getActivityOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useScreenQuery } from '@/hooks/useScreenQuery';

export const ACTIVITY_POLL_INTERVAL_MS = 15_000;

export function useActivity(id: string): UseQueryResult<ActivityDetail> {
  return useScreenQuery({
    ...getActivityOptions({ path: { id } }),
    refetchInterval: ACTIVITY_POLL_INTERVAL_MS,
  });
}
