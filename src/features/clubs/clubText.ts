import type { Club, Coordinates } from '@/api/generated';
import { getLocalized, t } from '@/i18n';
import { formatDistance, getDistanceKm } from '@/utils/distance';
import { joinDetails } from '@/utils/text';

/** Returns "Tel Aviv · 1.2 km". */
export function formatClubLocation(club: Club, origin: Coordinates | undefined): string {
  return joinDetails(
    getLocalized(club, 'city'),
    origin && formatDistance(getDistanceKm(origin, club)),
  );
}

/** Returns "3 outdoor courts". */
export function formatCourtCount({ indoor, courts }: Club): string {
  return t(indoor ? 'clubs.indoorCourts' : 'clubs.outdoorCourts', { count: courts.length });
}
