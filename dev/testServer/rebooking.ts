import { getRebookingOffer, listBookings, type Slot } from '@/api/generated';

import type { ApiPlayer } from './ApiPlayer';
import type { TestServer } from './TestServer';

async function findRebookingSlot({ client, user }: ApiPlayer): Promise<Slot | null> {
  const { data } = await listBookings({ client, query: { scope: 'past' } });
  const lastGame = data.items.find(({ state }) => state === 'played');
  if (!lastGame) throw new Error(`User ${user.id} has no played booking`);
  return (await getRebookingOffer({ client, path: { id: lastGame.id } })).data.slot;
}

/** Has other players hold every court at the time that Book again would offer to `player`. */
export async function holdRebookingSlots(server: TestServer, player: ApiPlayer): Promise<void> {
  for (let slot = await findRebookingSlot(player); slot; slot = await findRebookingSlot(player)) {
    const otherPlayer = await server.createPlayer('Guy Amir');
    await otherPlayer.createBooking(slot);
  }
}
