import { t } from '@/i18n';

import { test } from '../playwright/fixtures';
import { SAMPLE_PHONES } from '../testServer/TestServer';

test('matches', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  await preview.openApp('/matches', noa);
  await preview.captureScreen('matches');

  await preview.getControl(t('partners.section.saved'), 'radio').click();
  await preview.getText('Shir Oz').waitFor();
  await preview.setOffline(true);
  await preview.captureScreen('matches-saved-offline');
  await preview.setOffline(false);

  await preview.getText('Shir Oz').click();
  await preview.captureScreen('player');

  const name = 'Alexandrina-Konstantina Rosenblum-Azulay';
  await server.createPlayer(name);
  await preview.openApp('/matches', await server.createPlayer('Neta Bar'));
  await preview.captureScreen('matches-no-availability');
  await preview.getText(name).click();
  await preview.captureScreen('player-long-name');

  const profile = { level: 7, style: 'defensive', homeCity: 'eilat' } as const;
  await preview.openApp('/matches', await server.createPlayer('Uri Paz', profile));
  await preview.captureScreen('matches-empty');
  await preview.getControl(t('partners.section.saved'), 'radio').click();
  await preview.captureScreen('matches-saved-empty');

  await preview.breakApi(/^\/partners/, 'pending');
  await preview.openApp('/matches', noa);
  await preview.captureScreen('matches-loading', { isLoading: true });

  await preview.breakApi(/^\/partners/, 'error');
  await preview.getControl(t('partners.section.saved'), 'radio').click();
  await preview.captureScreen('matches-error');
});
