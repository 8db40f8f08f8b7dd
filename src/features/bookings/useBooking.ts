import type { UseQueryResult } from '@tanstack/react-query';

import type { Booking } from '@/api/generated';
import { getBookingOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useScreenQuery } from '@/hooks/useScreenQuery';

import { useBookingFromLists } from './useBookingFromLists';

/** A booking that was seen in a list is available at once, and offline. */
export function useBooking(bookingId: string): UseQueryResult<Booking> {
  useBookingFromLists('bookings', bookingId);
  return useScreenQuery({
    ...getBookingOptions({ path: { id: bookingId } }),
    // A copy can be recent enough to count as fresh although a mutation has invalidated its list.
    refetchOnMount: 'always',
  });
}
