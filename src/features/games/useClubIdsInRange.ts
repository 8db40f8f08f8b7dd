import { type UseQueryResult } from '@tanstack/react-query';

import type { ClubSummary, Coordinates } from '@/api/generated';
import { listClubsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useOrigin } from '@/hooks/useOrigin';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getDistanceKm } from '@/utils/distance';

/** The most `clubId` parameters that GET /games accepts. */
const MAX_CLUB_IDS = 150;

/** The ids are sorted, so that a small move of `origin` leaves a query key unchanged. */
function listClubIdsInRange(clubs: ClubSummary[], origin: Coordinates, radiusKm: number): string[] {
  return clubs
    .map((club) => ({ id: club.id, distanceKm: getDistanceKm(origin, club) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_CLUB_IDS)
    .map(({ id }) => id)
    .sort();
}

/** The data stays undefined while `radiusKm` is null or the user's position is unknown. */
export function useClubIdsInRange(radiusKm: number | null): UseQueryResult<string[] | undefined> {
  const { origin } = useOrigin();
  return useScreenQuery({
    ...listClubsOptions(),
    enabled: radiusKm !== null,
    select: ({ items }) =>
      origin && radiusKm !== null ? listClubIdsInRange(items, origin, radiusKm) : undefined,
  });
}
