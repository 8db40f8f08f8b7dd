import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Booking } from '@/api/generated';
import { DateTile } from '@/components/DateTile';
import { Column, Row } from '@/components/Layout';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { CARD_PADDING, Spacing } from '@/constants/theme';
import { BookingStatePill } from '@/features/bookings/BookingStatePill';
import { findInvitationRoute } from '@/features/bookings/routes';
import { describeOtherPlayers } from '@/features/bookings/shares';
import { getLocalized, t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { joinDetails } from '@/utils/text';
import { formatTime } from '@/utils/time';

export function BookingProgressPill({ booking }: { booking: Booking }): ReactElement {
  const userId = useUserId();
  if (findInvitationRoute(booking, userId)) {
    return <StatusPill tone="warning" icon="mail" label={t('myBookings.invited')} />;
  }
  if (booking.state !== 'pending') return <BookingStatePill state={booking.state} />;
  const paid = booking.shares.filter((share) => share.state === 'paid').length;
  return (
    <StatusPill
      tone="warning"
      label={t('myBookings.paidCount', { paid, total: booking.playerCount })}
    />
  );
}

/** On a narrow screen the pill wraps below the texts instead of squeezing them. */
export function BookingRow({ booking }: { booking: Booking }): ReactElement {
  const userId = useUserId();
  return (
    <Touchable onPress={() => router.push(`/bookings/${booking.id}`)} style={styles.row}>
      <DateTile date={booking.slot.start} />
      <Row isFlexible isWrapping gap="xs">
        <Column style={styles.texts}>
          <Text variant="label">
            {joinDetails(formatTime(booking.slot.start), getLocalized(booking.club, 'name'))}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {describeOtherPlayers(booking, userId)}
          </Text>
        </Column>
        <BookingProgressPill booking={booking} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  texts: { flexGrow: 1, flexBasis: 140 },
});
