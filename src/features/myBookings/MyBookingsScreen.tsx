import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { listBookingsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, flattenPages } from '@/api/pagination';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FooterBar } from '@/components/FooterBar';
import { Header } from '@/components/Header';
import { ItemList } from '@/components/ItemList';
import { QueryState } from '@/components/QueryState';
import { Screen, Toolbar } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ListSkeleton } from '@/components/Skeleton';
import { t } from '@/i18n';
import { openTab } from '@/utils/navigation';

import { BookingRow } from './BookingRow';

const SCOPES = ['upcoming', 'past'] as const;

export function MyBookingsScreen(): ReactElement {
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('upcoming');
  const query = useInfiniteQuery({
    ...listBookingsInfiniteOptions({ query: { scope } }),
    ...CURSOR_PAGINATION,
  });
  const emptyState =
    scope === 'upcoming' ? (
      <EmptyState
        icon="calendar"
        title={t('myBookings.emptyTitle')}
        message={t('myBookings.emptyMessage')}
      />
    ) : (
      <EmptyState
        icon="time"
        title={t('myBookings.noPastTitle')}
        message={t('myBookings.noPastMessage')}
      />
    );
  return (
    <Screen header={<Header title={t('myBookings.title')} />} updatedAt={query.dataUpdatedAt}>
      <Toolbar>
        <SegmentedControl
          options={SCOPES.map((value) => ({ value, label: t(`myBookings.scope.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      </Toolbar>
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {(data) => (
          <ItemList
            query={query}
            data={flattenPages(data)}
            ListEmptyComponent={emptyState}
            renderItem={({ item }) => (
              <ListCard>
                <BookingRow booking={item} />
              </ListCard>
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
