import type { UseQueryResult } from '@tanstack/react-query';

import type { Booking, Result } from '@/api/generated';
import { getBookingResultOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServerTime } from '@/hooks/useServerTime';

/** The data is undefined until the game starts, and then null until a score is entered. */
export function useBookingResult(booking: Booking): UseQueryResult<Result | null> {
  const hasStarted =
    useServerTime() >= Date.parse(booking.slot.start) &&
    (booking.state === 'confirmed' || booking.state === 'played');
  return useScreenQuery({
    ...getBookingResultOptions({ path: { id: booking.id } }),
    enabled: hasStarted,
    select: ({ result }) => result,
  });
}

export function isScoreMissing(result: Result | null): boolean {
  return result === null || result.state === 'disputed';
}
