import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getErrorCode, isRefusal } from '@/api/errors';
import { type ChangeQuote, quoteBookingChange } from '@/api/generated';
import {
  applyBookingChangeMutation,
  getBookingQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { UNCACHED_QUERY_OPTIONS } from '@/api/queryClient';

import { buildChange, type ChangeDraft } from './steps';

export interface ChangePreview {
  quoteQuery: UseQueryResult<ChangeQuote>;
  /** Why the server will not make this change, whatever its figures. */
  refusal: Error | null;
  /** Why the last confirmation failed, if confirming again can succeed. */
  retryableError: Error | null;
  isSubmitting: boolean;
  confirmChange: () => void;
  clearErrors: () => void;
}

/** Quotes `draft`, and applies it with the id of the quote that is on screen. */
export function useChangePreview(
  bookingId: string,
  draft: ChangeDraft | null,
  onApplied: (draft: ChangeDraft) => void,
): ChangePreview {
  const queryClient = useQueryClient();
  const path = { id: bookingId };
  const change = draft && buildChange(draft);
  const quoteQuery = useQuery({
    queryKey: ['changeQuote', path, change],
    queryFn: change
      ? async ({ signal }) => (await quoteBookingChange({ path, body: { change }, signal })).data
      : skipToken,
    // A background refresh could replace the figures just as the user confirms them.
    staleTime: 'static',
    networkMode: 'always',
    ...UNCACHED_QUERY_OPTIONS,
  });
  const mutation = useMutation({
    ...applyBookingChangeMutation(),
    onSuccess: (booking) => {
      queryClient.setQueryData(getBookingQueryKey({ path }), booking);
      if (draft) onApplied(draft);
    },
    onError: async (error) => {
      if (getErrorCode(error) === 'quote_changed') await quoteQuery.refetch();
    },
  });

  function confirmChange(): void {
    if (!change || !quoteQuery.data) return;
    mutation.mutate({ path, body: { change, quoteId: quoteQuery.data.quoteId } });
  }

  const error = quoteQuery.error ?? mutation.error;
  const isFinal = isRefusal(error) && getErrorCode(error) !== 'quote_changed';
  return {
    quoteQuery,
    refusal: isFinal ? error : null,
    retryableError: isFinal ? null : error,
    isSubmitting: mutation.isPending,
    confirmChange,
    clearErrors: mutation.reset,
  };
}
