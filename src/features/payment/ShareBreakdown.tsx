import type { ReactElement } from 'react';

import type { Booking, Share } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { ValueRow } from '@/components/ValueRow';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { formatMinutes } from '@/utils/time';

interface ShareBreakdownProps {
  booking: Booking;
  share: Share;
  isCover: boolean;
  dueAgorot: number;
}

export function ShareBreakdown({
  booking,
  share,
  isCover,
  dueAgorot,
}: ShareBreakdownProps): ReactElement {
  const paidAgorot = isCover ? booking.paidAgorot : share.paidAgorot;
  return (
    <ListCard>
      <ValueRow
        label={t('payment.breakdown.court', { duration: formatMinutes(booking.slot.durationMin) })}
        value={formatMoney(booking.slot.priceAgorot)}
      />
      {!isCover && (
        <ValueRow
          label={t('payment.breakdown.split')}
          value={t('payment.breakdown.players', { count: booking.playerCount })}
        />
      )}
      {!isCover && paidAgorot > 0 && (
        <ValueRow label={t('payment.purpose.share')} value={formatMoney(share.amountAgorot)} />
      )}
      {paidAgorot > 0 && (
        <ValueRow label={t('payment.breakdown.paid')} value={formatMoney(paidAgorot, '−')} />
      )}
      <ValueRow isTotal label={t('payment.breakdown.total')} value={formatMoney(dueAgorot)} />
    </ListCard>
  );
}
