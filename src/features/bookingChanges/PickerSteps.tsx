import type { ReactElement } from 'react';

import type { Booking, Share } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { hasOpenSeat } from '@/features/bookings/status';
import { InviteePicker } from '@/features/bookingSetup/InviteePicker';
import type { PickedInvitee } from '@/features/bookingSetup/invitees';
import { t } from '@/i18n';

import type { ChangeDraft } from './steps';
import { useGameSharing } from './useGameSharing';

interface PickerStepProps {
  booking: Booking;
  onPreview: (draft: ChangeDraft) => void;
}

function listPlayerIds(booking: Booking): string[] {
  return booking.shares.flatMap((share) => share.userId ?? []);
}

export function AdditionPickerStep({
  booking,
  earlierPicks,
  onPreview,
}: PickerStepProps & { earlierPicks: PickedInvitee[] }): ReactElement {
  const shareGame = useGameSharing(booking);
  const pickedIds = earlierPicks.flatMap(({ invitee }) =>
    'userId' in invitee ? invitee.userId : [],
  );
  return (
    <>
      {hasOpenSeat(booking) && earlierPicks.length === 0 && (
        <ListCard>
          <ListRow
            icon="link"
            title={t('bookingChanges.pickAddition.shareLink')}
            subtitle={t('bookingChanges.pickAddition.shareLinkHint')}
            onPress={() => shareGame(booking.invitationUrl)}
          />
        </ListCard>
      )}
      <InviteePicker
        excludedUserIds={[...listPlayerIds(booking), ...pickedIds]}
        onPick={(pick) => onPreview({ type: 'add', pick, earlierPicks })}
      />
    </>
  );
}

export function ReplacementPickerStep({
  booking,
  share,
  onPreview,
}: PickerStepProps & { share: Share }): ReactElement {
  return (
    <>
      <ListCard>
        <ListRow
          icon="lock-open"
          title={t('bookingChanges.pickReplacement.reopen')}
          subtitle={t('bookingChanges.pickReplacement.reopenHint')}
          onPress={() => onPreview({ type: 'reopen', share })}
        />
      </ListCard>
      <InviteePicker
        excludedUserIds={listPlayerIds(booking)}
        onPick={(pick) => onPreview({ type: 'replace', share, pick })}
      />
    </>
  );
}
