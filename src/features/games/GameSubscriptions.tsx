import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { useLiveEvents } from '@/hooks/useLiveEvents';

/** A phone shows at most this many game cards at once. */
export const MAX_CLUB_SOCKETS = 4;
/** Events and connections within this delay cause one refetch. */
const REFETCH_DELAY_MS = 300;

function ClubSubscription({ clubId, onUpdate }: { clubId: string; onUpdate: () => void }): null {
  useLiveEvents(`/live/clubs/${clubId}`, {
    refetch: onUpdate,
    onEvent(event) {
      if (event.type === 'game.updated') onUpdate();
    },
  });
  return null;
}

interface GameSubscriptionsProps {
  clubIds: string[];
  refetch: () => unknown;
}

/** Calls `refetch` when a game changes at one of the first distinct `clubIds`. Draws nothing. */
export function GameSubscriptions({ clubIds, refetch }: GameSubscriptionsProps): ReactElement[] {
  const [isStale, setIsStale] = useState(false);
  const refetchGames = useEffectEvent(() => {
    setIsStale(false);
    refetch();
  });
  useEffect(() => {
    if (!isStale) return;
    const timer = setTimeout(() => refetchGames(), REFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isStale]);

  return [...new Set(clubIds)]
    .slice(0, MAX_CLUB_SOCKETS)
    .map((id) => <ClubSubscription key={id} clubId={id} onUpdate={() => setIsStale(true)} />);
}
