import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Booking } from '@/api/generated';
import { Card } from '@/components/Card';
import { ClubPhoto } from '@/components/ClubPhoto';
import { Column, Row } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { Radius } from '@/constants/theme';
import { describeOtherPlayers } from '@/features/bookings/shares';
import { getLocalized, t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { joinDetails } from '@/utils/text';
import { formatDate, formatTime } from '@/utils/time';

import { BookAgainButton } from './BookAgainButton';

export function BookAgainSection({ booking }: { booking: Booking }): ReactElement {
  const userId = useUserId();
  const { club, slot } = booking;
  const weeklyTime = `${formatDate(slot.start, 'weekday')}, ${formatTime(slot.start)}`;
  return (
    <>
      <SectionHeader title={t('rebooking.playAgain')} />
      <Card>
        <Row gap="md">
          <ClubPhoto url={club.photoUrl} style={styles.photo} />
          <Column isFlexible>
            <Text variant="label">{joinDetails(weeklyTime, getLocalized(club, 'name'))}</Text>
            <Text variant="caption" color="textMuted">
              {describeOtherPlayers(booking, userId)}
            </Text>
          </Column>
        </Row>
        <BookAgainButton booking={booking} variant="secondary" isSmall />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 48, height: 48, borderRadius: Radius.sm },
});
