import type { PhoneInvitee, PlayerSummary, UserInvitee } from '@/api/generated';

export interface PickedInvitee {
  /** What the API takes. */
  invitee: UserInvitee | PhoneInvitee;
  /** The player's display name, or the label of a phone invitee. */
  name: string;
  player?: PlayerSummary;
}

export function pickPlayer(player: PlayerSummary): PickedInvitee {
  return { invitee: { userId: player.id }, name: player.displayName, player };
}

export function pickPhone(invitee: PhoneInvitee): PickedInvitee {
  return { invitee, name: invitee.label };
}
