import { useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { usePushEvents, usePushRegistration } from '@/features/notifications/pushEffects';
import { useResumePayment } from '@/features/payment/activePayment';
import { useProfileSync } from '@/features/profile/useProfileSync';

/** Screens stay mounted in tabs and under other screens, so a return to one does not refetch. */
function useRefetchOnNavigation(): void {
  const queryClient = useQueryClient();
  const path = usePathname();
  useEffect(() => {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }, [path, queryClient]);
}

/** Background work that lasts for as long as a user is signed in. */
export function SessionEffects(): null {
  useRefetchOnNavigation();
  useProfileSync();
  useResumePayment();
  usePushRegistration();
  usePushEvents();
  return null;
}
