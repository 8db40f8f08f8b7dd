import type { Booking } from '@/api/generated';

const MAX_SEATS = 4;

export function isClosed({ state }: Booking): boolean {
  return state === 'cancelled' || state === 'expired';
}

export function isUpcoming(booking: Booking, now: number): boolean {
  return !isClosed(booking) && now < Date.parse(booking.slot.start);
}

export function canManageSeats(booking: Booking, userId: string, now: number): boolean {
  return booking.organiserId === userId && isUpcoming(booking, now);
}

export function hasOpenSeat(booking: Booking): boolean {
  return booking.shares.some((share) => share.seatState === 'open');
}

/** Returns how many more players the court can take. */
export function countVacancies(booking: Booking): number {
  return MAX_SEATS - booking.shares.filter((share) => share.seatState !== 'open').length;
}
