import type { ReactElement } from 'react';

import type { Booking, Share } from '@/api/generated';
import { Button } from '@/components/Button';
import { t } from '@/i18n';
import { createAccountStore } from '@/stores/createAccountStore';

import { useGameSharing } from './useGameSharing';

/** Whether the share sheet was opened for a seat's link, by share id. */
const useSentLinks = createAccountStore<Record<string, boolean>>({});

interface SendLinkButtonProps {
  booking: Booking;
  share: Share;
}

export function SendLinkButton({ booking, share }: SendLinkButtonProps): ReactElement {
  const shareGame = useGameSharing(booking);
  const isSent = useSentLinks((sentLinks) => sentLinks[share.id]);

  function sendLink(): void {
    shareGame(share.invitationUrl);
    useSentLinks.setState({ [share.id]: true });
  }

  return (
    <Button
      isSmall
      variant={isSent ? 'secondary' : 'primary'}
      label={t(isSent ? 'bookingChanges.links.sendAgain' : 'bookingChanges.links.send')}
      aria-label={t(isSent ? 'bookingChanges.links.sendAgainTo' : 'bookingChanges.links.sendTo', {
        name: share.label,
      })}
      onPress={sendLink}
    />
  );
}
