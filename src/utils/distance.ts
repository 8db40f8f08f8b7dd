import type { Coordinates } from '@/api/generated';
import { t } from '@/i18n';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const computeHaversine = (degrees: number): number =>
    Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeFactor =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const halfChordSquared =
    computeHaversine(to.lat - from.lat) + latitudeFactor * computeHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(halfChordSquared));
}

export function formatDistance(kilometres: number): string {
  return t('common.kilometres', { distance: kilometres.toFixed(kilometres < 10 ? 1 : 0) });
}
