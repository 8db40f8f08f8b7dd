import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Activity } from '@/api/generated';
import {
  createRegistrationMutation,
  getActivityOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { t } from '@/i18n';
import { showErrorToast, showToast } from '@/stores/toast';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { formatFee } from './formatting';
import { type ActivityStatus, useActivityStatus } from './status';

export function hasRegisterButton(status: ActivityStatus): boolean {
  return status === 'open' || status === 'levelMismatch' || status === 'pending';
}

interface RegisterButtonProps {
  activity: Activity;
  isSmall?: boolean;
}

/** Takes a seat and opens Payment, or returns to Payment while the seat is held. */
export function RegisterButton({ activity, isSmall }: RegisterButtonProps): ReactElement {
  const queryClient = useQueryClient();
  const status = useActivityStatus(activity);
  const path = { id: activity.id };
  const openPayment = (): void => router.push(`/activities/${activity.id}/pay`);
  const mutation = useMutation({
    ...createRegistrationMutation(),
    onSuccess(registration) {
      // Payment must not open on a cached activity that lacks the new registration.
      queryClient.setQueryData(
        getActivityOptions({ path }).queryKey,
        (cachedActivity) => cachedActivity && { ...cachedActivity, registration },
      );
      if (registration.state === 'pending') openPayment();
      else showToast(t('activities.registered'));
    },
    onError: showErrorToast,
  });

  if (activity.registration?.state === 'pending') {
    return (
      <Button
        label={t('activities.payNow', { amount: formatMoney(activity.registration.feeAgorot) })}
        isSmall={isSmall}
        requiresNetwork
        onPress={openPayment}
      />
    );
  }
  return (
    <Button
      label={joinDetails(t('activities.register'), formatFee(activity.feeAgorot))}
      isSmall={isSmall}
      requiresNetwork
      isDisabled={status !== 'open'}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({ path })}
    />
  );
}
