import { useEffect, useState } from 'react';

import { useServerClockStore } from '@/stores/serverClock';

/** Returns the server's time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useServerTime(intervalMs = 30_000): number {
  const offsetMs = useServerClockStore((state) => state.offsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return deviceTime + offsetMs;
}
