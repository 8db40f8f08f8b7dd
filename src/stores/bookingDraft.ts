import type { PhoneInvitee, PlayerSummary, Visibility } from '@/api/generated';

import { createAccountStore } from './createAccountStore';

/** What the user chose before picking a slot. Booking setup starts from it. */
export interface BookingDraft {
  visibility: Visibility;
  invitees: PlayerSummary[];
  phoneInvitees?: PhoneInvitee[];
  playerCount?: 2 | 4;
  levelRange?: { levelMin: number; levelMax: number };
}

export const useBookingDraftStore = createAccountStore<{ draft: BookingDraft | null }>({
  draft: null,
});

export function setBookingDraft(draft: BookingDraft | null): void {
  useBookingDraftStore.setState({ draft });
}
