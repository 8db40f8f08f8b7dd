import type { PlayerSummary, Visibility } from '@/api/generated';

import { createAccountStore } from './createAccountStore';

/** What the user chose before picking a slot. Booking setup starts from it. */
export interface BookingDraft {
  visibility: Visibility;
  invitees: PlayerSummary[];
  playerCount?: 2 | 4;
}

export const useBookingDraftStore = createAccountStore<{ draft: BookingDraft | null }>({
  draft: null,
});

export function setBookingDraft(draft: BookingDraft | null): void {
  useBookingDraftStore.setState({ draft });
}
