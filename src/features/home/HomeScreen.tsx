import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { listBookingsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ListCard } from '@/components/Card';
import { Header } from '@/components/Header';
import { Logo } from '@/components/Logo';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { ListSkeleton } from '@/components/Skeleton';
import { BookingRow } from '@/features/myBookings/BookingRow';
import { NotificationBell } from '@/features/notifications/NotificationBell';

export function HomeScreen(): ReactElement {
  const query = useQuery(listBookingsOptions({ query: { scope: 'upcoming', limit: 3 } }));
  return (
    <Screen
      header={<Header title={<Logo />} start={null} end={<NotificationBell />} />}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {({ items }) => (
          <ScrollContent onRefresh={query.refetch}>
            <ListCard>
              {items.map((booking) => (
                <BookingRow key={booking.id} booking={booking} />
              ))}
            </ListCard>
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
