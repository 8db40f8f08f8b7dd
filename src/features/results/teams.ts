import type { PlayerSummary, Result, Team } from '@/api/generated';
import { t } from '@/i18n';
import { formatFirstName } from '@/utils/text';

export type PlayersByTeam = Record<Team, PlayerSummary[]>;

export const TEAMS = ['A', 'B'] as const;

/** The fields of a set that hold each team's games and tiebreak points. */
export const SET_FIELDS = {
  A: { games: 'a', points: 'tbA' },
  B: { games: 'b', points: 'tbB' },
} as const;

export function getOtherTeam(team: Team): Team {
  return team === 'A' ? 'B' : 'A';
}

export function groupPlayersByTeam({
  teamA,
  teamB,
  players,
}: Pick<Result, 'teamA' | 'teamB'> & { players: PlayerSummary[] }): PlayersByTeam {
  const findPlayers = (userIds: string[]): PlayerSummary[] =>
    userIds.flatMap((userId) => players.filter(({ id }) => id === userId));
  return { A: findPlayers(teamA), B: findPlayers(teamB) };
}

export function findUserTeam(teams: PlayersByTeam, userId: string): Team | undefined {
  return TEAMS.find((team) => teams[team].some(({ id }) => id === userId));
}

/** Returns the players' first names, with "You" first in the user's own team. */
export function listTeamNames(players: PlayerSummary[], userId: string): string[] {
  const otherNames = players.filter(({ id }) => id !== userId).map(formatFirstName);
  const hasUser = otherNames.length < players.length;
  return hasUser ? [t('common.you'), ...otherNames] : otherNames;
}

/** Returns "You, Omer". */
export function formatTeam(players: PlayerSummary[], userId: string): string {
  return listTeamNames(players, userId).join(', ');
}

/** The only user who can act on a result without having played in it is the organiser. */
export function formatActorName(result: Result, userId: string | null): string {
  const player = result.players.find(({ id }) => id === userId);
  return player ? formatFirstName(player) : t('results.organiser');
}
