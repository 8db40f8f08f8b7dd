import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { SignInResult } from '@/api/generated';
import { MAX_LABEL_FONT_SCALE } from '@/constants/theme';
import { getLanguage, t } from '@/i18n';
import { SESSION_STORAGE_KEY } from '@/stores/session';

import { API_URL_STORAGE_KEY } from '../preview/storageKeys';
import { serializeSession } from '../standIns/storedSession';
import type { TestServer } from '../testServer/TestServer';
import { listScreenDefects } from './screenAudit';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const DISPLAYS = [
  { suffix: '320', width: 320, height: 568, fontScale: 1, insets: { top: 20, bottom: 0 } },
  // At the cap itself, capped labels and other text have the same scale.
  {
    suffix: 'large-text',
    width: 375,
    height: 812,
    fontScale: MAX_LABEL_FONT_SCALE,
    insets: { top: 44, bottom: 34 },
  },
  { suffix: '390', width: 390, height: 844, fontScale: 1, insets: { top: 47, bottom: 34 } },
];
const LAYOUT_DELAY_MS = 350;

/** The browser preview in one window. */
export class PreviewPage {
  constructor(
    readonly page: Page,
    private readonly server: TestServer,
  ) {}

  /** Starts the app at `route` with empty storage, signed in as `player` if one is given. */
  async openApp(route: string, player?: SignInResult): Promise<void> {
    const entries = {
      [API_URL_STORAGE_KEY]: this.server.url,
      ...(player && { [SESSION_STORAGE_KEY]: serializeSession(player) }),
    };
    // Storage belongs to the origin, so it is written from a page of that origin without the app.
    await this.page.route(
      '/blank',
      (request) => request.fulfill({ contentType: 'text/html', body: '' }),
      { times: 1 },
    );
    await this.page.goto('/blank');
    await this.page.evaluate((values) => {
      localStorage.clear();
      Object.assign(localStorage, values);
    }, entries);
    await this.page.goto(route);
    await this.page.getByRole('button').first().waitFor();
  }

  /** Screens below the current one stay in the page, so the last visible match is the one on top. */
  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
    return this.page.getByRole(role, { name }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  /** Makes the API's paths that match `pattern` hang or answer 503, until `restoreApi`. */
  async breakApi(pattern: RegExp, fault: 'pending' | 'error'): Promise<void> {
    await this.page.route(
      (url) => url.origin === this.server.url && pattern.test(url.pathname),
      async (route) => {
        if (fault === 'pending') return;
        await route.fulfill({ status: 503, json: { code: 'service_unavailable', message: '' } });
      },
    );
  }

  async restoreApi(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Audits the screen on each display and saves it as `<name>.<language>.<suffix>.png`. */
  async captureScreen(name: string, { isLoading = false } = {}): Promise<void> {
    const skeletons = this.page.getByRole('progressbar', { name: t('common.loading') });
    if (!isLoading) await expect(skeletons).toHaveCount(0);
    const devTools = await this.page.context().newCDPSession(this.page);
    for (const { suffix, width, height, fontScale, insets } of DISPLAYS) {
      await this.page.evaluate(
        (value) => document.body.style.setProperty('--font-scale', value),
        String(fontScale),
      );
      await this.page.setViewportSize({ width, height });
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await this.page.waitForTimeout(LAYOUT_DELAY_MS);
      const fileName = `${name}.${getLanguage()}.${suffix}.png`;
      await this.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      expect.soft(await listScreenDefects(this.page), `Defects in ${fileName}`).toEqual([]);
    }
  }
}
