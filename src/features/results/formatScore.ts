import { isolateLtr } from '@/utils/text';

interface SetScore {
  a: number;
  b: number;
  tbA?: number | null;
  tbB?: number | null;
}

function formatSet({ a, b, tbA, tbB }: SetScore, firstTeam: 'A' | 'B'): string {
  const games = firstTeam === 'A' ? `${a}–${b}` : `${b}–${a}`;
  if (typeof tbA !== 'number') return games;
  return `${games} (${firstTeam === 'A' ? `${tbA}–${tbB}` : `${tbB}–${tbA}`})`;
}

/** Returns "6–4, 7–6 (9–7)", with the games of `firstTeam` first in each set. */
export function formatScore(sets: SetScore[], firstTeam: 'A' | 'B' = 'A'): string {
  return isolateLtr(sets.map((set) => formatSet(set, firstTeam)).join(', '));
}
