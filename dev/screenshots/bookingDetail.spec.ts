import { type Booking, joinGame } from '@/api/generated';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';
import { HOUR_MS } from '@/utils/time';

import { test } from '../playwright/fixtures';
import type { PreviewPage } from '../playwright/PreviewPage';
import type { ApiPlayer } from '../testServer/ApiPlayer';
import { bookGame } from '../testServer/bookGame';
import { SAMPLE_PHONES } from '../testServer/TestServer';

const LONG_NAME = 'Alexandra-Margalit Ben-Yehuda Rosenzweig';

function openBooking(preview: PreviewPage, booking: Booking, player: ApiPlayer): Promise<void> {
  return preview.openApp(`/bookings/${booking.id}`, player);
}

async function captureAfterTap(preview: PreviewPage, control: string, name: string): Promise<void> {
  await preview.getControl(control).click();
  await preview.captureScreen(name);
}

test('booking changes', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  const omer = await server.signIn(SAMPLE_PHONES.omer);
  const dana = await server.signIn(SAMPLE_PHONES.dana);
  const pending = await bookGame(noa, [dana, omer], { payers: [noa, omer] });
  await openBooking(preview, pending, noa);
  await preview.captureScreen('booking-pending');
  await captureAfterTap(preview, 'Dana', 'booking-change-seat');
  await captureAfterTap(preview, t('bookingChanges.seat.removePlayer'), 'booking-change-remove');
  await captureAfterTap(preview, 'Dana', 'booking-change-pick-replacement');
  await captureAfterTap(preview, 'Eli', 'booking-change-replace');
  await preview.getControl(t('common.close')).click();
  const coverLabel = t('bookingDetail.cover.action', {
    amount: formatMoney(pending.remainingAgorot),
  });
  await captureAfterTap(preview, coverLabel, 'booking-change-cover');
  await preview.getControl(t('common.close')).click();
  await preview.getControl(t('bookingChanges.visibility.private.label')).click();
  await preview.getControl(t('bookingChanges.visibility.open.label'), 'radio').click();
  await preview.captureScreen('booking-change-visibility');
  await preview.getControl(t('common.close')).click();
  await captureAfterTap(preview, t('bookingChanges.cancel.action'), 'booking-change-cancel');
  await dana.payShare(pending.id);
  await captureAfterTap(preview, t('bookingChanges.cancel.confirm'), 'booking-change-stale');
  await captureAfterTap(preview, t('common.close'), 'booking-menu');

  const singles = await bookGame(noa, [await server.createPlayer(LONG_NAME)]);
  await openBooking(preview, singles, noa);
  await preview.captureScreen('booking-confirmed');
  await captureAfterTap(preview, t('bookingChanges.players.title'), 'booking-change-players');
  await preview.getControl(t('bookingChanges.pickAddition.title')).click();
  await captureAfterTap(preview, t('bookingSetup.picker.fromContacts'), 'booking-change-add');
  await captureAfterTap(
    preview,
    t('bookingChanges.add.confirm', { count: 1 }),
    'booking-change-links',
  );
  await preview.getControl(t('common.close')).click();
  await captureAfterTap(preview, t('bookingDetail.details'), 'booking-change-breakdown');
});

test('booking states', async ({ preview, server }) => {
  const eli = await server.signIn(SAMPLE_PHONES.eli);
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  const date = '2027-01-10';
  const covered = await bookGame(noa, [eli], { date, playerCount: 4, payers: [] });
  await openBooking(preview, covered, eli);
  await preview.captureScreen('booking-invited');
  await openBooking(preview, covered, noa);
  await preview.captureScreen('booking-unpaid');
  await preview.setOffline(true);
  await preview.captureScreen('booking-offline');
  await preview.setOffline(false);
  await noa.payShare(covered.id, { payRemainingBalance: true, expectedAmountAgorot: 25_000 });
  await openBooking(preview, covered, noa);
  await preview.captureScreen('booking-covered');

  const openGame = await noa.createBooking(await noa.findFreeSlot(), [], { visibility: 'open' });
  await noa.payShare(openGame.id);
  await joinGame({ client: eli.client, path: { bookingId: openGame.id } });
  await openBooking(preview, openGame, eli);
  await preview.captureScreen('booking-claim');

  const startTime = Date.parse(covered.slot.start);
  await server.setTime(startTime - 13 * HOUR_MS);
  await openBooking(preview, await bookGame(noa, [eli], { date, playerCount: 4 }), noa);
  await captureAfterTap(preview, t('bookingChanges.cancel.action'), 'booking-change-cancel-late');
  await preview.getControl(t('bookingChanges.cancel.confirm')).click();
  await preview.getText(t('bookingDetail.closed.cancelled')).waitFor();
  await preview.page.reload();
  await preview.getControl(t('bookingDetail.details')).waitFor();
  await preview.captureScreen('booking-cancelled');

  await server.setTime(startTime - HOUR_MS);
  await openBooking(preview, covered, noa);
  await preview.getControl('Eli').click();
  await captureAfterTap(preview, t('bookingChanges.seat.removePlayer'), 'booking-change-refused');
  await openBooking(preview, openGame, noa);
  await preview.captureScreen('booking-expired');
  await openBooking(preview, openGame, eli);
  await preview.captureScreen('booking-no-seat');

  await server.setTime(startTime + 2 * HOUR_MS);
  await openBooking(preview, covered, noa);
  await preview.captureScreen('booking-played');
  await preview.breakApi(/^\/bookings/, 'error');
  await openBooking(preview, covered, noa);
  await preview.captureScreen('booking-error');
  await preview.breakApi(/^\/bookings/, 'pending');
  await openBooking(preview, covered, noa);
  await preview.captureScreen('booking-loading', { isLoading: true });
});
