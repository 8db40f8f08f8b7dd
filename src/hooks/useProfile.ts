import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { City, Profile } from '@/api/generated';
import { getProfileOptions, listCitiesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { DAY_MS } from '@/utils/time';

export function useProfile(): UseQueryResult<Profile> {
  return useQuery(getProfileOptions());
}

export function useCities(): UseQueryResult<City[]> {
  return useQuery({ ...listCitiesOptions(), staleTime: DAY_MS, select: (page) => page.items });
}

export function useHomeCity(): City | undefined {
  const homeCityId = useProfile().data?.homeCity;
  return useCities().data?.find((city) => city.id === homeCityId);
}
