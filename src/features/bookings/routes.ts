import { router } from 'expo-router';

import type { Booking } from '@/api/generated';

import { findOwnShare } from './shares';

/** Returns undefined unless the user has an invitation to `booking` that awaits their answer. */
export function findInvitationRoute(booking: Booking, userId: string): string | undefined {
  const token = findOwnShare(booking, userId)?.invitationToken;
  const isActive = booking.state === 'pending' || booking.state === 'confirmed';
  return token && isActive ? `/invite/${token}` : undefined;
}

/** Stacks Payment on the booking's screen, so that every way back from Payment lands there. */
export function continueToPayment(booking: Booking, userId: string): void {
  router.dismissTo(`/bookings/${booking.id}`);
  if (findOwnShare(booking, userId)?.dueAgorot) router.push(`/bookings/${booking.id}/pay`);
}
