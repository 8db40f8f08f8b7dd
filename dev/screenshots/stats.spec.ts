import { t } from '@/i18n';

import { buildStats } from '../fakeServer/fixtures/results';
import { test } from '../playwright/fixtures';
import { SAMPLE_PHONES } from '../testServer/TestServer';

/** The statistics of 500 results, of which the server returns 40 points. */
function buildLongHistory() {
  const levelTrend = Array.from({ length: 40 }, (_, index) => ({
    time: new Date(Date.UTC(2023, 9 + index, 5)).toISOString(),
    level: Math.round(20 + 0.7 * index + 3 * Math.sin(index)) / 10,
  }));
  return buildStats({
    gamesPlayed: 500,
    recentResults: [],
    levelTrend,
    level: levelTrend.at(-1).level,
  });
}

test('me', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  await preview.openApp('/me', noa);
  await preview.captureScreen('me');

  await preview.getControl(t('stats.levelTrend'), 'slider').click();
  await preview.captureScreen('me-chart-value');

  await preview.setOffline(true);
  await preview.getControl(t('stats.menu.settings')).scrollIntoViewIfNeeded();
  await preview.captureScreen('me-menu-offline');
  await preview.setOffline(false);

  await preview.openApp('/me', await server.createPlayer('Neta Bar'));
  await preview.captureScreen('me-empty');

  await preview.page.route(`${server.url}/stats`, (route) =>
    route.fulfill({ json: buildLongHistory() }),
  );
  await preview.openApp('/me', noa);
  await preview.captureScreen('me-500-results');

  for (const fault of ['error', 'pending']) {
    await preview.breakApi(/^\/stats/, fault);
    await preview.openApp('/me', noa);
    await preview.captureScreen(`me-${fault}`, { isLoading: fault === 'pending' });
  }
});
