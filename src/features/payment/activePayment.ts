import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/context';
import type { KeyValueStorage } from '@/services/interfaces';
import { createAccountStore } from '@/stores/createAccountStore';
import { MINUTE_MS } from '@/utils/time';

const STORAGE_KEY = 'reva.activePayment';
const MAX_RESUME_AGE_MS = 30 * MINUTE_MS;

/** A payment whose outcome the user has not yet dismissed. */
interface ActivePayment {
  paymentId: string;
  /** The id of its share or registration. */
  payableId: string;
  screen: { pathname: string; params: Record<string, string | string[]> };
  /** By the device's clock, because a cold start does not know the server's time yet. */
  startedAt: number;
}

export const useActivePaymentStore = createAccountStore<{ payment: ActivePayment | null }>({
  payment: null,
});

export function setActivePayment(payment: Omit<ActivePayment, 'startedAt'>): void {
  useActivePaymentStore.setState({ payment: { ...payment, startedAt: Date.now() } });
}

export function clearActivePayment(): void {
  useActivePaymentStore.setState({ payment: null });
}

async function restoreActivePayment(storage: KeyValueStorage): Promise<void> {
  const storedValue = await storage.getItem(STORAGE_KEY);
  if (!storedValue) return;
  const payment: ActivePayment = JSON.parse(storedValue);
  if (Date.now() - payment.startedAt > MAX_RESUME_AGE_MS) return storage.removeItem(STORAGE_KEY);
  useActivePaymentStore.setState({ payment });
  router.navigate(payment.screen);
}

/** The system can kill the app behind the card form. The next start reopens that payment. */
export function useResumePayment(): void {
  const { cacheStorage } = useServices();
  useEffect(() => {
    void restoreActivePayment(cacheStorage);
    return useActivePaymentStore.subscribe(({ payment }) => {
      if (payment) void cacheStorage.setItem(STORAGE_KEY, JSON.stringify(payment));
      else void cacheStorage.removeItem(STORAGE_KEY);
    });
  }, [cacheStorage]);
}
