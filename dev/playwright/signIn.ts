import { t } from '@/i18n';

import type { TestServer } from '../testServer/TestServer';
import type { PreviewPage } from './PreviewPage';

export async function requestSmsCode(preview: PreviewPage, phone: string): Promise<void> {
  await preview.getControl(t('auth.phone'), 'textbox').fill(phone);
  await preview.getControl(t('auth.sendCode')).click();
}

export async function enterSmsCode(
  preview: PreviewPage,
  server: TestServer,
  phone: string,
): Promise<void> {
  const codeInput = preview.getControl(t('auth.code'), 'textbox');
  await codeInput.waitFor();
  await codeInput.fill(await server.readSmsCode(phone));
}

/** Takes a new player from the sign-in screen to the end of profile setup. */
export async function signUp(
  preview: PreviewPage,
  server: TestServer,
  phone: string,
  displayName: string,
): Promise<void> {
  await requestSmsCode(preview, phone);
  await enterSmsCode(preview, server, phone);
  await preview.getControl(t('profile.displayName'), 'textbox').fill(displayName);
  await preview.getControl(t('profile.chooseCity')).click();
  await preview.getControl(/Tel Aviv|תל אביב/, 'radio').click();
  await preview.getControl(t('common.continue')).click();
  await preview.getText(t('profile.availability')).waitFor();
  await preview.getControl(t('common.continue')).click();
  await preview.getControl(t('profile.finish')).click();
}
