import { joinGame } from '@/api/generated';
import { t } from '@/i18n';
import { HOUR_MS } from '@/utils/time';

import { test } from '../playwright/fixtures';
import { clickPay, openCardForm, submitCardForm } from '../playwright/payment';
import { PreviewPage } from '../playwright/PreviewPage';

test('payment with a new card', async ({ preview, server }) => {
  const player = await server.createPlayer('Neta Bar');
  const booking = await player.createBooking(await player.findFreeSlot());
  const route = `/bookings/${booking.id}/pay`;

  await preview.breakApi(/^\/bookings/, 'pending');
  await preview.openApp(route, player);
  await preview.captureScreen('payment-loading', { isLoading: true });
  await preview.breakApi(/^\/bookings/, 'error');
  await preview.openApp(route, player);
  await preview.captureScreen('payment-error');
  await preview.restoreApi();

  await preview.openApp(route, player);
  await preview.captureScreen('payment-new-card');
  await preview.setOffline(true);
  await preview.captureScreen('payment-offline');
  await preview.setOffline(false);

  const form = await openCardForm(preview);
  await preview.captureScreen('payment-waiting');
  await new PreviewPage(form, server).captureScreen('payment-card-form');
  await submitCardForm(form, 'declined');
  await preview.getText(t('payment.status.declined.title')).waitFor();
  await preview.captureScreen('payment-declined');
  await submitCardForm(form, 'approved');
  await preview.getText(t('payment.successTitle')).waitFor();
  await preview.captureScreen('payment-success');

  await preview.openApp(route, player);
  await preview.captureScreen('payment-nothing-due');
});

test('payment with a saved card', async ({ preview, server }) => {
  const player = await server.createPlayer('Neta Bar');
  const friend = await server.createPlayer('Gil Amir');
  const booking = await player.createBooking(await player.findFreeSlot(), [friend]);
  await player.payShare(booking.id, { saveCard: true });

  await preview.openApp(`/bookings/${booking.id}/pay?cover=1`, player);
  await preview.captureScreen('payment-cover');
  await friend.payShare(booking.id);
  await clickPay(preview);
  await preview.getText(t('errors.quote_changed')).waitFor();
  await preview.captureScreen('payment-amount-changed');

  const secondBooking = await player.createBooking(await player.findFreeSlot());
  await preview.openApp(`/bookings/${secondBooking.id}/pay`, player);
  await preview.captureScreen('payment-saved-card');
  await server.devApi.put('/gateway-faults', { isDown: true });
  await clickPay(preview);
  await preview.getText(t('payment.status.charging.title')).waitFor();
  await preview.captureScreen('payment-pending');
});

test('payment for a joined seat and a covered share', async ({ preview, server }) => {
  const organiser = await server.createPlayer('Neta Bar');
  const friend = await server.createPlayer('Gil Amir');
  const stranger = await server.createPlayer('Tal Oren');
  const slot = await organiser.findFreeSlot();
  const { id, createdAt } = await organiser.createBooking(slot, [friend], { visibility: 'open' });
  await organiser.payShare(id);

  await joinGame({ client: stranger.client, path: { bookingId: id } });
  await preview.openApp(`/bookings/${id}/pay`, stranger);
  await preview.captureScreen('payment-claim');
  const form = await openCardForm(preview);
  await server.setTime(Date.parse(createdAt) + HOUR_MS);
  await submitCardForm(form, 'approved');
  await preview.getText(t('payment.returnedTitle')).waitFor();
  await preview.captureScreen('payment-returned');

  await organiser.payShare(id, { payRemainingBalance: true, expectedAmountAgorot: 18_750 });
  await preview.openApp(`/bookings/${id}/pay`, friend);
  await preview.captureScreen('payment-repayment');
});
