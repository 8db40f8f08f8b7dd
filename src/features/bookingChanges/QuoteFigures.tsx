import type { ReactElement } from 'react';

import type { Booking, ChangeQuote, ChangeQuoteLine } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { Hint, Notice } from '@/components/Notice';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { formatDeadline } from '@/utils/time';

import { OccupantRow } from './OccupantRow';
import { describeResultingState, describeSplit } from './texts';

function describeAmounts(line: ChangeQuoteLine): string {
  if (line.amountAgorot === null) {
    if (line.paidAgorot === 0) return t('bookingChanges.line.nothingPaid');
    return t('bookingChanges.line.paid', { amount: formatMoney(line.paidAgorot) });
  }
  const amount = formatMoney(line.amountAgorot);
  if (line.previousAmountAgorot === null || line.previousAmountAgorot === line.amountAgorot) {
    return amount;
  }
  const previous = formatMoney(line.previousAmountAgorot);
  return t('bookingChanges.line.transition', { previous, amount });
}

function EffectPill({ line }: { line: ChangeQuoteLine }): ReactElement | null {
  if (line.refundAgorot > 0) {
    const amount = formatMoney(line.refundAgorot);
    return <StatusPill label={t('bookingChanges.line.refund', { amount })} />;
  }
  if (line.deferredRefundAgorot > 0) {
    const amount = formatMoney(line.deferredRefundAgorot);
    return <StatusPill tone="neutral" label={t('bookingChanges.line.deferred', { amount })} />;
  }
  if (line.dueAgorot > 0 && line.seatState !== 'open') {
    const key = line.paidAgorot > 0 ? 'common.shareState.topUp' : 'bookingChanges.line.due';
    return <StatusPill tone="warning" label={t(key, { amount: formatMoney(line.dueAgorot) })} />;
  }
  if (line.paidAgorot === 0) return null;
  const key = line.amountAgorot === null ? 'noRefund' : 'noChange';
  return <StatusPill tone="neutral" label={t(`bookingChanges.line.${key}`)} />;
}

/** Who pays or receives what. */
export function QuoteFigures({
  booking,
  quote,
}: {
  booking: Booking;
  quote: ChangeQuote;
}): ReactElement {
  return (
    <>
      <Text variant="detail" color="textMuted">
        {describeSplit(booking, quote)}
      </Text>
      {quote.expiryRefundAgorot !== null && (
        <Notice
          icon="bulb-outline"
          title={t('bookingChanges.quote.expiryTitle')}
          message={t('bookingChanges.quote.expiryMessage', {
            deadline: formatDeadline(booking.holdUntil),
            expiryRefund: formatMoney(quote.expiryRefundAgorot),
            refund: formatMoney(quote.refundAgorot),
          })}
        />
      )}
      <ListCard>
        {quote.lines.map((line, index) => (
          <OccupantRow
            key={index}
            occupant={line}
            subtitle={describeAmounts(line)}
            trailing={<EffectPill line={line} />}
          />
        ))}
      </ListCard>
      <Hint
        icon={quote.holdUntil ? 'hourglass-outline' : 'information-circle-outline'}
        message={describeResultingState(quote)}
      />
    </>
  );
}
