import type { Booking } from '@/api/generated';
import { getLocalized } from '@/i18n';
import { joinDetails } from '@/utils/text';
import { formatMinutes } from '@/utils/time';

/** Returns "Yarkon Padel · Court 1 · 90 min". */
export function formatCourtSummary({ club, court, slot }: Booking): string {
  return joinDetails(
    getLocalized(club, 'name'),
    getLocalized(court, 'name'),
    formatMinutes(slot.durationMin),
  );
}
