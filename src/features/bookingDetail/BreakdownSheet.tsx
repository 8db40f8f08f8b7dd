import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Booking, Refund, ShareBreakdown } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { CARD_PADDING, type ColorName, Spacing } from '@/constants/theme';
import { OccupantRow } from '@/features/bookingChanges/OccupantRow';
import { SheetQueryState } from '@/features/bookingChanges/SheetQueryState';
import { getShareStatus } from '@/features/bookings/shares';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatDayTime } from '@/utils/time';

import { useBreakdown } from './useBreakdown';

const SHARE_TONES = {
  unpaid: 'warning',
  paid: 'success',
  refunded: 'neutral',
  waived: 'neutral',
} as const;

interface TransactionRowProps {
  title: string;
  detail: string;
  amount: string;
  color?: ColorName;
}

function TransactionRow({ title, detail, amount, color }: TransactionRowProps): ReactElement {
  return (
    <Row accessible align="flex-start" gap="md">
      <Column isFlexible>
        <Text variant="detail" color={color}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Column>
      <Text variant="label" color={color}>
        {amount}
      </Text>
    </Row>
  );
}

function RefundRow({ refund }: { refund: Refund }): ReactElement {
  const reason = t(`bookingDetail.breakdown.reason.${refund.reason}`, { defaultValue: '' });
  return (
    <TransactionRow
      title={t(`bookingDetail.breakdown.refund.${refund.state}`)}
      detail={joinDetails(reason, formatDayTime(refund.createdAt))}
      amount={formatMoney(refund.amountAgorot, '−')}
      color={refund.state === 'failed' ? 'error' : 'primary'}
    />
  );
}

function ShareSection({ breakdown }: { breakdown: ShareBreakdown }): ReactElement {
  const { share, hasDeparted, charges } = breakdown;
  const subtitle = hasDeparted
    ? t('bookingDetail.breakdown.departed')
    : t('bookingDetail.breakdown.share', { amount: formatMoney(share.amountAgorot) });
  // The refund's own row says whether the money has arrived.
  const pill = share.state !== 'refunded' && (
    <StatusPill tone={SHARE_TONES[share.state]} label={getShareStatus(share)} />
  );
  return (
    <>
      <OccupantRow occupant={share} subtitle={subtitle} trailing={pill} />
      {charges.length > 0 && (
        <Column gap="sm" style={styles.transactions}>
          {charges.map((charge, index) => (
            <Fragment key={index}>
              <TransactionRow
                title={t(`bookingDetail.breakdown.${charge.isCover ? 'cover' : 'charge'}`)}
                detail={formatDayTime(charge.chargedAt)}
                amount={formatMoney(charge.amountAgorot)}
              />
              {charge.refunds.map((refund) => (
                <RefundRow key={refund.id} refund={refund} />
              ))}
            </Fragment>
          ))}
        </Column>
      )}
    </>
  );
}

/** Every charge and refund of the booking, by player. */
export function BreakdownSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose: () => void;
}): ReactElement {
  const query = useBreakdown(booking.id);
  return (
    <Sheet title={t('bookingDetail.breakdown.title')} onClose={onClose}>
      <ListCard>
        <ValueRow
          label={t('bookingDetail.breakdown.price')}
          value={formatMoney(booking.slot.priceAgorot)}
        />
        <ValueRow
          label={t('bookingDetail.breakdown.paid')}
          value={formatMoney(booking.paidAgorot)}
        />
        {booking.remainingAgorot > 0 && (
          <ValueRow
            isTotal
            label={t('bookingDetail.breakdown.remaining')}
            value={formatMoney(booking.remainingAgorot)}
          />
        )}
      </ListCard>
      <SheetQueryState query={query}>
        {({ shares }) => (
          <ListCard>
            {shares.map((breakdown) => (
              <ShareSection key={breakdown.share.id} breakdown={breakdown} />
            ))}
          </ListCard>
        )}
      </SheetQueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The start padding aligns the rows with the player's name.
  transactions: { paddingStart: 64, paddingEnd: CARD_PADDING, paddingBottom: Spacing.md },
});
