import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { City, Coordinates } from '@/api/generated';
import { useServices } from '@/services/context';
import type { PermissionStatus } from '@/services/interfaces';
import { MINUTE_MS } from '@/utils/time';

import { useHomeCity } from './useProfile';

const POSITION_MAX_AGE_MS = 5 * MINUTE_MS;
const DEVICE_QUERY_OPTIONS = {
  networkMode: 'always',
  retry: false,
  meta: { isPersisted: false },
} as const;
const PERMISSION_QUERY_KEY = ['locationPermission'];

interface OriginState {
  /** The point that distances are measured from: `devicePosition`, or else `homeCity`. */
  origin: Coordinates | undefined;
  devicePosition: Coordinates | undefined;
  homeCity: City | undefined;
  permission: PermissionStatus | undefined;
  requestPermission: () => Promise<void>;
}

export function useOrigin(): OriginState {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const homeCity = useHomeCity();
  const { data: permission } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => location.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  const { data: position } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['devicePosition'],
    queryFn: () => location.getPosition(),
    enabled: permission === 'granted',
    staleTime: POSITION_MAX_AGE_MS,
  });
  const devicePosition = permission === 'granted' ? position : undefined;
  return {
    origin: devicePosition ?? homeCity,
    devicePosition,
    homeCity,
    permission,
    async requestPermission() {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, await location.requestPermission());
    },
  };
}
