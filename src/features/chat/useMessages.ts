import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { ListMessagesResponse, Message } from '@/api/generated';
import {
  advanceReadMarkerMutation,
  getChatSummaryQueryKey,
  listMessagesInfiniteOptions,
  listMessagesInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, flattenPages } from '@/api/pagination';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLiveEvents } from '@/hooks/useLiveEvents';

function useReadMarker(bookingId: string, messageId: string | undefined): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate: advanceMarker } = useMutation({
    ...advanceReadMarkerMutation(),
    meta: { invalidatedTags: ['notifications'] },
    onSuccess: (_, { path }) =>
      queryClient.invalidateQueries({ queryKey: getChatSummaryQueryKey({ path }) }),
  });
  useEffect(() => {
    if (!messageId || !isFocused || !isOnline) return;
    advanceMarker({ path: { id: bookingId }, body: { messageId } });
  }, [advanceMarker, bookingId, isFocused, isOnline, messageId]);
}

/** Returns the chat's history, latest first. It keeps the history live and marks it as read. */
export function useMessages(bookingId: string): UseInfiniteQueryResult<Message[]> {
  const query = useInfiniteQuery({
    ...listMessagesInfiniteOptions({ path: { id: bookingId } }),
    ...CURSOR_PAGINATION,
    initialPageParam: { path: { id: bookingId } },
    select: flattenPages<Message>,
  });
  // A booking.updated event can mean that the user has lost their seat, so every event refetches.
  useLiveEvents(`/live/bookings/${bookingId}`, {
    onEvent: () => void query.refetch(),
    refetch: query.refetch,
  });
  useReadMarker(bookingId, query.data?.[0]?.id);
  return query;
}

/** Adds a message that the server has accepted, unless a refetch has already delivered it. */
export function addToHistory(queryClient: QueryClient, message: Message): void {
  const queryKey = listMessagesInfiniteQueryKey({ path: { id: message.bookingId } });
  queryClient.setQueryData<InfiniteData<ListMessagesResponse>>(queryKey, (history) => {
    if (!history || flattenPages(history).some(({ id }) => id === message.id)) return history;
    const pages = history.pages.map((page, index) =>
      index === 0 ? { ...page, items: [message, ...page.items] } : page,
    );
    return { ...history, pages };
  });
}
