import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { getBookingQueryKey, joinGameMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { continueToPayment } from '@/features/bookings/routes';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';
import { formatMoney } from '@/utils/money';

import { useJoinStatus } from './useJoinStatus';

interface JoinButtonProps {
  game: Booking;
  /** On the game's own screen, the button shows the price and its destination replaces the screen. */
  isMainAction?: boolean;
}

/** The user's next step in a game. A full game has none. */
export function JoinButton({ game, isMainAction = false }: JoinButtonProps): ReactElement | null {
  const userId = useUserId();
  const queryClient = useQueryClient();
  const status = useJoinStatus(game);

  function openOwnSeat(booking: Booking): void {
    // `continueToPayment` replaces any other screen with the booking's, and a list must stay.
    if (!isMainAction) router.navigate(`/bookings/${booking.id}`);
    continueToPayment(booking, userId);
  }

  const join = useMutation({
    ...joinGameMutation(),
    onSuccess(booking) {
      queryClient.setQueryData(getBookingQueryKey({ path: { id: game.id } }), booking);
      openOwnSeat(booking);
    },
    onError: showErrorToast,
  });

  const isSmall = !isMainAction;
  switch (status.type) {
    case 'full':
      return null;
    case 'joined':
      return (
        <Button
          variant="secondary"
          label={t('games.viewBooking')}
          isSmall={isSmall}
          onPress={() => openOwnSeat(game)}
        />
      );
    case 'unpaid':
      return (
        <Button
          label={t('games.pay', { amount: formatMoney(status.amountAgorot) })}
          isSmall={isSmall}
          requiresNetwork
          onPress={() => openOwnSeat(game)}
        />
      );
    case 'joinable':
    case 'outOfRange':
      return (
        <Button
          label={
            isMainAction && status.type === 'joinable'
              ? t('games.joinFor', { amount: formatMoney(status.amountAgorot) })
              : t('games.join')
          }
          isSmall={isSmall}
          isDisabled={status.type === 'outOfRange'}
          isLoading={join.isPending}
          requiresNetwork
          onPress={() => join.mutate({ path: { bookingId: game.id } })}
        />
      );
  }
}
