import { t } from '@/i18n';

import { test } from '../playwright/fixtures';
import { SAMPLE_PHONES } from '../testServer/TestServer';

test('payments history and saved cards', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  await preview.openApp('/payments', noa);
  await preview.captureScreen('history');
  await preview.setOffline(true);
  await preview.captureScreen('history-offline');
  await preview.setOffline(false);

  const player = await server.createPlayer('Neta Bar');
  for (const [name, route] of Object.entries({ history: '/payments', cards: '/cards' })) {
    await preview.breakApi(/payment|cards/, 'pending');
    await preview.openApp(route, player);
    await preview.captureScreen(`${name}-loading`, { isLoading: true });
    await preview.breakApi(/payment|cards/, 'error');
    await preview.openApp(route, player);
    await preview.captureScreen(`${name}-error`);
    await preview.restoreApi();
    await preview.openApp(route, player);
    await preview.captureScreen(`${name}-empty`);
  }

  const booking = await player.createBooking(await player.findFreeSlot());
  await player.payShare(booking.id, { saveCard: true });
  await server.devApi.put('/gateway-faults', { refundStatus: 'rejected' });
  await server.setTime(booking.holdUntil);
  await preview.openApp('/payments', player);
  await preview.captureScreen('history-failed-refund');
  await preview.getText(t('paymentHistory.status.refund_failed')).click();
  await preview.captureScreen('history-details');

  await preview.openApp('/cards', player);
  await preview.captureScreen('cards');
  await preview.getControl(/Visa/).click();
  await preview.captureScreen('cards-delete');
});
