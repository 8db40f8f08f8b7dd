import type { ReactElement } from 'react';

import type { Payment } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { ValueRow } from '@/components/ValueRow';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { isolateLtr } from '@/utils/text';
import { formatDayTime } from '@/utils/time';

import { formatCardName } from './cards';

export function PaymentDetails({ payment }: { payment: Payment }): ReactElement {
  const { cardBrand: brand, cardLastDigits: lastDigits, processorRef } = payment;
  return (
    <ListCard>
      <ValueRow
        isTotal
        label={t('payment.details.amount')}
        value={formatMoney(payment.amountAgorot)}
      />
      {brand && lastDigits && (
        <ValueRow label={t('payment.details.card')} value={formatCardName({ brand, lastDigits })} />
      )}
      <ValueRow label={t('payment.details.date')} value={formatDayTime(payment.createdAt)} />
      {processorRef && (
        <ValueRow label={t('payment.details.reference')} value={isolateLtr(processorRef)} />
      )}
    </ListCard>
  );
}
