import { t } from '@/i18n';

import { test } from '../playwright/fixtures';
import { clickPay, openCardForm, submitCardForm } from '../playwright/payment';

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
