import type { ReactElement } from 'react';

import type { Booking, Share } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { formatLevelLabel } from '@/utils/levels';

import type { OpenStep } from './steps';
import { useGameSharing } from './useGameSharing';

interface SeatStepProps {
  booking: Booking;
  share: Share;
  onOpenStep: OpenStep;
  onOpenProfile: (userId: string) => void;
}

/** What the organiser can do with one seat. */
export function SeatStep({
  booking,
  share,
  onOpenStep,
  onOpenProfile,
}: SeatStepProps): ReactElement {
  const isOnline = useIsOnline();
  const shareGame = useGameSharing(booking);
  const { player } = share;
  const isOpen = share.seatState === 'open';
  return (
    <ListCard>
      {player?.displayName && (
        <ListRow
          icon="person"
          title={t('bookingChanges.seat.profile')}
          subtitle={formatLevelLabel(player.level)}
          onPress={() => onOpenProfile(player.id)}
        />
      )}
      {share.invitationUrl && (
        <ListRow
          icon="link"
          title={t('bookingChanges.seat.sendLink')}
          subtitle={t('bookingChanges.seat.sendLinkHint')}
          onPress={() => shareGame(share.invitationUrl)}
        />
      )}
      {isOpen ? (
        <ListRow
          icon="person-add"
          title={t('bookingChanges.pickAddition.title')}
          subtitle={t('bookingChanges.seat.sameAmounts')}
          isDisabled={!isOnline}
          onPress={() => onOpenStep({ type: 'pickAddition', earlierPicks: [] })}
        />
      ) : (
        <ListRow
          icon="swap-horizontal"
          title={t('bookingChanges.seat.replace')}
          subtitle={t('bookingChanges.seat.sameAmounts')}
          isDisabled={!isOnline}
          onPress={() => onOpenStep({ type: 'pickReplacement', share })}
        />
      )}
      <ListRow
        icon="person-remove"
        title={t(isOpen ? 'bookingChanges.seat.removeSeat' : 'bookingChanges.seat.removePlayer')}
        subtitle={t('bookingChanges.seat.removeHint')}
        isDestructive
        isDisabled={!isOnline}
        onPress={() => onOpenStep({ type: 'preview', draft: { type: 'remove', share } })}
      />
    </ListCard>
  );
}
