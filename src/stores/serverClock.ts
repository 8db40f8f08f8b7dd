import { create } from 'zustand';

/** Smaller changes are network jitter, and applying them would make a countdown stutter. */
const MIN_CORRECTION_MS = 2000;

export const useServerClockStore = create(() => ({ offsetMs: 0 }));

export function recordServerTime(serverTime: string): void {
  const offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - useServerClockStore.getState().offsetMs) >= MIN_CORRECTION_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}

/** Returns the server's time in epoch milliseconds, however wrong the device's clock is. */
export function getServerTime(): number {
  return Date.now() + useServerClockStore.getState().offsetMs;
}
