import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { setBookingDraft } from '@/stores/bookingDraft';

import { GameList } from './GameList';
import { useGames } from './useGames';

function createGameAtClub(): void {
  setBookingDraft({ visibility: 'open', invitees: [] });
  router.setParams({ section: 'courts' });
}

export function ClubGamesList({ clubId }: { clubId: string }): ReactElement {
  const query = useGames({ clubId: [clubId] });
  return <GameList query={query} clubId={clubId} onCreate={createGameAtClub} />;
}
