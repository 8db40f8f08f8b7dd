import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { City, Profile } from '@/api/generated';
import { getProfileOptions, listCitiesOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useProfile(): UseQueryResult<Profile> {
  return useQuery(getProfileOptions());
}

export function useCities(): UseQueryResult<City[]> {
  return useQuery({ ...listCitiesOptions(), staleTime: 'static', select: (page) => page.items });
}

export function useHomeCity(): City | undefined {
  const homeCityId = useProfile().data?.homeCity;
  return useCities().data?.find((city) => city.id === homeCityId);
}
