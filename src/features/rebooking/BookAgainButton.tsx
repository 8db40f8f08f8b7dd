import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { Booking, RebookingOffer } from '@/api/generated';
import { getRebookingOfferOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Button, type ButtonProps } from '@/components/Button';
import { t } from '@/i18n';
import { setBookingDraft } from '@/stores/bookingDraft';
import { showToast } from '@/stores/toast';

import { AlternativeTimesSheet } from './AlternativeTimesSheet';

interface BookAgainButtonProps extends Pick<ButtonProps, 'variant' | 'isSmall'> {
  booking: Booking;
}

/** Opens Booking setup for the same game in the coming week, or offers the nearest free times. */
export function BookAgainButton({ booking, ...buttonProps }: BookAgainButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    data: offer,
    isFetching,
    refetch,
  } = useQuery({
    ...getRebookingOfferOptions({ path: { id: booking.id } }),
    enabled: false,
    meta: { isPersisted: false },
  });

  function startBooking({ invitees, playerCount }: RebookingOffer, route: string): void {
    setIsSheetOpen(false);
    setBookingDraft({ visibility: 'private', invitees, playerCount });
    router.push(route);
  }

  async function loadOffer(): Promise<void> {
    const { data, error, isSuccess } = await refetch();
    if (!isSuccess) showToast(getErrorMessage(error), 'error');
    else if (data.slot) startBooking(data, `/book/${data.slot.id}`);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Button
        icon="repeat"
        label={t('rebooking.bookAgain')}
        requiresNetwork
        isLoading={isFetching}
        onPress={loadOffer}
        {...buttonProps}
      />
      {isSheetOpen && offer && (
        <AlternativeTimesSheet
          club={booking.club}
          offer={offer}
          onSelectSlot={(slot) => startBooking(offer, `/book/${slot.id}`)}
          onOpenClub={() => startBooking(offer, `/clubs/${booking.club.id}`)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
