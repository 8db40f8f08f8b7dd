import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import type { LiveEvent } from '@/api/generated';
import { openLiveConnection } from '@/api/liveConnection';
import { useServices } from '@/services/context';

import { useIsOnline } from './useIsOnline';

const POLL_INTERVAL_MS = 15_000;

interface LiveOptions {
  onEvent: (event: LiveEvent) => void;
  /** Runs on every connection, and every 15 seconds while the socket is down. */
  refetch: () => unknown;
}

/** Follows a `/live/…` path while the screen is visible. Returns whether the socket is live. */
export function useLiveEvents(path: string, { onEvent, refetch }: LiveOptions): boolean {
  const { server } = useServices();
  const [isLive, setIsLive] = useState(false);
  const [hasLostAccess, setHasLostAccess] = useState(false);
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isActive = isOnline && isScreenFocused && isForeground;

  const refetchData = useEffectEvent(() => refetch());
  const handleEvent = useEffectEvent((event: LiveEvent) => {
    if (event.type === 'ready') {
      setIsLive(true);
      setHasLostAccess(false);
      refetch();
    } else {
      onEvent(event);
    }
  });
  // Each further refetch would replace the screen's explanation with its skeleton for a moment.
  const handleAccessLoss = useEffectEvent(() => {
    if (!hasLostAccess) refetch();
    setHasLostAccess(true);
  });

  useEffect(() => {
    if (!isActive) return;
    return openLiveConnection(server, path, {
      onEvent: (event) => handleEvent(event),
      onDisconnect: () => setIsLive(false),
      onAccessLost: () => handleAccessLoss(),
    });
  }, [isActive, path, server]);

  useEffect(() => {
    if (!isActive || isLive || hasLostAccess) return;
    const timer = setInterval(() => refetchData(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasLostAccess, isActive, isLive]);

  return isLive;
}
