import type { RosterPlayer } from '@/api/generated';

export function findMutualPartner(
  players: RosterPlayer[],
  player: RosterPlayer,
): RosterPlayer | undefined {
  return players.find(({ id, partnerId }) => id === player.partnerId && partnerId === player.id);
}

/** Returns the other players who are not in someone else's pair, those who chose the user first. */
export function listPartnerCandidates(players: RosterPlayer[], userId: string): RosterPlayer[] {
  const requesters = players.filter((player) => player.partnerId === userId);
  const unpairedPlayers = players.filter(
    (player) =>
      player.id !== userId && player.partnerId !== userId && !findMutualPartner(players, player),
  );
  return [...requesters, ...unpairedPlayers];
}
