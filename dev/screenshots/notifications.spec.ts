import { sendPaymentReminder } from '@/api/generated';
import { getLanguage, t } from '@/i18n';

import { test } from '../playwright/fixtures';
import { SAMPLE_PHONES } from '../testServer/TestServer';

const LONG_NAME = 'Alexandra Rosenberg-Abulafia Ben Shimoni';

test('inbox and reminders', async ({ preview, server }) => {
  const friend = await server.createPlayer('Gil Amir', { language: getLanguage() });
  await preview.breakApi(/^\/notifications/, 'pending');
  await preview.openApp('/notifications', friend);
  await preview.captureScreen('inbox-loading', { isLoading: true });
  await preview.breakApi(/^\/notifications/, 'error');
  await preview.openApp('/notifications', friend);
  await preview.captureScreen('inbox-error');
  await preview.restoreApi();
  await preview.openApp('/notifications', friend);
  await preview.captureScreen('inbox-empty');

  const organiser = await server.createPlayer(LONG_NAME);
  const secondFriend = await server.createPlayer('מאיה טל');
  const { id } = await organiser.createBooking(await organiser.findFreeSlot(), [], {
    invitees: [
      { userId: friend.user.id },
      { userId: secondFriend.user.id },
      { phone: server.generatePhone(), label: LONG_NAME },
    ],
  });
  await sendPaymentReminder({
    client: organiser.client,
    path: { id },
    body: { userId: friend.user.id },
  });
  await preview.openApp('/notifications', friend);
  await preview.captureScreen('inbox-long-name');

  await preview.openApp(`/bookings/${id}`, organiser);
  await preview.getControl(t('notifications.remind.action')).click();
  await preview.captureScreen('remind');
  await preview.getControl(/מאיה/).click();
  await preview.getControl(/Gil/).click();
  await preview.getText(t('notifications.remind.rateLimited')).waitFor();
  await preview.captureScreen('remind-sent');

  // A notification is stored in its recipient's language, and the sample players' is English.
  const recipient = getLanguage() === 'en' ? await server.signIn(SAMPLE_PHONES.noa) : friend;
  await preview.openApp('/notifications', recipient);
  await preview.getControl(t('notifications.permission.allow')).click();
  await preview.captureScreen('inbox');
  await preview.setOffline(true);
  await preview.captureScreen('inbox-offline');
});
