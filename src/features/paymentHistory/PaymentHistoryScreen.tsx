import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { PaymentFilter } from '@/api/generated';
import {
  getPaymentSummaryOptions,
  listPaymentsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, flattenPages } from '@/api/pagination';
import { Chip, ScrollRow } from '@/components/Chip';
import { DayGroup, groupByDay } from '@/components/DayGroup';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { ItemList } from '@/components/ItemList';
import { Column } from '@/components/Layout';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import { Radius } from '@/constants/theme';
import { useScreenInfiniteQuery, useScreenQuery } from '@/hooks/useScreenQuery';
import { t } from '@/i18n';
import { openTab } from '@/utils/navigation';

import { buildTimeline } from './entries';
import { formatSubject, HistoryRow } from './HistoryRow';
import { MonthSummary } from './MonthSummary';
import { PaymentSheet } from './PaymentSheet';

const FILTERS: PaymentFilter[] = ['all', 'charges', 'refunds'];

function HistorySkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={98} radius={Radius.lg} />
      <Skeleton height={36} width={230} radius={Radius.pill} />
      <ListSkeleton />
    </>
  );
}

function EmptyHistory({ filter }: { filter: PaymentFilter }): ReactElement {
  return filter === 'refunds' ? (
    <EmptyState
      icon="arrow-undo"
      title={t('paymentHistory.noRefundsTitle')}
      message={t('paymentHistory.noRefundsMessage')}
    />
  ) : (
    <EmptyState
      icon="receipt"
      title={t('paymentHistory.emptyTitle')}
      message={t('paymentHistory.emptyMessage')}
      action={{ label: t('paymentHistory.book'), onPress: () => openTab('/clubs') }}
    />
  );
}

export function PaymentHistoryScreen(): ReactElement {
  const [filter, setFilter] = useState<PaymentFilter>('all');
  const [openPaymentId, setOpenPaymentId] = useState<string | null>(null);
  const summary = useScreenQuery(getPaymentSummaryOptions());
  const query = useScreenInfiniteQuery({
    ...listPaymentsInfiniteOptions({ query: { kind: filter } }),
    ...CURSOR_PAGINATION,
    // The timeline filters these pages until the new ones arrive, so filters also work offline.
    placeholderData: keepPreviousData,
  });
  const payments = query.data ? flattenPages(query.data) : [];
  const openPayment = payments.find((payment) => payment.id === openPaymentId);
  const isLoadingFilter = query.isPlaceholderData && query.isFetching;

  const cardsButton = (
    <IconButton
      icon="card-outline"
      label={t('paymentHistory.cards.title')}
      onPress={() => router.push('/cards')}
    />
  );
  const listHeader = (
    <Column gap="sm">
      {summary.data && <MonthSummary summary={summary.data} />}
      <ScrollRow>
        {FILTERS.map((value) => (
          <Chip
            key={value}
            label={t(`paymentHistory.filter.${value}`)}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ScrollRow>
    </Column>
  );
  return (
    <Screen
      header={<Header title={t('paymentHistory.title')} end={cardsButton} />}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryState query={query} skeleton={<HistorySkeleton />}>
        {() => (
          <ItemList
            query={{ ...query, refetch: () => Promise.all([query.refetch(), summary.refetch()]) }}
            data={groupByDay(buildTimeline(payments, filter, query.hasNextPage))}
            ListHeaderComponent={payments.length > 0 || filter !== 'all' ? listHeader : null}
            ListEmptyComponent={
              isLoadingFilter ? <ListSkeleton /> : <EmptyHistory filter={filter} />
            }
            renderItem={({ item: day }) => (
              <DayGroup date={day.key}>
                {day.items.map((entry) => (
                  <HistoryRow
                    key={entry.id}
                    entry={entry}
                    title={formatSubject(entry.payment.subject)}
                    onPress={() => setOpenPaymentId(entry.payment.id)}
                  />
                ))}
              </DayGroup>
            )}
          />
        )}
      </QueryState>
      {openPayment && <PaymentSheet payment={openPayment} onClose={() => setOpenPaymentId(null)} />}
    </Screen>
  );
}
