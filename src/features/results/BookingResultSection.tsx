import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { getBookingResultOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { Hint } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';

import { ResultCard } from './ResultCard';

/** From the game's start on: its result, and the organiser's button for entering it. */
export function BookingResultSection({ booking }: { booking: Booking }): ReactElement | null {
  const isOrganiser = useUserId() === booking.organiserId;
  const hasStarted =
    useServerTime() >= Date.parse(booking.slot.start) &&
    (booking.state === 'confirmed' || booking.state === 'played');
  const { data } = useQuery({
    ...getBookingResultOptions({ path: { id: booking.id } }),
    enabled: hasStarted,
  });
  if (!data) return null;

  const { result } = data;
  const hint = t(isOrganiser ? 'results.entryPrompt' : 'results.awaitingOrganiser');
  return (
    <>
      <SectionHeader title={t('results.title')} />
      {result ? (
        <ResultCard key={result.id} result={result} />
      ) : (
        <Hint icon="trophy-outline" message={hint} />
      )}
      {isOrganiser && (!result || result.state === 'disputed') && (
        <Button
          label={t(result ? 'results.enterAgain' : 'results.entryTitle')}
          onPress={() => router.push(`/bookings/${booking.id}/score`)}
        />
      )}
    </>
  );
}
