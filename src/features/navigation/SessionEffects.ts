import { usePushEvents, usePushRegistration } from '@/features/notifications/pushEffects';
import { useResumePayment } from '@/features/payment/activePayment';
import { useProfileSync } from '@/features/profile/useProfileSync';

import { useOfflineData } from './useOfflineData';

/** Background work that lasts for as long as a user is signed in. */
export function SessionEffects(): null {
  useOfflineData();
  useProfileSync();
  useResumePayment();
  usePushRegistration();
  usePushEvents();
  return null;
}
