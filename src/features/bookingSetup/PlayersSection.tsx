import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { SlotQuote } from '@/api/generated';
import { type CourtSeat, CourtSeats } from '@/components/CourtSeats';
import { Hint } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { useProfile } from '@/hooks/useProfile';
import { t } from '@/i18n';
import { formatFirstName, isolateName, joinNames } from '@/utils/text';

import { InviteePicker } from './InviteePicker';
import type { PickedInvitee } from './invitees';
import { InviteeSheet } from './InviteeSheet';
import { PastPartnersStrip } from './PastPartnersStrip';
import type { BookingSubmission } from './useCreateBooking';
import { getSeatedInvitees, PLAYER_COUNTS, type SetupForm } from './useSetupForm';

interface PlayersSectionProps {
  form: SetupForm;
  quote: SlotQuote;
  submission: BookingSubmission;
}

function formatInviteeName({ player, name }: PickedInvitee): string {
  return player ? formatFirstName(player) : isolateName(name);
}

export function PlayersSection({ form, quote, submission }: PlayersSectionProps): ReactElement {
  const { data: profile } = useProfile();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number>();
  const [handledError, setHandledError] = useState(submission.error);
  const { invitees, playerCount } = form.values;
  const editedInvitee = editedIndex === undefined ? undefined : invitees[editedIndex];
  const unseatedInvitees = invitees.slice(getSeatedInvitees(form.values).length);
  const invitedUserIds = invitees.flatMap(({ player }) => player?.id ?? []);

  // A refused number opens its invitee's form once, because the seat may be out of view.
  if (submission.error !== handledError) {
    setHandledError(submission.error);
    setEditedIndex(submission.invalidInviteeIndex);
  }

  function closeSheets(): void {
    setIsPickerOpen(false);
    setEditedIndex(undefined);
  }

  function setInvitees(nextInvitees: PickedInvitee[]): void {
    form.updateValues({ invitees: nextInvitees });
    submission.clearRefusal();
    closeSheets();
  }

  function addInvitee(picked: PickedInvitee): void {
    setInvitees([...invitees, picked]);
  }

  function buildSeat(amountAgorot: number, seatIndex: number): CourtSeat {
    if (seatIndex === 0) {
      return {
        amountAgorot,
        title: t('common.you'),
        avatarName: profile?.displayName ?? '',
        status: t('bookingSetup.payNow'),
        isOwn: true,
      };
    }
    const inviteeIndex = seatIndex - 1;
    const invitee = invitees[inviteeIndex];
    if (!invitee) {
      return {
        amountAgorot,
        title: t('common.openSeat'),
        avatarName: null,
        status: t('bookingSetup.addPlayer'),
        onPress: () => setIsPickerOpen(true),
      };
    }
    const isInvalid = inviteeIndex === submission.invalidInviteeIndex;
    const deliveryKey = invitee.player ? 'bookingSetup.getsInvite' : 'bookingSetup.getsLink';
    return {
      amountAgorot,
      title: formatInviteeName(invitee),
      avatarName: invitee.name,
      status: t(isInvalid ? 'bookingSetup.checkNumber' : deliveryKey),
      statusIcon: isInvalid ? 'alert-circle' : undefined,
      onPress: () => setEditedIndex(inviteeIndex),
    };
  }

  return (
    <>
      <SegmentedControl
        options={PLAYER_COUNTS.map((value) => ({
          value,
          label: t('bookingSetup.playerCount', { playerCount: value }),
        }))}
        value={playerCount}
        onChange={(value) => form.updateValues({ playerCount: value })}
      />
      <CourtSeats seats={quote.shareAmountsAgorot.map(buildSeat)} />
      {unseatedInvitees.length > 0 && (
        <Hint
          icon="person-remove-outline"
          message={t('bookingSetup.droppedInvitees', {
            names: joinNames(unseatedInvitees.map(formatInviteeName)),
          })}
        />
      )}
      {invitees.length < playerCount - 1 && (
        <PastPartnersStrip
          excludedUserIds={invitedUserIds}
          onPick={addInvitee}
          onOpenPicker={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <Sheet title={t('bookingSetup.addPlayer')} onClose={closeSheets}>
          <InviteePicker excludedUserIds={invitedUserIds} onPick={addInvitee} />
        </Sheet>
      )}
      {editedInvitee && (
        <InviteeSheet
          picked={editedInvitee}
          phoneError={
            editedIndex === submission.invalidInviteeIndex
              ? getErrorMessage(submission.error)
              : undefined
          }
          onChange={(picked) =>
            setInvitees(invitees.map((item) => (item === editedInvitee ? picked : item)))
          }
          onRemove={() => setInvitees(invitees.filter((item) => item !== editedInvitee))}
          onClose={closeSheets}
        />
      )}
    </>
  );
}
