import type { Booking, Share } from '@/api/generated';
import { getSeatTitle } from '@/features/bookings/shares';
import { formatFullName } from '@/utils/text';

const MAX_SEATS = 4;

export type Occupant = Pick<Share, 'seatState' | 'player' | 'label'>;

export function isClosed({ state }: Booking): boolean {
  return state === 'cancelled' || state === 'expired';
}

export function isUpcoming(booking: Booking, now: number): boolean {
  return !isClosed(booking) && now < Date.parse(booking.slot.start);
}

export function hasOpenSeat(booking: Booking): boolean {
  return booking.shares.some((share) => share.seatState === 'open');
}

/** Returns the unanswered invitations by phone number, whose labels only the organiser receives. */
export function listPhoneInvitations(booking: Booking): Share[] {
  return booking.shares.filter((share) => share.label);
}

/** Returns how many more players the court can take. */
export function countVacancies(booking: Booking): number {
  return MAX_SEATS - booking.shares.filter((share) => share.seatState !== 'open').length;
}

/** Like `getSeatTitle`, but with another player's full name. */
export function getOccupantName(occupant: Occupant, userId: string): string {
  const { player } = occupant;
  return player && player.id !== userId ? formatFullName(player) : getSeatTitle(occupant, userId);
}
