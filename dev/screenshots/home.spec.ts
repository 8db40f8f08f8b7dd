import { t } from '@/i18n';

import { test } from '../playwright/fixtures';
import { holdRebookingSlots } from '../testServer/rebooking';
import { SAMPLE_PHONES } from '../testServer/TestServer';

test('home', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  await preview.openApp('/', noa);
  await preview.captureScreen('home');

  await preview.getControl(t('rebooking.bookAgain')).scrollIntoViewIfNeeded();
  await preview.captureScreen('home-book-again');

  await holdRebookingSlots(server, noa);
  await preview.getControl(t('rebooking.bookAgain')).click();
  await preview.getText(t('rebooking.timeTaken')).waitFor();
  await preview.captureScreen('home-book-again-alternatives');

  const newPlayer = await server.createPlayer('Neta Bar');
  await preview.openApp('/', newPlayer);
  await preview.captureScreen('home-empty');

  await preview.setOffline(true);
  await preview.captureScreen('home-offline');
  await preview.setOffline(false);

  await preview.breakApi(/^\/bookings/, 'error');
  await preview.openApp('/', newPlayer);
  await preview.captureScreen('home-error');

  await preview.breakApi(/^\/bookings/, 'pending');
  await preview.openApp('/', newPlayer);
  await preview.captureScreen('home-loading', { isLoading: true });
});
