import { t } from '@/i18n';

import { test } from '../playwright/fixtures';
import { SAMPLE_PHONES } from '../testServer/TestServer';

const LONG_NAME = 'Alexandra Rosenberg-Abramovich Ben Haim';

test('settings, moderation and account deletion', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  const goBack = (): Promise<void> => preview.getControl(t('common.back')).click();
  await preview.openApp('/settings', noa);
  await preview.captureScreen('settings');
  await preview.getControl(t('settings.deletion.title')).scrollIntoViewIfNeeded();
  await preview.setOffline(true);
  await preview.captureScreen('settings-offline');
  await preview.setOffline(false);

  await preview.getControl(t('profile.editTitle')).click();
  await preview.getControl(t('profile.displayName'), 'textbox').fill(LONG_NAME);
  await preview.captureScreen('profile-edit');
  await goBack();
  await preview.captureScreen('profile-discard');
  await preview.getControl(t('profile.discard.confirm')).click();

  const rowLabelsByScreen = {
    'settings-phone': t('auth.phone'),
    'settings-email': t('settings.email.title'),
    'blocked-players-empty': t('moderation.blockedPlayers'),
  };
  for (const [screenName, rowLabel] of Object.entries(rowLabelsByScreen)) {
    await preview.getControl(rowLabel).click();
    await preview.captureScreen(screenName);
    await goBack();
  }
  await preview.getControl(t('settings.signOut')).click();
  await preview.captureScreen('settings-sign-out');

  await preview.openApp(`/players/${(await server.createPlayer(LONG_NAME)).user.id}`, noa);
  await preview.getControl(t('partners.profile.moderate')).click();
  await preview.captureScreen('moderation-menu');
  await preview.getControl(t('moderation.reportHint')).click();
  await preview.getControl(t('moderation.reasons.spam'), 'radio').click();
  await preview.captureScreen('moderation-report');
  await preview.getControl(t('moderation.sendReport')).click();
  await preview.captureScreen('moderation-report-sent');
  await preview.getControl(t('moderation.blockHint')).click();
  await preview.captureScreen('moderation-block');
  await preview.getControl(t('moderation.confirmBlock')).click();
  await preview.getControl(t('moderation.confirmBlock')).waitFor({ state: 'hidden' });
  await preview.openApp('/settings/blocked', noa);
  await preview.captureScreen('blocked-players');

  await preview.openApp('/settings/delete-account', noa);
  await preview.captureScreen('delete-account');
  await preview.getControl(t('settings.deletion.submit')).click();
  await preview.captureScreen('delete-account-confirmation');
  await preview.openApp('/settings/delete-account', await server.createPlayer('Neta Bar'));
  await preview.captureScreen('delete-account-no-games');

  await preview.breakApi(/^\/me$/, 'error');
  await preview.openApp('/settings', noa);
  await preview.captureScreen('settings-error');
  await preview.breakApi(/^\/me$/, 'pending');
  await preview.openApp('/profile', noa);
  await preview.captureScreen('profile-loading', { isLoading: true });
});
