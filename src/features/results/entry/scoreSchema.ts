/** The server applies the same rules. Both run against server/tests/results/score_cases.json. */
import * as z from 'zod';

import type { Team } from '@/api/generated';
import { zTeam } from '@/api/generated/zod.gen';
import type { results } from '@/i18n/en/results';

/** An issue's message is a key of the catalogue, because the language can change at run time. */
export type IssueCode = keyof typeof results.issues;

export const MAX_SET_COUNT = 3;
export const MAX_TEAM_SIZE = 2;
export const MAX_GAMES = 7;
const MAX_TIEBREAK_POINTS = 99;
const TIEBREAK_TARGET = 7;
const TIEBREAK_MARGIN = 2;

function buildIssue(code: IssueCode): { error: IssueCode } {
  return { error: code };
}

export function isTiebreakSet({ a, b }: { a: number | null; b: number | null }): boolean {
  return (a === 7 && b === 6) || (a === 6 && b === 7);
}

const gamesSchema = z.int(buildIssue('incompleteSet')).min(0).max(MAX_GAMES);
const pointsSchema = z
  .int(buildIssue('invalidTiebreak'))
  .min(0)
  .max(MAX_TIEBREAK_POINTS)
  .nullable()
  .default(null);
const setFieldsSchema = z.object({
  a: gamesSchema,
  b: gamesSchema,
  tbA: pointsSchema,
  tbB: pointsSchema,
});

function findSetIssue({ a, b, tbA, tbB }: z.infer<typeof setFieldsSchema>): IssueCode | null {
  if (!isTiebreakSet({ a, b })) {
    const [wonGames, lostGames] = [Math.max(a, b), Math.min(a, b)];
    const isComplete = (wonGames === 6 && lostGames <= 4) || (wonGames === 7 && lostGames === 5);
    return isComplete && tbA === null && tbB === null ? null : 'invalidGames';
  }
  if (tbA === null || tbB === null) return 'incompleteTiebreak';
  const winningPoints = Math.max(TIEBREAK_TARGET, Math.min(tbA, tbB) + TIEBREAK_MARGIN);
  if (Math.max(tbA, tbB) !== winningPoints) return 'invalidTiebreak';
  return Math.sign(tbA - tbB) === Math.sign(a - b) ? null : 'tiebreakWinner';
}

/** A rule that compares several fields applies only once each of them is valid. */
function hasValidFields({ issues }: { issues: unknown[] }): boolean {
  return issues.length === 0;
}

export const setSchema = setFieldsSchema.superRefine((set, context) => {
  const code = hasValidFields(context) && findSetIssue(set);
  if (code) context.addIssue(code);
});

function areDistinct(userIds: string[]): boolean {
  return new Set(userIds).size === userIds.length;
}

const teamSchema = z
  .array(z.string(), buildIssue('teams'))
  .min(1)
  .max(MAX_TEAM_SIZE)
  .refine(areDistinct, buildIssue('teams'));

export function countWonSets(sets: { a: number | null; b: number | null }[], team: Team): number {
  return sets.filter(({ a, b }) => a !== null && b !== null && (team === 'A' ? a > b : b > a))
    .length;
}

export const scoreSchema = z
  .object({
    teamA: teamSchema,
    teamB: teamSchema,
    sets: z.array(setSchema, buildIssue('setCount')).min(1).max(MAX_SET_COUNT),
    winner: zTeam,
  })
  .refine(({ teamA, teamB }) => areDistinct([...teamA, ...teamB]), {
    ...buildIssue('teams'),
    path: ['teamB'],
    when: hasValidFields,
  })
  .refine(({ sets, winner }) => 2 * countWonSets(sets, winner) > sets.length, {
    ...buildIssue('winner'),
    path: ['winner'],
    when: hasValidFields,
  });
