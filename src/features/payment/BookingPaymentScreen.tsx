import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getErrorCode } from '@/api/errors';
import { BackButton, Header } from '@/components/Header';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { findOwnShare } from '@/features/bookings/shares';
import { useBooking } from '@/features/bookings/useBooking';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { openTab } from '@/utils/navigation';

import { PaymentFormSkeleton } from './PaymentForm';
import { SharePaymentForm } from './SharePaymentForm';

export function BookingPaymentScreen(): ReactElement {
  const { id, cover } = useLocalSearchParams<{ id: string; cover?: string }>();
  const userId = useUserId();
  const { data, error, fetchStatus, refetch, dataUpdatedAt } = useBooking(id);
  const hasLostSeat = getErrorCode(error) === 'not_found';

  function leaveScreen(): void {
    if (hasLostSeat) openTab('/');
    else router.dismissTo(`/bookings/${id}`);
  }

  return (
    <Screen
      header={
        <Header title={t('payment.title')} start={<BackButton isClose onPress={leaveScreen} />} />
      }
      updatedAt={dataUpdatedAt}
    >
      {/* A player who loses their seat while paying must still see what became of the payment. */}
      <QueryState
        query={{ data, error: data ? null : error, fetchStatus, refetch }}
        skeleton={<PaymentFormSkeleton />}
      >
        {(booking) => {
          const share = findOwnShare(booking, userId);
          return (
            share && (
              <SharePaymentForm
                booking={booking}
                share={share}
                isCover={cover === '1' && booking.organiserId === userId}
                hasLostSeat={hasLostSeat}
                onLeave={leaveScreen}
              />
            )
          );
        }}
      </QueryState>
    </Screen>
  );
}
