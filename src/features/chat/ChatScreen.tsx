import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Column } from '@/components/Layout';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useBooking } from '@/features/bookings/useBooking';
import { getLocalized, t } from '@/i18n';
import { openTab } from '@/utils/navigation';
import { joinDetails } from '@/utils/text';
import { formatDayTime } from '@/utils/time';

import { Conversation } from './Conversation';
import { useMessages } from './useMessages';

const SKELETON_WIDTHS = ['60%', '45%', '70%', '55%'] as const;

function ChatSkeleton(): ReactElement {
  return (
    <Column isFlexible justify="flex-end" gap="md">
      {SKELETON_WIDTHS.map((width, index) => (
        <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <Skeleton height={56} width={width} />
        </Column>
      ))}
      <Skeleton height={52} />
    </Column>
  );
}

function ChatTitle({ bookingId }: { bookingId: string }): ReactElement {
  const { data: booking } = useBooking(bookingId);
  return (
    <>
      <Text role="heading" variant="subheading" color="primaryDark" isCompact>
        {t('chat.title')}
      </Text>
      {booking && (
        <Text variant="caption" color="textMuted" isCompact>
          {joinDetails(getLocalized(booking.club, 'name'), formatDayTime(booking.slot.start))}
        </Text>
      )}
    </>
  );
}

export function ChatScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMessages(id);
  const errorCode = getErrorCode(query.error);
  const isAccessRefused = errorCode === 'not_found' || errorCode === 'chat_requires_acceptance';
  return (
    <Screen
      header={<Header title={<ChatTitle bookingId={id} />} />}
      updatedAt={query.dataUpdatedAt}
    >
      {isAccessRefused ? (
        <EmptyState
          icon="lock-closed"
          title={t('chat.unavailableTitle')}
          message={errorCode === 'not_found' ? t('chat.noAccess') : getErrorMessage(query.error)}
          action={{ label: t('common.goHome'), onPress: () => openTab('/') }}
        />
      ) : (
        <QueryState query={query} skeleton={<ChatSkeleton />}>
          {(messages) => <Conversation bookingId={id} messages={messages} query={query} />}
        </QueryState>
      )}
    </Screen>
  );
}
