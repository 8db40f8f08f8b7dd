import { t } from '@/i18n';

import { test } from '../playwright/fixtures';
import { SAMPLE_PHONES } from '../testServer/TestServer';

test('my moves', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  await preview.openApp('/moves', noa);
  await preview.captureScreen('moves');

  await preview.getControl(/21:09/).click();
  await preview.captureScreen('moves-player');
  await preview.getControl(t('common.close')).click();

  await preview.setOffline(true);
  await preview.captureScreen('moves-offline');
  await preview.setOffline(false);

  await preview.breakApi(/video\.mp4/, 'error');
  await preview.getControl(/20:46/).click();
  await preview.getText(t('clips.playbackFailed')).waitFor();
  await preview.captureScreen('moves-player-failed');

  await preview.breakApi(/^\/clips/, 'error');
  await preview.openApp('/moves', noa);
  await preview.captureScreen('moves-error');

  await preview.breakApi(/^\/clips/, 'pending');
  await preview.openApp('/moves', noa);
  await preview.captureScreen('moves-loading', { isLoading: true });

  await preview.restoreApi();
  await preview.openApp('/moves', await server.createPlayer('Neta Bar'));
  await preview.captureScreen('moves-empty');
});
