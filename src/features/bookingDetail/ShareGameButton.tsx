import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { hasOpenSeat, isUpcoming } from '@/features/bookingChanges/seats';
import { useGameSharing } from '@/features/bookingChanges/useGameSharing';
import { useServerTime } from '@/hooks/useServerTime';
import { useShareUrl } from '@/hooks/useShareUrl';
import { t } from '@/i18n';

/** While a seat is open, the message has the organiser's link, or else an open game's page. */
export function ShareGameButton({ booking }: { booking: Booking }): ReactElement | null {
  const now = useServerTime();
  const shareGame = useGameSharing(booking);
  const openGameUrl = useShareUrl('games', booking.id);
  if (!isUpcoming(booking, now)) return null;
  const joinUrl = booking.invitationUrl ?? (booking.visibility === 'open' ? openGameUrl : null);
  return (
    <IconButton
      icon="share-outline"
      label={t('bookingDetail.share')}
      onPress={() => shareGame(hasOpenSeat(booking) ? joinUrl : null)}
    />
  );
}
