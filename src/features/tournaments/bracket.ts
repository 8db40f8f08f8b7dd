import { type UseQueryResult } from '@tanstack/react-query';

import type { Bracket, BracketMatch, BracketPair } from '@/api/generated';
import { getBracketOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ACTIVITY_POLL_INTERVAL_MS } from '@/features/activities/useActivity';
import { useScreenQuery } from '@/hooks/useScreenQuery';

export function useBracket(activityId: string): UseQueryResult<Bracket> {
  return useScreenQuery({
    ...getBracketOptions({ path: { id: activityId } }),
    refetchInterval: ({ state }) =>
      state.data?.championPairId ? false : ACTIVITY_POLL_INTERVAL_MS,
  });
}

export function countRounds(bracket: Bracket): number {
  return new Set(bracket.matches.map((match) => match.roundIndex)).size;
}

export function findPair(bracket: Bracket, pairId: string | null): BracketPair | undefined {
  return bracket.pairs.find((pair) => pair.id === pairId);
}

export function findUserPair(bracket: Bracket, userId: string): BracketPair | undefined {
  return bracket.pairs.find((pair) => pair.players.some((player) => player.id === userId));
}

export function isMatchOfPair(match: BracketMatch, pair: BracketPair | undefined): boolean {
  return pair !== undefined && (match.pairAId === pair.id || match.pairBId === pair.id);
}
