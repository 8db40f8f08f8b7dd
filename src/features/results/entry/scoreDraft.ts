/** The score form's values while the user edits them. The user is always in team A. */
import * as z from 'zod';

import type { Team } from '@/api/generated';

import { getOtherTeam, SET_FIELDS } from '../teams';
import {
  countWonSets,
  isTiebreakSet,
  MAX_SET_COUNT,
  MAX_TEAM_SIZE,
  scoreSchema,
  setSchema,
} from './scoreSchema';

export type SetDraft = Record<'a' | 'b' | 'tbA' | 'tbB', number | null>;

export interface Lineup {
  teamA: string[];
  teamB: string[];
}

export interface ScoreDraft {
  lineup: Lineup;
  sets: SetDraft[];
}

export interface CellPosition {
  setIndex: number;
  team: Team;
}

export type Assignment = keyof Lineup | 'none';

export const EMPTY_SET: SetDraft = { a: null, b: null, tbA: null, tbB: null };

export function countEnteredSets(sets: SetDraft[]): number {
  return sets.findLastIndex(({ a, b }) => a !== null || b !== null) + 1;
}

/** Drops the unplayed sets and derives the winner, then applies the rules of a score. */
export const scoreDraftSchema = z.preprocess(
  ({ lineup, sets }: ScoreDraft) => ({
    ...lineup,
    sets: sets.slice(0, countEnteredSets(sets)),
    winner: countWonSets(sets, 'A') > countWonSets(sets, 'B') ? 'A' : 'B',
  }),
  scoreSchema,
);

export function updateSet(
  sets: SetDraft[],
  setIndex: number,
  changes: Partial<SetDraft>,
): SetDraft[] {
  return sets.map((set, index) => {
    if (index !== setIndex) return set;
    const updated = { ...set, ...changes };
    return isTiebreakSet(updated) ? updated : { ...updated, tbA: null, tbB: null };
  });
}

/** Returns the cell that takes the next key press, after `cell` has been filled. */
export function getNextCell(sets: SetDraft[], cell: CellPosition): CellPosition {
  const set = sets[cell.setIndex] ?? EMPTY_SET;
  const otherTeam = getOtherTeam(cell.team);
  if (set[SET_FIELDS[otherTeam].games] === null) return { ...cell, team: otherTeam };
  const hasValidGames = isTiebreakSet(set) || setSchema.safeParse(set).success;
  const nextIndex = cell.setIndex + 1;
  const isNextSetEmpty = nextIndex === countEnteredSets(sets) && nextIndex < MAX_SET_COUNT;
  return hasValidGames && isNextSetEmpty ? { setIndex: nextIndex, team: 'A' } : cell;
}

export function getAssignment({ teamA, teamB }: Lineup, userId: string): Assignment {
  if (teamA.includes(userId)) return 'teamA';
  return teamB.includes(userId) ? 'teamB' : 'none';
}

/** A player who moves to a full team swaps with its last player. */
export function assignPlayer(lineup: Lineup, userId: string, target: Assignment): Lineup {
  const source = getAssignment(lineup, userId);
  const groups: Record<Assignment, string[]> = {
    teamA: lineup.teamA.filter((id) => id !== userId),
    teamB: lineup.teamB.filter((id) => id !== userId),
    none: [],
  };
  groups[source].push(...groups[target].splice(MAX_TEAM_SIZE - 1));
  groups[target].push(userId);
  return { teamA: groups.teamA, teamB: groups.teamB };
}
