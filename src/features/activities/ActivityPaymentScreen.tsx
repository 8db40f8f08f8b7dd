import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { ActivityDetail } from '@/api/generated';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { BackButton, Header } from '@/components/Header';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { CancellationPolicy } from '@/features/bookings/CancellationPolicy';
import { PaymentForm, PaymentFormSkeleton } from '@/features/payment/PaymentForm';
import { t } from '@/i18n';

import { ActivitySummary } from './ActivitySummary';
import { HoldNotice } from '@/components/HoldNotice';
import { useActivity } from './useActivity';

interface RegistrationPaymentFormProps {
  activity: ActivityDetail;
  onLeave: () => void;
}

function RegistrationPaymentForm({
  activity,
  onLeave,
}: RegistrationPaymentFormProps): ReactElement {
  const { registration } = activity;
  const reason = registration?.state === 'paid' ? 'paid' : 'notHeld';
  const unavailableState = (
    <EmptyState
      icon={reason === 'paid' ? 'checkmark-circle' : 'time'}
      title={t(`activities.payment.${reason}.title`)}
      message={t(`activities.payment.${reason}.message`)}
      action={{ label: t('activities.viewDetails'), onPress: onLeave }}
    />
  );
  if (!registration) return unavailableState;
  return (
    <PaymentForm
      key={registration.id}
      payable={{ registrationId: registration.id }}
      amountAgorot={registration.feeAgorot}
      amountLabel={t(`activities.payment.fee.${activity.type}`)}
      successMessage={t(`activities.payment.success.${activity.type}`)}
      hints={<CancellationPolicy terms={activity} />}
      unavailableState={registration.state === 'pending' ? null : unavailableState}
      onPaid={onLeave}
    >
      <Card>
        <ActivitySummary activity={activity} />
      </Card>
      {registration.holdUntil && <HoldNotice holdUntil={registration.holdUntil} />}
    </PaymentForm>
  );
}

export function ActivityPaymentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useActivity(id);
  const leaveScreen = (): void => router.dismissTo(`/activities/${id}`);
  return (
    <Screen
      header={
        <Header title={t('payment.title')} start={<BackButton isClose onPress={leaveScreen} />} />
      }
      updatedAt={query.dataUpdatedAt}
    >
      <QueryState query={query} skeleton={<PaymentFormSkeleton />}>
        {(activity) => <RegistrationPaymentForm activity={activity} onLeave={leaveScreen} />}
      </QueryState>
    </Screen>
  );
}
