import { t } from '@/i18n';

import { test } from '../playwright/fixtures';
import { SAMPLE_PHONES } from '../testServer/TestServer';

test('my bookings', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  await preview.openApp('/bookings', noa);
  await preview.captureScreen('my-bookings');

  await preview.getControl(t('myBookings.scope.past'), 'radio').click();
  await preview.captureScreen('my-bookings-past');

  await preview.setOffline(true);
  await preview.captureScreen('my-bookings-offline');
  await preview.setOffline(false);

  await preview.breakApi(/^\/bookings/, 'error');
  await preview.openApp('/bookings', noa);
  await preview.captureScreen('my-bookings-error');

  await preview.breakApi(/^\/bookings/, 'pending');
  await preview.openApp('/bookings', noa);
  await preview.captureScreen('my-bookings-loading', { isLoading: true });

  await preview.restoreApi();
  await preview.openApp('/bookings', await server.createPlayer('Neta Bar'));
  await preview.captureScreen('my-bookings-empty');
});
