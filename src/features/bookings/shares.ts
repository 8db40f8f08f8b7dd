import type { Booking, Share, ShareState } from '@/api/generated';
import type { CourtSeat } from '@/components/CourtSeats';
import type { IconName } from '@/components/Icon';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { formatFirstName, formatFullName, isolateName, joinNames } from '@/utils/text';

const STATE_ICONS: Record<ShareState, IconName> = {
  unpaid: 'time-outline',
  paid: 'checkmark-circle',
  refunded: 'arrow-undo',
  waived: 'remove-circle-outline',
};

export type Occupant = Pick<Share, 'seatState' | 'player' | 'label'>;

export function findOwnShare(booking: Booking, userId: string): Share | undefined {
  return booking.shares.find((share) => share.userId === userId);
}

/** Returns the unanswered invitations by phone number, whose labels only the organiser receives. */
export function listPhoneInvitations(booking: Booking): Share[] {
  return booking.shares.filter((share) => share.label);
}

export function getSeatTitle({ seatState, player, label }: Occupant, userId: string): string {
  if (seatState === 'open') return t('common.openSeat');
  if (player) return player.id === userId ? t('common.you') : formatFirstName(player);
  return label ? isolateName(label) : t('common.invitedPlayer');
}

/** Like `getSeatTitle`, but with another player's full name. */
export function getOccupantName(occupant: Occupant, userId: string): string {
  const { player } = occupant;
  return player && player.id !== userId ? formatFullName(player) : getSeatTitle(occupant, userId);
}

/** Returns "With Omer, Dana and Eli". */
export function describeOtherPlayers(booking: Booking, userId: string): string {
  const names = booking.shares
    .filter((share) => (share.player ?? share.label) && share.userId !== userId)
    .map((share) => getSeatTitle(share, userId));
  if (names.length === 0) return t('myBookings.noOtherPlayers');
  return t('myBookings.withPlayers', { names: joinNames(names) });
}

/** Returns null for an open seat. */
export function getAvatarName({ seatState, player, label }: Occupant): string | null {
  return seatState === 'open' ? null : (player?.displayName ?? label ?? '');
}

export function getShareStatus(share: Share): string {
  if (share.isCovered) return t('common.shareState.covered');
  if (share.state === 'unpaid' && share.paidAgorot > 0) {
    return t('common.shareState.topUp', { amount: formatMoney(share.dueAgorot) });
  }
  return t(`common.shareState.${share.state}`);
}

export function buildCourtSeat(share: Share, userId: string): CourtSeat {
  const seat = {
    title: getSeatTitle(share, userId),
    avatarName: getAvatarName(share),
    amountAgorot: share.amountAgorot,
    isOwn: share.userId === userId,
  };
  if (share.seatState === 'open') return seat;
  const statusIcon = share.isCovered ? 'shield-checkmark' : STATE_ICONS[share.state];
  return { ...seat, status: getShareStatus(share), statusIcon };
}
