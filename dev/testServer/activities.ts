import {
  type Activity,
  createRegistration,
  listActivities,
  setTournamentPartner,
} from '@/api/generated';

import type { ApiPlayer } from './ApiPlayer';

/** Returns the next occurrence of a sample class or tournament. */
export async function findActivity({ client }: ApiPlayer, title: string): Promise<Activity> {
  const { data } = await listActivities({ client, query: { limit: 100 } });
  const activity = data.items.find((item) => item.title === title);
  if (!activity) throw new Error(`The sample data has no activity titled ${title}`);
  return activity;
}

export async function registerAndPay(player: ApiPlayer, { id }: Activity): Promise<void> {
  const { data } = await createRegistration({ client: player.client, path: { id } });
  if (data.state === 'paid') return;
  await player.payWithCardForm({ registrationId: data.id, expectedAmountAgorot: data.feeAgorot });
}

export async function choosePartner(
  { client }: ApiPlayer,
  { id }: Activity,
  partner: ApiPlayer,
): Promise<void> {
  await setTournamentPartner({ client, path: { id }, body: { partnerId: partner.user.id } });
}
