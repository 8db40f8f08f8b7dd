import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getErrorCode } from '@/api/errors';
import { invalidateTags } from '@/api/queryClient';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { QuickActionsSkeleton, Skeleton } from '@/components/Skeleton';
import { Radius } from '@/constants/theme';
import { useBooking } from '@/features/bookings/useBooking';
import { useLiveEvents } from '@/hooks/useLiveEvents';
import { t } from '@/i18n';
import { openTab } from '@/utils/navigation';

import { BookingOverview } from './BookingOverview';
import { ShareGameButton } from './ShareGameButton';

function BookingSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={26} width="55%" />
      <Skeleton height={14} width="70%" />
      <Skeleton height={58} />
      <Skeleton height={208} radius={Radius.lg} />
      <Skeleton height={66} />
      <QuickActionsSkeleton />
    </>
  );
}

export function BookingDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const query = useBooking(id);
  useLiveEvents(`/live/bookings/${id}`, {
    onEvent: ({ type }) =>
      invalidateTags(queryClient, type === 'booking.updated' ? ['bookings', 'results'] : ['chat']),
    refetch: () => queryClient.invalidateQueries({ queryKey: [{ path: { id } }] }),
  });

  if (getErrorCode(query.error) === 'not_found') {
    return (
      <Screen header={<Header title={t('bookingDetail.title')} />}>
        <EmptyState
          icon="people-outline"
          title={t('bookingDetail.noSeat.title')}
          message={t('bookingDetail.noSeat.message')}
          action={{ label: t('bookingDetail.noSeat.action'), onPress: () => openTab('/play') }}
        />
      </Screen>
    );
  }
  const shareButton = query.data && <ShareGameButton booking={query.data} />;
  return (
    <Screen
      header={<Header title={t('bookingDetail.title')} end={shareButton} />}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryState query={query} skeleton={<BookingSkeleton />}>
        {(booking) => <BookingOverview booking={booking} onRefresh={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
