import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking, BookingBreakdown, Share } from '@/api/generated';
import { type CourtSeat, CourtSeats } from '@/components/CourtSeats';
import type { OpenStep } from '@/features/bookingChanges/steps';
import { buildCourtSeat } from '@/features/bookings/shares';
import { canManageSeats } from '@/features/bookings/status';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';

import { listRefundStates, useBreakdown } from './useBreakdown';

/** A share is `refunded` as soon as a refund is owed, even one that is partial or later fails. */
function describeIncompleteRefund(share: Share, breakdown?: BookingBreakdown): string | undefined {
  if (share.state !== 'refunded') return undefined;
  const shareBreakdown = breakdown?.shares.find((item) => item.share.id === share.id);
  const refundStates = shareBreakdown ? listRefundStates(shareBreakdown) : [];
  if (refundStates.includes('failed')) return t('bookingDetail.seatRefund.failed');
  if (refundStates.includes('pending')) return t('bookingDetail.seatRefund.pending');
  return share.paidAgorot > 0 ? t('bookingDetail.seatRefund.partial') : undefined;
}

/** A tap on a seat manages it, for the organiser, or else opens its player's profile. */
export function BookingCourt({
  booking,
  onOpenStep,
}: {
  booking: Booking;
  onOpenStep: OpenStep;
}): ReactElement {
  const userId = useUserId();
  const canManage = canManageSeats(booking, userId, useServerTime());
  const hasRefunds = booking.shares.some((share) => share.state === 'refunded');
  const { data: breakdown } = useBreakdown(booking.id, hasRefunds);

  function buildSeat(share: Share): CourtSeat {
    const seat = buildCourtSeat(share, userId);
    seat.status = describeIncompleteRefund(share, breakdown) ?? seat.status;
    const { player } = share;
    if (seat.isOwn) return seat;
    if (canManage && share.seatState === 'open') {
      return {
        ...seat,
        status: t('bookingChanges.pickAddition.title'),
        onPress: () => onOpenStep({ type: 'pickAddition', earlierPicks: [] }),
      };
    }
    if (canManage) return { ...seat, onPress: () => onOpenStep({ type: 'seat', share }) };
    if (!player?.displayName) return seat;
    return { ...seat, onPress: () => router.push(`/players/${player.id}`) };
  }

  return <CourtSeats seats={booking.shares.map(buildSeat)} />;
}
