import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { SlotQuote } from '@/api/generated';
import { getSlotQuoteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { UNCACHED_QUERY_OPTIONS } from '@/api/queryClient';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Hint } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Skeleton } from '@/components/Skeleton';
import { CancellationPolicy } from '@/features/bookings/CancellationPolicy';
import { SlotSummaryCard } from '@/features/bookings/SlotSummaryCard';
import { ScheduleConflictNotice } from '@/features/myBookings/ScheduleConflictNotice';
import { t } from '@/i18n';
import { navigateBack } from '@/utils/navigation';
import { formatDeadline } from '@/utils/time';

import { ConfirmFooter } from './ConfirmFooter';
import { PlayersSection } from './PlayersSection';
import { isSlotUnavailable, returnToGrid, useCreateBooking } from './useCreateBooking';
import { buildBookingRequest, useSetupForm } from './useSetupForm';
import { VisibilitySection } from './VisibilitySection';

function useSlotQuote(slotId: string, playerCount: number): UseQueryResult<SlotQuote> {
  return useQuery({
    ...getSlotQuoteOptions({ path: { id: slotId }, query: { playerCount } }),
    ...UNCACHED_QUERY_OPTIONS,
  });
}

function SetupSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={80} />
      <Skeleton height={42} />
      <Skeleton height={208} />
      <Skeleton height={20} width={130} />
      <Skeleton height={64} />
    </>
  );
}

export function BookingSetupScreen(): ReactElement {
  const { slotId } = useLocalSearchParams<{ slotId: string }>();
  const form = useSetupForm();
  const submission = useCreateBooking();
  // Both quotes load at once, so that the split changes without a delay.
  const queriesByPlayerCount = { 2: useSlotQuote(slotId, 2), 4: useSlotQuote(slotId, 4) };
  const query = queriesByPlayerCount[form.values.playerCount];

  return (
    <Screen header={<Header title={t('bookingSetup.title')} />} updatedAt={query.dataUpdatedAt}>
      {isSlotUnavailable(query.error) && !submission.mayHoldSlot ? (
        <EmptyState
          icon="time-outline"
          title={getErrorMessage(query.error)}
          message={t('bookingSetup.slotUnavailableHint')}
          action={{
            label: t('bookingSetup.pickAnotherTime'),
            onPress: () => (query.data ? returnToGrid(query.data.slot) : navigateBack()),
          }}
        />
      ) : (
        <QueryState query={query} skeleton={<SetupSkeleton />}>
          {(quote) => (
            <>
              <ScrollContent>
                <SlotSummaryCard terms={quote} />
                <ScheduleConflictNotice period={quote.slot} />
                <PlayersSection form={form} quote={quote} submission={submission} />
                <VisibilitySection form={form} />
                <Hint
                  icon="hourglass-outline"
                  message={t('bookingSetup.hold', { deadline: formatDeadline(quote.holdUntil) })}
                />
                <CancellationPolicy terms={quote} />
              </ScrollContent>
              <ConfirmFooter
                quote={quote}
                submission={submission}
                onConfirm={() =>
                  submission.submitBooking(buildBookingRequest(form.values, quote), quote.slot)
                }
              />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
