import { type ReactElement, useState } from 'react';

import type { Booking } from '@/api/generated';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FooterBar } from '@/components/FooterBar';
import { Header } from '@/components/Header';
import { ItemList } from '@/components/ItemList';
import { Column } from '@/components/Layout';
import { MonthHeader } from '@/components/MonthHeader';
import { QueryState } from '@/components/QueryState';
import { Screen, Toolbar } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ListSkeleton } from '@/components/Skeleton';
import { RegistrationsSection } from '@/features/activities/RegistrationsSection';
import { t } from '@/i18n';
import { openTab } from '@/utils/navigation';

import { BookingRow } from './BookingRow';
import { LIST_SCOPES, type ListScope, useBookingList } from './useBookingList';
import { useNoUpcomingTitle } from './useNoUpcomingTitle';

function NoBookings({ scope }: { scope: ListScope }): ReactElement {
  const title = useNoUpcomingTitle();
  if (scope === 'past') {
    return (
      <EmptyState
        icon="time"
        title={t('myBookings.noPastTitle')}
        message={t('myBookings.noPastMessage')}
      />
    );
  }
  if (!title) return <ListSkeleton />;
  return <EmptyState icon="calendar" title={title} message={t('myBookings.emptyMessage')} />;
}

function BookingItem({
  booking,
  previous,
}: {
  booking: Booking;
  previous?: Booking;
}): ReactElement {
  return (
    <Column gap="sm">
      <MonthHeader time={booking.slot.start} previousTime={previous?.slot.start} />
      <ListCard>
        <BookingRow booking={booking} />
      </ListCard>
    </Column>
  );
}

export function MyBookingsScreen(): ReactElement {
  const [scope, setScope] = useState<ListScope>('upcoming');
  const query = useBookingList(scope);
  return (
    <Screen header={<Header title={t('myBookings.title')} />} updatedAt={query.dataUpdatedAt}>
      <Toolbar>
        <SegmentedControl
          options={LIST_SCOPES.map((value) => ({ value, label: t(`myBookings.scope.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      </Toolbar>
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {(bookings) => (
          <ItemList
            key={scope}
            query={query}
            data={bookings}
            ListHeaderComponent={<RegistrationsSection scope={scope} />}
            ListEmptyComponent={<NoBookings scope={scope} />}
            renderItem={({ item, index }) => (
              <BookingItem booking={item} previous={bookings[index - 1]} />
            )}
          />
        )}
      </QueryState>
      <FooterBar>
        <Button label={t('myBookings.book')} requiresNetwork onPress={() => openTab('/clubs')} />
      </FooterBar>
    </Screen>
  );
}
