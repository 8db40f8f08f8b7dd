import { t } from '@/i18n';

import { test } from '../playwright/fixtures';
import { SAMPLE_PHONES } from '../testServer/TestServer';

const LONG_NAME = 'Alexandra Rosenblum-Abramovich from work';

test('booking setup', async ({ page, preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  const newPlayer = await server.createPlayer('Neta Bar');
  const slot = await noa.findFreeSlot();
  const route = `/book/${slot.id}`;
  const confirmButton = preview.getControl(t('bookingSetup.confirm'));

  await preview.breakApi(/\/quote$/, 'pending');
  await preview.openApp(route, noa);
  await preview.captureScreen('booking-setup-loading', { isLoading: true });

  await preview.breakApi(/\/quote$/, 'error');
  await preview.openApp(route, noa);
  await preview.captureScreen('booking-setup-error');
  await preview.restoreApi();

  await page.route(/\/quote\?/, async (request) => {
    const response = await request.fetch();
    const quote = await response.json();
    await request.fulfill({ response, json: { ...quote, slot: { ...slot, priceAgorot: 22_000 } } });
  });
  await preview.openApp(route, newPlayer);
  await confirmButton.waitFor();
  await preview.restoreApi();
  await confirmButton.click();
  await preview.getText(t('bookingSetup.priceChanged', { price: '' })).waitFor();
  await preview.captureScreen('booking-setup-price-changed');

  await preview.openApp(route, noa);
  for (const name of ['Dana Mizrahi', 'Omer Katz']) {
    await preview.getControl(t('bookingSetup.invitePlayer', { name })).click();
  }
  await preview.captureScreen('booking-setup');

  await preview.getControl(t('common.openSeat')).click();
  await preview.captureScreen('booking-setup-picker');

  await preview.getControl(t('bookingSetup.picker.typeNumber')).click();
  await preview.getControl(t('bookingSetup.picker.name'), 'textbox').fill(LONG_NAME);
  await preview.getControl(t('bookingSetup.picker.phone'), 'textbox').fill('03-612-3456');
  await preview.captureScreen('booking-setup-typed-number');

  await preview.getControl(t('bookingSetup.picker.add')).click();
  await confirmButton.click();
  await preview.getText(t('errors.landline_phone')).waitFor();
  await preview.captureScreen('booking-setup-bad-number');

  await preview.getControl(t('bookingSetup.removeInvitee')).click();
  await preview.getControl(t('bookingSetup.playerCount', { playerCount: 2 }), 'radio').click();
  await preview.getControl(t('bookingSetup.visibility.open'), 'radio').click();
  await preview.captureScreen('booking-setup-open');

  await preview.breakApi(/^\/bookings$/, 'error');
  await confirmButton.click();
  await preview.getText(t('bookingSetup.outcomeUnknown')).waitFor();
  await preview.restoreApi();
  await preview.setOffline(true);
  await preview.captureScreen('booking-setup-offline');
  await preview.setOffline(false);

  await newPlayer.createBooking(slot);
  await preview.openApp(route, noa);
  await preview.captureScreen('booking-setup-taken');
});
