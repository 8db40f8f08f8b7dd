import { t } from '@/i18n';

import { useBookingList } from './useBookingList';

/** Returns the title for a user without upcoming games, or undefined while their history loads. */
export function useNoUpcomingTitle(): string | undefined {
  const { data: pastBookings, isLoading } = useBookingList('past');
  if (isLoading) return undefined;
  return t(pastBookings?.length === 0 ? 'myBookings.emptyTitle' : 'myBookings.noUpcomingTitle');
}
