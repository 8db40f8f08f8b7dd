import { t } from '@/i18n';

import { test } from '../playwright/fixtures';
import { SAMPLE_PHONES } from '../testServer/TestServer';

test('invitation', async ({ page, preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  const dana = await server.signIn(SAMPLE_PHONES.dana);
  const newPlayer = await server.createPlayer('Alexandra-Michaela Rosenblum-Abramovitch');
  const booking = await noa.createBooking(await noa.findFreeSlot(), [dana, newPlayer]);
  await noa.payShare(booking.id);
  await newPlayer.payShare(booking.id);
  const route = new URL(String(booking.invitationUrl)).pathname;

  await page.goto(server.url + route);
  await preview.captureScreen('invitation-landing-page');

  await page.goto(`${server.url}/invite/unknown`);
  await preview.captureScreen('invitation-landing-page-missing');

  await preview.openApp(route, dana);
  await preview.captureScreen('invitation');

  await preview.setOffline(true);
  await preview.captureScreen('invitation-offline');
  await preview.setOffline(false);

  await preview.getControl(t('invitation.decline')).click();
  await preview.captureScreen('invitation-decline');

  await preview.openApp(route, newPlayer);
  await preview.captureScreen('invitation-accepted');

  const slot = await newPlayer.findFreeSlot();
  const fullBooking = await newPlayer.createBooking(slot, [noa], { playerCount: 2 });
  await preview.openApp(new URL(String(fullBooking.invitationUrl)).pathname, dana);
  await preview.captureScreen('invitation-full');

  await server.setTime(booking.holdUntil);
  await preview.openApp(route, dana);
  await preview.captureScreen('invitation-expired');

  await preview.openApp('/invite/unknown', dana);
  await preview.captureScreen('invitation-missing');

  await preview.breakApi(/^\/invitations/, 'pending');
  await preview.openApp(route, dana);
  await preview.captureScreen('invitation-loading', { isLoading: true });
});
