import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { ScheduleRow } from '@/components/ScheduleRow';
import { StatusPill } from '@/components/StatusPill';
import { BookingStatePill } from '@/features/bookings/BookingStatePill';
import { findInvitationRoute } from '@/features/bookings/routes';
import { describeOtherPlayers } from '@/features/bookings/shares';
import { getLocalized, t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { joinDetails } from '@/utils/text';
import { formatTime } from '@/utils/time';

export function BookingProgressPill({ booking }: { booking: Booking }): ReactElement {
  const userId = useUserId();
  if (findInvitationRoute(booking, userId)) {
    return <StatusPill tone="warning" icon="mail" label={t('myBookings.invited')} />;
  }
  if (booking.state !== 'pending') return <BookingStatePill state={booking.state} />;
  const paid = booking.shares.filter((share) => share.state === 'paid').length;
  return (
    <StatusPill
      tone="warning"
      label={t('myBookings.paidCount', { paid, total: booking.playerCount })}
    />
  );
}

export function BookingRow({ booking }: { booking: Booking }): ReactElement {
  const userId = useUserId();
  return (
    <ScheduleRow
      start={booking.slot.start}
      title={joinDetails(formatTime(booking.slot.start), getLocalized(booking.club, 'name'))}
      subtitle={describeOtherPlayers(booking, userId)}
      pill={<BookingProgressPill booking={booking} />}
      onPress={() => router.push(`/bookings/${booking.id}`)}
    />
  );
}
