import type { Booking } from '@/api/generated';

import type { ApiPlayer } from './ApiPlayer';

interface GameOptions {
  date?: string;
  priceAgorot?: number;
  /** Defaults to 2 with one friend, and otherwise to 4. */
  playerCount?: 2 | 4;
  /** Defaults to every player. */
  payers?: ApiPlayer[];
}

/** Books a court at Yarkon Padel, and returns the booking once `payers` have paid. */
export async function bookGame(
  organiser: ApiPlayer,
  friends: ApiPlayer[],
  {
    playerCount = friends.length === 1 ? 2 : 4,
    payers = [organiser, ...friends],
    ...slotCriteria
  }: GameOptions = {},
): Promise<Booking> {
  const slot = await organiser.findFreeSlot(slotCriteria);
  const { id } = await organiser.createBooking(slot, friends, { playerCount });
  for (const payer of payers) await payer.payShare(id);
  return organiser.getBooking(id);
}
