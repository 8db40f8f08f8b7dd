import type { Booking } from '@/api/generated';
import { findOwnShare } from '@/features/bookings/shares';
import { useProfile } from '@/hooks/useProfile';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatLevel, formatLevelRange, isLevelInRange } from '@/utils/levels';

export type JoinStatus =
  | { type: 'joinable' | 'unpaid'; amountAgorot: number }
  | { type: 'joined' | 'full' | 'outOfRange'; message: string };

export function useJoinStatus(game: Booking): JoinStatus {
  const level = useProfile().data?.level;
  const ownShare = findOwnShare(game, useUserId());
  const openShare = game.shares.find((share) => share.seatState === 'open');
  if (ownShare?.dueAgorot) return { type: 'unpaid', amountAgorot: ownShare.dueAgorot };
  if (ownShare) return { type: 'joined', message: t('games.joined') };
  if (!openShare) return { type: 'full', message: t('errors.game_full') };
  if (level !== undefined && !isLevelInRange(level, game)) {
    const range = formatLevelRange(game);
    const message = t('games.levelMismatch', { range, level: formatLevel(level) });
    return { type: 'outOfRange', message };
  }
  return { type: 'joinable', amountAgorot: openShare.dueAgorot };
}
