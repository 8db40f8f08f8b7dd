import { type ReactElement, useState } from 'react';

import type { Booking } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { LinksStep } from '@/features/bookingChanges/LinksStep';
import { useGameSharing } from '@/features/bookingChanges/useGameSharing';
import { listPhoneInvitations } from '@/features/bookings/shares';
import { hasOpenSeat, isUpcoming } from '@/features/bookings/status';
import { useServerTime } from '@/hooks/useServerTime';
import { useShareUrl } from '@/hooks/useShareUrl';
import { t } from '@/i18n';

/**
 * While a seat is open, the message has the organiser's link, or else an open game's page.
 * Otherwise only a seat's own link admits a player who was invited by number.
 */
export function ShareGameButton({ booking }: { booking: Booking }): ReactElement | null {
  const now = useServerTime();
  const shareGame = useGameSharing(booking);
  const openGameUrl = useShareUrl('games', booking.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isUpcoming(booking, now)) return null;
  const joinUrl = booking.invitationUrl ?? (booking.visibility === 'open' ? openGameUrl : null);

  function startSharing(): void {
    if (hasOpenSeat(booking)) shareGame(joinUrl);
    else if (listPhoneInvitations(booking).length > 0) setIsSheetOpen(true);
    else shareGame(null);
  }

  return (
    <>
      <IconButton icon="share-outline" label={t('bookingDetail.share')} onPress={startSharing} />
      {isSheetOpen && (
        <Sheet title={t('bookingChanges.links.title')} onClose={() => setIsSheetOpen(false)}>
          <LinksStep booking={booking} />
        </Sheet>
      )}
    </>
  );
}
