import type { Coordinates } from '@/api/generated';
import { formatDistance, getDistanceKm } from '@/utils/distance';

import { useOrigin } from './useOrigin';

/** Returns undefined while the user's position and home city are unknown. */
export function useDistanceLabel(club: Coordinates): string | undefined {
  const { origin } = useOrigin();
  return origin && formatDistance(getDistanceKm(origin, club));
}
