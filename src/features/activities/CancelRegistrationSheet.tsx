import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { ActivityDetail, Registration, RegistrationRefundQuote } from '@/api/generated';
import {
  cancelRegistrationMutation,
  getRegistrationRefundQuoteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { UNCACHED_QUERY_OPTIONS } from '@/api/queryClient';
import { ListCard } from '@/components/Card';
import { ConfirmationButtons } from '@/components/ConfirmationButtons';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { CancellationPolicy } from '@/features/bookings/CancellationPolicy';
import { t } from '@/i18n';
import { showToast } from '@/stores/toast';
import { formatMoney } from '@/utils/money';

function RefundBreakdown({ quote }: { quote: RegistrationRefundQuote }): ReactElement {
  return (
    <ListCard>
      <ValueRow label={t('activities.cancel.paid')} value={formatMoney(quote.paidAgorot)} />
      <ValueRow
        label={t('activities.cancel.fee')}
        value={formatMoney(quote.cancellationFeeAgorot)}
      />
      <ValueRow
        isTotal
        label={t('activities.cancel.refund')}
        value={formatMoney(quote.refundAgorot)}
      />
    </ListCard>
  );
}

function getConfirmLabel({ paidAgorot, refundAgorot }: RegistrationRefundQuote): string {
  if (paidAgorot === 0) return t('activities.cancel.confirmUnpaid');
  if (refundAgorot === 0) return t('activities.cancel.confirmWithoutRefund');
  return t('activities.cancel.confirm', { amount: formatMoney(refundAgorot) });
}

interface CancelRegistrationSheetProps {
  activity: ActivityDetail;
  registration: Registration;
  onClose: () => void;
}

export function CancelRegistrationSheet({
  activity,
  registration,
  onClose,
}: CancelRegistrationSheetProps): ReactElement {
  const path = { id: registration.id };
  const query = useQuery({
    ...getRegistrationRefundQuoteOptions({ path }),
    ...UNCACHED_QUERY_OPTIONS,
  });
  const mutation = useMutation({
    ...cancelRegistrationMutation(),
    onSuccess() {
      onClose();
      showToast(t('activities.cancel.done'));
    },
  });
  const footer = query.data && (
    <ConfirmationButtons
      confirmLabel={getConfirmLabel(query.data)}
      cancelLabel={t('activities.cancel.keep')}
      isPending={mutation.isPending}
      error={mutation.error}
      onConfirm={() =>
        mutation.mutate({ path, body: { expectedRefundAgorot: query.data.refundAgorot } })
      }
      onCancel={onClose}
    />
  );
  return (
    <Sheet title={t('activities.cancel.title')} onClose={onClose} footer={footer}>
      <Text variant="detail" color="textSecondary">
        {t('activities.cancel.message')}
      </Text>
      <QueryState query={query} skeleton={<Skeleton height={134} />}>
        {(quote) =>
          quote.paidAgorot > 0 && (
            <>
              <RefundBreakdown quote={quote} />
              <CancellationPolicy terms={activity} />
            </>
          )
        }
      </QueryState>
    </Sheet>
  );
}
