import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import type { Payment } from '@/api/generated';
import { getPaymentOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { QueryState } from '@/components/QueryState';
import { ScrollContent } from '@/components/ScrollContent';
import { ListSkeleton } from '@/components/Skeleton';
import { t } from '@/i18n';
import { useServices } from '@/services/context';
import { formatMoney } from '@/utils/money';

import { PaymentOutcome } from './PaymentOutcome';
import { PaymentSuccess } from './PaymentSuccess';

const POLL_INTERVAL_MS = 1500;

interface UnpaidStateProps {
  /** What is owed now. A card form for another amount is not reopened. */
  dueAgorot: number;
  onReopen: (payment: Payment) => void;
  onAbandon: () => void;
}

interface PaymentProgressProps extends UnpaidStateProps {
  paymentId: string;
  successMessage: string;
  onPaid: () => void;
}

function isCharged(payment: Payment | undefined): boolean {
  return payment?.state === 'succeeded' || payment?.state === 'refunded';
}

/** A declined card form is not final, because the user can try another card on the same page. */
function isFinal(payment: Payment | undefined): boolean {
  return (
    isCharged(payment) || (payment?.method === 'saved_card' && payment.failureReason === 'declined')
  );
}

function UnpaidState({
  payment,
  dueAgorot,
  onReopen,
  onAbandon,
}: UnpaidStateProps & { payment: Payment }): ReactElement {
  const pendingStatus = payment.method === 'card_form' ? 'awaiting_form' : 'charging';
  const status = payment.failureReason ?? pendingStatus;
  const canReopen = payment.cardFormUrl !== null && payment.amountAgorot === dueAgorot;
  return (
    <>
      <ScrollContent>
        <PaymentOutcome
          tone={payment.state === 'pending' ? 'pending' : 'error'}
          title={t(`payment.status.${status}.title`)}
          message={t(`payment.status.${status}.message`, {
            amount: formatMoney(payment.amountAgorot),
          })}
        />
      </ScrollContent>
      {status !== 'charging' && (
        <FooterBar>
          {canReopen && (
            <Button
              label={t('payment.reopenForm')}
              requiresNetwork
              onPress={() => onReopen(payment)}
            />
          )}
          <Button
            variant={canReopen ? 'plain' : 'primary'}
            label={t(dueAgorot > 0 ? 'payment.chooseAnotherCard' : 'common.continue')}
            onPress={onAbandon}
          />
        </FooterBar>
      )}
    </>
  );
}

/** Polls a payment. Only the server says whether it succeeded, never the card form's browser. */
export function PaymentProgress({
  paymentId,
  successMessage,
  onPaid,
  ...unpaidStateProps
}: PaymentProgressProps): ReactElement {
  const { browser } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    ...getPaymentOptions({ path: { id: paymentId } }),
    refetchInterval: ({ state }) => !isFinal(state.data) && POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    meta: { isPersisted: false },
  });
  const hasSucceeded = isCharged(query.data);

  useEffect(() => {
    if (!hasSucceeded) return;
    void browser.closePage();
    void queryClient.invalidateQueries();
  }, [browser, hasSucceeded, queryClient]);

  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(payment) =>
        hasSucceeded ? (
          <PaymentSuccess payment={payment} message={successMessage} onContinue={onPaid} />
        ) : (
          <UnpaidState payment={payment} {...unpaidStateProps} />
        )
      }
    </QueryState>
  );
}
