import type { UseQueryResult } from '@tanstack/react-query';

import type { BookingBreakdown, RefundState, ShareBreakdown } from '@/api/generated';
import { getBookingBreakdownOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useScreenQuery } from '@/hooks/useScreenQuery';

const REFUND_POLL_INTERVAL_MS = 3000;

export function listRefundStates({ charges }: ShareBreakdown): RefundState[] {
  return charges.flatMap(({ refunds }) => refunds.map(({ state }) => state));
}

/** Polls while a refund is pending, because its outcome sends no live event. */
export function useBreakdown(
  bookingId: string,
  isEnabled = true,
): UseQueryResult<BookingBreakdown> {
  return useScreenQuery({
    ...getBookingBreakdownOptions({ path: { id: bookingId } }),
    enabled: isEnabled,
    refetchInterval: ({ state }) =>
      state.data?.shares.flatMap(listRefundStates).includes('pending') && REFUND_POLL_INTERVAL_MS,
  });
}
