import { type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { Booking } from '@/api/generated';
import { listBookingsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, flattenPages } from '@/api/pagination';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';

export const LIST_SCOPES = ['upcoming', 'past'] as const;

export type ListScope = (typeof LIST_SCOPES)[number];

/** Home shares these queries with My bookings, which is then readable offline without a visit. */
export function useBookingList(scope: ListScope): UseInfiniteQueryResult<Booking[]> {
  return useScreenInfiniteQuery({
    ...listBookingsInfiniteOptions({ query: { scope } }),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}
