import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { AvatarStack } from '@/components/Avatar';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCourtSummary } from '@/features/bookings/formatCourtSummary';
import { findInvitationRoute } from '@/features/bookings/routes';
import { getAvatarName } from '@/features/bookings/shares';
import { BookingProgressPill } from '@/features/myBookings/BookingRow';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatDayTime, formatDuration } from '@/utils/time';

export function NextGameHero({ booking, now }: { booking: Booking; now: number }): ReactElement {
  const userId = useUserId();
  const { slot, shares } = booking;
  const startsInMs = Date.parse(slot.start) - now;
  const isSettled = booking.state === 'confirmed' && !findInvitationRoute(booking, userId);
  return (
    <Touchable onPress={() => router.push(`/bookings/${booking.id}`)}>
      <HeroCard>
        <Row justify="space-between" isWrapping>
          <Text variant="label" color="accent">
            {t('home.nextGame')}
          </Text>
          {isSettled ? (
            <StatusPill tone="accent" label={t('common.bookingState.confirmed')} />
          ) : (
            <BookingProgressPill booking={booking} />
          )}
        </Row>
        <Column>
          <Text variant="display" color="textInverse">
            {formatDayTime(slot.start)}
          </Text>
          <Text variant="detail" color="textInverse">
            {formatCourtSummary(booking)}
          </Text>
        </Column>
        <Row justify="space-between" gap="xs" isWrapping>
          <AvatarStack
            names={shares.flatMap((share) => getAvatarName(share) ?? [])}
            size={30}
            ringColor="primaryDark"
          />
          <Row gap="xs">
            <Text variant="label" color="textInverse">
              {startsInMs > 0
                ? t('home.startsIn', { duration: formatDuration(startsInMs) })
                : t('home.inProgress')}
            </Text>
            <Icon name="chevron-forward" size={16} color="textInverse" />
          </Row>
        </Row>
      </HeroCard>
    </Touchable>
  );
}
