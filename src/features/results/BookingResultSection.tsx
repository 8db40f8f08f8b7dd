import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { Button } from '@/components/Button';
import { Hint } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';

import { ResultCard } from './ResultCard';
import { isScoreMissing, useBookingResult } from './useBookingResult';

/** From the game's start on: its result, and the organiser's button for entering it. */
export function BookingResultSection({ booking }: { booking: Booking }): ReactElement | null {
  const isOrganiser = useUserId() === booking.organiserId;
  const { data: result } = useBookingResult(booking);
  if (result === undefined) return null;

  const hint = t(isOrganiser ? 'results.entryPrompt' : 'results.awaitingOrganiser');
  return (
    <>
      <SectionHeader title={t('results.title')} />
      {result ? (
        <ResultCard key={result.id} result={result} />
      ) : (
        <Hint icon="trophy-outline" message={hint} />
      )}
      {isOrganiser && isScoreMissing(result) && (
        <Button
          label={t(result ? 'results.enterAgain' : 'results.entryTitle')}
          onPress={() => router.push(`/bookings/${booking.id}/score`)}
        />
      )}
    </>
  );
}
