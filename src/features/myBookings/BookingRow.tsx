import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { DateTile } from '@/components/DateTile';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { BookingStatePill } from '@/features/bookings/BookingStatePill';
import { getSeatTitle } from '@/features/bookings/shares';
import { getLocalized, t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { joinDetails, joinNames } from '@/utils/text';
import { formatTime } from '@/utils/time';

function describePlayers(booking: Booking, userId: string): string {
  const names = booking.shares
    .filter((share) => (share.player ?? share.label) && share.userId !== userId)
    .map((share) => getSeatTitle(share, userId));
  if (names.length === 0) return t('myBookings.noOtherPlayers');
  return t('myBookings.withPlayers', { names: joinNames(names) });
}

function ProgressPill({ booking }: { booking: Booking }): ReactElement {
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
    <ListRow
      leading={<DateTile date={booking.slot.start} />}
      title={joinDetails(formatTime(booking.slot.start), getLocalized(booking.club, 'name'))}
      subtitle={describePlayers(booking, userId)}
      trailing={<ProgressPill booking={booking} />}
      onPress={() => router.push(`/bookings/${booking.id}`)}
    />
  );
}
