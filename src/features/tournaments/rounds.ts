import { t } from '@/i18n';

const LAST_ROUND_NAMES = ['final', 'semiFinals', 'quarterFinals'] as const;

export function getRoundName(roundIndex: number, roundCount: number): string {
  const remainingRoundCount = roundCount - roundIndex;
  const name = LAST_ROUND_NAMES[remainingRoundCount - 1];
  if (name) return t(`tournaments.rounds.${name}`);
  return t('tournaments.rounds.roundOf', { pairCount: 2 ** remainingRoundCount });
}
