import { test as base } from '@playwright/test';

import { i18n } from '@/i18n';

import { TestServer } from '../testServer/TestServer';
import { PreviewPage } from './PreviewPage';

/** Each test gets its own server. `t` translates into the language of the test's project. */
export const test = base.extend<{ server: TestServer; preview: PreviewPage }>({
  server: async ({ locale }, provide) => {
    await i18n.changeLanguage(locale);
    const server = await TestServer.start();
    await provide(server);
    await server.stop();
  },
  preview: ({ page, server }, provide) => provide(new PreviewPage(page, server)),
});
