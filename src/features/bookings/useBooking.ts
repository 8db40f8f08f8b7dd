import {
  type InfiniteData,
  type QueryClient,
  useIsRestoring,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import type { Booking, ListBookingsResponse } from '@/api/generated';
import { getBookingOptions, listBookingsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/api/pagination';

type BookingList = ListBookingsResponse | InfiniteData<ListBookingsResponse>;

/** Copies the booking from any cached list that is newer than its own cache entry. */
function copyBookingFromLists(queryClient: QueryClient, bookingId: string): void {
  const { queryKey } = getBookingOptions({ path: { id: bookingId } });
  const lists = queryClient.getQueriesData<BookingList>({ queryKey: listBookingsQueryKey() });
  for (const [listKey, list] of lists) {
    if (!list) continue;
    const items = 'pages' in list ? flattenPages(list) : list.items;
    const booking = items.find(({ id }) => id === bookingId);
    const updatedAt = queryClient.getQueryState(listKey)?.dataUpdatedAt ?? 0;
    const detailUpdatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (booking && updatedAt > detailUpdatedAt) {
      queryClient.setQueryData(queryKey, booking, { updatedAt });
    }
  }
}

/** A booking that was seen in a list is available at once, and offline. */
export function useBooking(bookingId: string): UseQueryResult<Booking> {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  useLayoutEffect(() => {
    if (!isRestoring) copyBookingFromLists(queryClient, bookingId);
  }, [bookingId, isRestoring, queryClient]);
  // A copy can be recent enough to count as fresh although a mutation has invalidated its list.
  return useQuery({ ...getBookingOptions({ path: { id: bookingId } }), refetchOnMount: 'always' });
}
