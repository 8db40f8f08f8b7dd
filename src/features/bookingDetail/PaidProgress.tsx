import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Booking, Share } from '@/api/generated';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Colors, Radius } from '@/constants/theme';
import { isClosed } from '@/features/bookings/status';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';

import { BreakdownSheet } from './BreakdownSheet';

function getPaidPercent({ state, paidAgorot, amountAgorot }: Share): number {
  return state === 'paid' ? 100 : (100 * paidAgorot) / amountAgorot;
}

/** One segment per seat, the fullest first. */
function ProgressBar({ shares }: { shares: Share[] }): ReactElement {
  const percents = shares.map(getPaidPercent).sort((first, second) => second - first);
  return (
    <Row gap="xs">
      {percents.map((percent, index) => (
        <View key={index} style={styles.segment}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      ))}
    </Row>
  );
}

export function PaidProgress({ booking }: { booking: Booking }): ReactElement {
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);
  const progress = t('bookingDetail.progress', {
    paid: formatMoney(booking.paidAgorot),
    price: formatMoney(booking.slot.priceAgorot),
  });
  return (
    <>
      <Card onPress={() => setIsBreakdownOpen(true)}>
        <Row justify="space-between">
          <Text variant="label">
            {isClosed(booking) ? t('bookingDetail.breakdown.title') : progress}
          </Text>
          <Text variant="label" color="primary" style={styles.link}>
            {t('bookingDetail.details')}
          </Text>
        </Row>
        {!isClosed(booking) && <ProgressBar shares={booking.shares} />}
      </Card>
      {isBreakdownOpen && (
        <BreakdownSheet booking={booking} onClose={() => setIsBreakdownOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 0 },
  segment: { flex: 1, borderRadius: Radius.pill, backgroundColor: Colors.border },
  fill: { height: 6, borderRadius: Radius.pill, backgroundColor: Colors.primary },
});
