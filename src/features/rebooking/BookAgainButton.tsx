import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type Booking, getRebookingOffer, type RebookingOffer } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/Button';
import { t } from '@/i18n';
import { setBookingDraft } from '@/stores/bookingDraft';
import { showErrorToast } from '@/stores/toast';

import { AlternativeTimesSheet } from './AlternativeTimesSheet';

interface BookAgainButtonProps extends Pick<ButtonProps, 'variant' | 'isSmall'> {
  booking: Booking;
}

/** Opens Booking setup for the same game in the coming week, or offers the nearest free times. */
export function BookAgainButton({ booking, ...buttonProps }: BookAgainButtonProps): ReactElement {
  const {
    data: offer,
    isPending,
    mutate,
    reset,
  } = useMutation({
    mutationFn: async () => (await getRebookingOffer({ path: { id: booking.id } })).data,
    meta: { invalidatedTags: [] },
    onError: showErrorToast,
  });

  function startBooking({ invitees, playerCount }: RebookingOffer, route: string): void {
    reset();
    setBookingDraft({ visibility: 'private', invitees, playerCount });
    router.push(route);
  }

  function loadOffer(): void {
    // Unlike the hook's own callback, this one does not run once the user has left the screen.
    mutate(undefined, {
      onSuccess(newOffer) {
        if (newOffer.slot) startBooking(newOffer, `/book/${newOffer.slot.id}`);
      },
    });
  }

  return (
    <>
      <Button
        icon="repeat"
        label={t('rebooking.bookAgain')}
        requiresNetwork
        isLoading={isPending}
        onPress={loadOffer}
        {...buttonProps}
      />
      {offer && !offer.slot && (
        <AlternativeTimesSheet
          club={booking.club}
          offer={offer}
          onSelectSlot={(slot) => startBooking(offer, `/book/${slot.id}`)}
          onOpenClub={() => startBooking(offer, `/clubs/${booking.club.id}`)}
          onClose={reset}
        />
      )}
    </>
  );
}
