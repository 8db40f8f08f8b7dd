import { listBookings } from '@/api/generated';
import { t } from '@/i18n';

import { test } from '../playwright/fixtures';
import { SAMPLE_PHONES } from '../testServer/TestServer';

test('chat', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  const { data } = await listBookings({ client: noa.client, query: { scope: 'upcoming' } });
  const [chatRoute, emptyChatRoute] = data.items.map(({ id }) => `/bookings/${id}/chat`);
  const messageField = preview.getControl(t('chat.message'), 'textbox');
  await preview.openApp(chatRoute, noa);
  await preview.captureScreen('chat');

  await preview.breakApi(/messages$/, 'error');
  await messageField.fill('Running five minutes late');
  await preview.getControl(t('chat.send')).click();
  await preview.getText(t('chat.notSent')).waitFor();
  await preview.captureScreen('chat-failed-message');

  await messageField.fill('Vamos! '.repeat(150));
  await preview.setOffline(true);
  await preview.captureScreen('chat-offline-too-long');
  await preview.setOffline(false);

  await preview.openApp(chatRoute, noa);
  await preview.captureScreen('chat-error');

  await preview.breakApi(/messages$/, 'pending');
  await preview.openApp(chatRoute, noa);
  await preview.captureScreen('chat-loading', { isLoading: true });

  await preview.restoreApi();
  await preview.openApp(emptyChatRoute, noa);
  await preview.captureScreen('chat-empty');

  await preview.openApp(chatRoute, await server.createPlayer('Neta Bar'));
  await preview.captureScreen('chat-no-access');
});
