import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation, useSegments } from 'expo-router';
import { useEffect } from 'react';

import type { Payment, PaymentRequest } from '@/api/generated';
import {
  createPaymentMutation,
  getPaymentQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { t } from '@/i18n';
import { useServices } from '@/services/context';
import { showToast } from '@/stores/toast';

import { clearActivePayment, setActivePayment, useActivePaymentStore } from './activePayment';

export type Payable =
  { shareId: string; payRemainingBalance?: boolean } | { registrationId: string };

export type CardSelection = Pick<PaymentRequest, 'savedCardId' | 'saveCard'>;

interface Checkout {
  /** Null until a payment has started, and again once the user abandons it. */
  paymentId: string | null;
  isStarting: boolean;
  error: unknown;
  startPayment: (amountAgorot: number, card: CardSelection) => void;
  openCardForm: (payment: Payment) => void;
  abandonPayment: () => void;
}

export function useCheckout(payable: Payable): Checkout {
  const { browser } = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const screen = { pathname: `/${useSegments().join('/')}`, params: useLocalSearchParams() };
  const { getHeaders, resetKey } = useIdempotencyKey();
  const creation = useMutation(createPaymentMutation());
  const payableId = 'shareId' in payable ? payable.shareId : payable.registrationId;
  const paymentId = useActivePaymentStore(({ payment }) =>
    payment?.payableId === payableId ? payment.paymentId : null,
  );

  useEffect(() => {
    if (paymentId) return navigation.addListener('beforeRemove', clearActivePayment);
  }, [navigation, paymentId]);

  function openCardForm({ cardFormUrl }: Payment): void {
    if (!cardFormUrl) return;
    browser.openPage(cardFormUrl).catch(() => showToast(t('payment.browserFailed'), 'error'));
  }

  function showPayment(payment: Payment): void {
    queryClient.setQueryData(getPaymentQueryKey({ path: { id: payment.id } }), payment);
    setActivePayment({ paymentId: payment.id, payableId, screen });
    if (payment.state === 'pending') openCardForm(payment);
  }

  return {
    paymentId,
    isStarting: creation.isPending,
    error: creation.error,
    startPayment(amountAgorot, card) {
      const body = { ...payable, ...card, expectedAmountAgorot: amountAgorot };
      creation.mutate({ body, headers: getHeaders(body) }, { onSuccess: showPayment });
    },
    openCardForm,
    abandonPayment() {
      resetKey();
      clearActivePayment();
      void browser.closePage();
    },
  };
}
