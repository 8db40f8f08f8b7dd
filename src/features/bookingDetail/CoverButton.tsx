import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { Booking } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { OccupantRow } from '@/features/bookingChanges/OccupantRow';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';

interface CoverButtonProps extends Pick<ButtonProps, 'variant' | 'isSmall'> {
  booking: Booking;
}

/** Shows whose shares the organiser would cover, then leads to Payment. */
export function CoverButton({ booking, ...buttonProps }: CoverButtonProps): ReactElement {
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const amount = formatMoney(booking.remainingAgorot);
  const unpaidShares = booking.shares.filter((share) => share.dueAgorot > 0);

  function openPayment(): void {
    setIsPreviewOpen(false);
    router.push(`/bookings/${booking.id}/pay?cover=1`);
  }

  return (
    <>
      <Button
        label={t('bookingDetail.cover.action', { amount })}
        requiresNetwork
        onPress={() => setIsPreviewOpen(true)}
        {...buttonProps}
      />
      {isPreviewOpen && (
        <Sheet
          title={t('bookingDetail.cover.title')}
          onClose={() => setIsPreviewOpen(false)}
          footer={
            <Button
              label={t('bookingDetail.cover.confirm', { amount })}
              requiresNetwork
              onPress={openPayment}
            />
          }
        >
          <Text variant="detail" color="textMuted">
            {t('bookingDetail.cover.message', { amount })}
          </Text>
          <Notice
            icon="shield-checkmark-outline"
            title={t('bookingDetail.cover.risk')}
            message={t('bookingDetail.cover.repaymentPeriod')}
          />
          <ListCard>
            {unpaidShares.map((share) => (
              <OccupantRow
                key={share.id}
                occupant={share}
                subtitle={t('bookingDetail.breakdown.remaining')}
                trailing={<Text variant="label">{formatMoney(share.dueAgorot)}</Text>}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
