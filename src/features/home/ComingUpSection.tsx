import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { BookingRow } from '@/features/myBookings/BookingRow';
import { t } from '@/i18n';

function openMyBookings(): void {
  router.push('/bookings');
}

/** Without `bookings`, only the way to My bookings remains. */
export function ComingUpSection({ bookings }: { bookings: Booking[] }): ReactElement {
  if (bookings.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="list"
          title={t('myBookings.title')}
          subtitle={t('home.myBookingsHint')}
          onPress={openMyBookings}
        />
      </ListCard>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('home.comingUp')}
        link={{ label: t('common.seeAll'), onPress: openMyBookings }}
      />
      <ListCard>
        {bookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </ListCard>
    </>
  );
}
