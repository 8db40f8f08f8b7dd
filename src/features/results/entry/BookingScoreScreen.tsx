import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { getBookingResultOptions } from '@/api/generated/@tanstack/react-query.gen';
import { SlotSummaryCard } from '@/features/bookings/SlotSummaryCard';
import { isClosed } from '@/features/bookings/status';
import { useBooking } from '@/features/bookings/useBooking';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';

import { ScoreEntryLayout, ScoreEntryUnavailable } from './ScoreEntryLayout';
import { ScoreForm } from './ScoreForm';

function findRefusalReason(booking: Booking, userId: string, now: number): string | null {
  if (isClosed(booking)) return t('errors.booking_closed');
  if (now < Date.parse(booking.slot.start)) return t('errors.game_not_started');
  if (booking.organiserId !== userId) return t('results.awaitingOrganiser');
  return booking.shares.filter(({ player }) => player).length < 2 ? t('results.noOpponent') : null;
}

function BookingScoreForm({ booking }: { booking: Booking }): ReactElement {
  const reason = findRefusalReason(booking, useUserId(), useServerTime());
  if (reason) return <ScoreEntryUnavailable reason={reason} />;

  const players = booking.shares.flatMap(({ player }) => player ?? []);
  const teamSize = Math.floor(players.length / 2);
  return (
    <ScoreForm
      source={{ bookingId: booking.id }}
      initialTeams={{ A: players.slice(0, teamSize), B: players.slice(teamSize) }}
    >
      <SlotSummaryCard terms={booking} isPriceHidden />
    </ScoreForm>
  );
}

export function BookingScoreScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const bookingQuery = useBooking(id);
  const result = useQuery({ ...getBookingResultOptions({ path: { id } }), staleTime: 0 }).data
    ?.result;
  return (
    <ScoreEntryLayout
      gameQuery={bookingQuery}
      resultId={result?.state === 'disputed' ? null : result?.id}
    >
      {(booking) => <BookingScoreForm booking={booking} />}
    </ScoreEntryLayout>
  );
}
