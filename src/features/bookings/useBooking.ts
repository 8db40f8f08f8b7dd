import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Booking } from '@/api/generated';
import { getBookingOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useBooking(bookingId: string): UseQueryResult<Booking> {
  return useQuery(getBookingOptions({ path: { id: bookingId } }));
}
