import { type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { ClubAvailability } from '@/api/generated';
import { searchAvailabilityOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServerTime } from '@/hooks/useServerTime';
import { getLocalDate } from '@/utils/time';

import { AVAILABILITY_QUERY_OPTIONS } from '../availabilityQuery';
import { getMinuteOfDay, type SlotCriteria } from '../timeWindow';
import { type ClubFilters, getDefaultDate, hasTimeFilter } from './filters';

const REFRESH_INTERVAL_MS = 30_000;

export interface TimeSearch {
  criteria: SlotCriteria;
  /** The date filter, unless that date has passed. */
  selectedDate: string | null;
  /** True if the user chose a date or a time, which hides the clubs that have nothing free. */
  isFiltering: boolean;
  hasWindowEnded: boolean;
  /** By club id. A club with nothing free is absent. */
  query: UseQueryResult<Record<string, ClubAvailability>>;
}

function indexByClubId(page: { items: ClubAvailability[] }): Record<string, ClubAvailability> {
  return Object.fromEntries(page.items.map((item) => [item.clubId, item]));
}

export function useTimeSearch(filters: ClubFilters): TimeSearch {
  const now = useServerTime();
  const today = getLocalDate(now);
  const selectedDate = filters.date && filters.date >= today ? filters.date : null;
  const criteria = {
    ...filters.window,
    date: selectedDate ?? getDefaultDate(filters, now),
    durationMin: filters.durationMin,
  };
  const query = useScreenQuery({
    ...searchAvailabilityOptions({ query: criteria }),
    ...AVAILABILITY_QUERY_OPTIONS,
    enabled: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
    select: indexByClubId,
  });
  return {
    criteria,
    selectedDate,
    isFiltering: selectedDate !== null || hasTimeFilter(filters),
    hasWindowEnded: criteria.date === today && getMinuteOfDay(now) >= criteria.toMin,
    query,
  };
}
