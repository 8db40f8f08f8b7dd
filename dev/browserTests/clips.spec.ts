import { expect } from '@playwright/test';

import { test } from '../playwright/fixtures';
import { SAMPLE_PHONES } from '../testServer/TestServer';

test('the playback time of a clip advances', async ({ page, preview, server }) => {
  await preview.openApp('/moves', await server.signIn(SAMPLE_PHONES.noa));

  await preview.getControl('Play the clip from 21:09').click();

  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(1);
});
