import type { ChangeQuoteRequest, Share } from '@/api/generated';
import type { PickedInvitee } from '@/features/bookingSetup/invitees';

/** A change that moves money, with the names that its preview shows. */
export type ChangeDraft =
  | { type: 'add'; pick: PickedInvitee; earlierPicks: PickedInvitee[] }
  | { type: 'remove'; share: Share }
  | { type: 'replace'; share: Share; pick: PickedInvitee }
  | { type: 'reopen'; share: Share }
  | { type: 'leave' }
  | { type: 'cancel' };

/** What the change sheet shows. A draft is shown as its preview. */
export type ChangeStep =
  | { type: 'players' }
  | { type: 'seat'; share: Share }
  | { type: 'pickAddition'; earlierPicks: PickedInvitee[] }
  | { type: 'pickReplacement'; share: Share }
  | { type: 'visibility' }
  | { type: 'links' }
  | { type: 'preview'; draft: ChangeDraft };

export type OpenStep = (step: ChangeStep) => void;

export function listPicks(draft: ChangeDraft): PickedInvitee[] {
  if (draft.type === 'add') return [...draft.earlierPicks, draft.pick];
  return draft.type === 'replace' ? [draft.pick] : [];
}

export function buildChange(draft: ChangeDraft): ChangeQuoteRequest['change'] {
  switch (draft.type) {
    case 'add':
      return { type: 'add_players', invitees: listPicks(draft).map(({ invitee }) => invitee) };
    case 'remove':
      return { type: 'remove_player', shareId: draft.share.id };
    case 'replace':
      return { type: 'replace_player', shareId: draft.share.id, invitee: draft.pick.invitee };
    case 'reopen':
      return { type: 'replace_player', shareId: draft.share.id };
    case 'leave':
    case 'cancel':
      return draft;
  }
}
