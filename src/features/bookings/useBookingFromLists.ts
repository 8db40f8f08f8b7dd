import {
  type InfiniteData,
  type QueryClient,
  useIsRestoring,
  useQueryClient,
} from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import type { ListBookingsResponse } from '@/api/generated';
import {
  getBookingQueryKey,
  getGameQueryKey,
  listBookingsQueryKey,
  listGamesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/api/pagination';

type BookingList = ListBookingsResponse | InfiniteData<ListBookingsResponse>;
type Resource = 'bookings' | 'games';

function copyBookingFromLists(queryClient: QueryClient, resource: Resource, id: string): void {
  const [listsKey, detailKey] =
    resource === 'bookings'
      ? [listBookingsQueryKey(), getBookingQueryKey({ path: { id } })]
      : [listGamesQueryKey(), getGameQueryKey({ path: { bookingId: id } })];
  for (const [listKey, list] of queryClient.getQueriesData<BookingList>({ queryKey: listsKey })) {
    if (!list) continue;
    const items = 'pages' in list ? flattenPages(list) : list.items;
    const booking = items.find((item) => item.id === id);
    const updatedAt = queryClient.getQueryState(listKey)?.dataUpdatedAt ?? 0;
    const detailUpdatedAt = queryClient.getQueryState(detailKey)?.dataUpdatedAt ?? 0;
    if (booking && updatedAt > detailUpdatedAt) {
      queryClient.setQueryData(detailKey, booking, { updatedAt });
    }
  }
}

/** Fills the booking's detail query from any cached list of `resource` that is newer than it. */
export function useBookingFromLists(resource: Resource, bookingId: string): void {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  useLayoutEffect(() => {
    if (!isRestoring) copyBookingFromLists(queryClient, resource, bookingId);
  }, [bookingId, isRestoring, queryClient, resource]);
}
