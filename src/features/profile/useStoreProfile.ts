import { useQueryClient } from '@tanstack/react-query';

import type { Profile } from '@/api/generated';
import { getProfileQueryKey } from '@/api/generated/@tanstack/react-query.gen';

/** Returns a function that caches a saved profile, so that screens show it before any refetch. */
export function useStoreProfile(): (profile: Profile) => void {
  const queryClient = useQueryClient();
  return (profile) => {
    queryClient.setQueryData(getProfileQueryKey(), profile);
  };
}
