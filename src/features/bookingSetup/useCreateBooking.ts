import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getErrorCode, getInvalidFields, isRefusal } from '@/api/errors';
import type { BookingRequest, Slot } from '@/api/generated';
import {
  createBookingMutation,
  listBookingsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { continueToPayment } from '@/features/bookings/routes';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { setBookingDraft } from '@/stores/bookingDraft';
import { useUserId } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';
import { getLocalDate } from '@/utils/time';

export interface BookingSubmission {
  submitBooking: (body: BookingRequest, slot: Slot) => void;
  clearRefusal: () => void;
  isSubmitting: boolean;
  /** True unless every request is known to have booked nothing. */
  mayHoldSlot: boolean;
  error: unknown;
  submittedPriceAgorot: number | undefined;
  /** The index of the invitee whose phone number the server refused. */
  invalidInviteeIndex: number | undefined;
}

export function isSlotUnavailable(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'slot_taken' || code === 'slot_started' || code === 'not_found';
}

export function returnToGrid({ clubId, start, durationMin }: Slot): void {
  router.dismissTo(`/clubs/${clubId}?date=${getLocalDate(start)}&durationMin=${durationMin}`);
}

function findInvalidInviteeIndex(error: unknown): number | undefined {
  const [fieldName, index] = getInvalidFields(error)[0]?.split('.') ?? [];
  return fieldName === 'invitees' && index ? Number(index) : undefined;
}

export function useCreateBooking(): BookingSubmission {
  const userId = useUserId();
  const queryClient = useQueryClient();
  const { getHeaders } = useIdempotencyKey();
  const { mutate, reset, error, variables, isIdle, isPending, isSuccess } = useMutation({
    ...createBookingMutation(),
    onSuccess: () => setBookingDraft(null),
    onError(submitError) {
      // If only the response was lost, Home must list the booking even without a retry.
      if (!isRefusal(submitError)) {
        void queryClient.invalidateQueries({ queryKey: listBookingsQueryKey() });
      }
    },
  });

  function submitBooking(body: BookingRequest, slot: Slot): void {
    // The key depends on the slot alone. After a timeout, a retry with edited choices must still
    // find the first booking, which makes the slot read as taken.
    mutate(
      { body, headers: getHeaders(slot.id) },
      {
        onSuccess: (booking) => continueToPayment(booking, userId),
        onError(submitError) {
          if (!isSlotUnavailable(submitError)) return;
          showErrorToast(submitError);
          returnToGrid(slot);
        },
      },
    );
  }

  return {
    submitBooking,
    clearRefusal() {
      if (isRefusal(error)) reset();
    },
    isSubmitting: isPending || isSuccess,
    mayHoldSlot: !isIdle && !isRefusal(error),
    error,
    submittedPriceAgorot: variables?.body.expectedPriceAgorot,
    invalidInviteeIndex: findInvalidInviteeIndex(error),
  };
}
