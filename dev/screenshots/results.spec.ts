import { getBracket, listBookings, listResults } from '@/api/generated';
import { t } from '@/i18n';

import { test } from '../playwright/fixtures';
import { playSinglesGame } from '../testServer/results';
import { SAMPLE_PHONES } from '../testServer/TestServer';

const LONG_NAMES = [
  'Alexandrina-Konstantina Rosenblum-Shapir',
  'מקסימיליאן־אלכסנדר בן־אברהם רוזנצווייג',
];

async function enterGames(preview, ...gameCounts) {
  for (const count of gameCounts) await preview.getControl(t('results.games', { count })).click();
}

async function findUnscoredBooking({ client }) {
  const { data: bookings } = await listBookings({ client, query: { scope: 'past' } });
  const { data: results } = await listResults({ client });
  const scoredIds = results.items.map(({ bookingId }) => bookingId);
  return bookings.items.find(({ id, state }) => state === 'played' && !scoredIds.includes(id));
}

async function findUnscoredMatch({ client, user }) {
  const { data: results } = await listResults({ client });
  const path = { id: results.items.find(({ activityId }) => activityId).activityId };
  const { pairs, matches } = (await getBracket({ client, path })).data;
  const ownPair = pairs.find(({ players }) => players.some(({ id }) => id === user.id));
  return matches.findLast(({ pairAId, pairBId }) => [pairAId, pairBId].includes(ownPair.id));
}

test('score entry and review', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  const bookingRoute = `/bookings/${(await findUnscoredBooking(noa)).id}`;
  await preview.openApp(`${bookingRoute}/score`, noa);
  await preview.captureScreen('score-empty');

  await preview.getControl(t('results.changeTeams')).click();
  await preview.captureScreen('score-teams');
  await preview.getControl(t('common.done')).click();

  await enterGames(preview, 6, 4, 7, 3);
  await preview.captureScreen('score-invalid');

  await enterGames(preview, 6);
  await preview.getControl(t('results.tiebreakPoints.A', { number: 2 }), 'textbox').fill('9');
  await preview.getControl(t('results.tiebreakPoints.B', { number: 2 }), 'textbox').fill('7');
  await preview.captureScreen('score-entry');

  await preview.setOffline(true);
  await preview.captureScreen('score-offline');
  await preview.setOffline(false);

  await preview.getControl(t('results.submit')).click();
  await preview.getText(t('results.awaitingOthers')).waitFor();
  await preview.captureScreen('result-submitted');

  await preview.openApp(`/tournament-matches/${(await findUnscoredMatch(noa)).id}/score`, noa);
  await preview.captureScreen('score-tournament');

  await preview.openApp('/results', noa);
  await preview.captureScreen('results');

  const { data } = await listResults({ client: noa.client, query: { scope: 'awaiting_review' } });
  const resultRoute = `/results/${data.items.find(({ bookingId }) => bookingId).id}`;
  await preview.openApp(resultRoute, noa);
  await preview.captureScreen('result-review');

  await preview.getControl(t('results.dispute')).click();
  await preview.captureScreen('result-dispute');
  await preview.getControl(t('results.confirmDispute')).click();
  await preview.getText(t('results.disputedHint')).waitFor();
  await preview.openApp(resultRoute, await server.signIn(SAMPLE_PHONES.eli));
  await preview.captureScreen('result-disputed');

  await preview.breakApi(/^\/results/, 'pending');
  await preview.openApp(resultRoute, noa);
  await preview.captureScreen('result-loading', { isLoading: true });

  await preview.breakApi(/^\/results/, 'error');
  await preview.openApp(resultRoute, noa);
  await preview.captureScreen('result-error');
});

test('a first result, with long names', async ({ preview, server }) => {
  const { booking, organiser, opponent } = await playSinglesGame(server, LONG_NAMES);
  await preview.openApp('/results', organiser);
  await preview.captureScreen('results-empty');

  await preview.openApp(`/bookings/${booking.id}/score`, opponent);
  await preview.captureScreen('score-unavailable');

  await preview.openApp(`/bookings/${booking.id}/score`, organiser);
  await enterGames(preview, 4, 6, 7, 5, 2, 6);
  await preview.captureScreen('score-long-names');
  await preview.getControl(t('results.submit')).click();
  await preview.getText(t('results.awaitingOthers')).waitFor();

  await preview.openApp(`/bookings/${booking.id}`, opponent);
  await preview.getControl(t('results.confirm')).scrollIntoViewIfNeeded();
  await preview.captureScreen('result-on-booking');
  await preview.getControl(t('results.confirm')).click();
  await preview.getText(t('results.confirmed')).waitFor();

  await preview.openApp(`/bookings/${booking.id}/score`, organiser);
  await preview.captureScreen('result-confirmed');

  await preview.openApp('/me', organiser);
  await preview.captureScreen('me-one-result');
});
