import { t } from '@/i18n';
import { joinDetails } from '@/utils/text';
import { formatWeekday } from '@/utils/time';

import { test } from '../playwright/fixtures';
import { enterSmsCode, requestSmsCode } from '../playwright/signIn';

test('sign-in and profile setup', async ({ preview, server }) => {
  const phone = server.generatePhone();
  await preview.openApp('/');
  await preview.captureScreen('sign-in');
  await preview.setOffline(true);
  await preview.captureScreen('sign-in-offline');
  await preview.setOffline(false);
  await requestSmsCode(preview, '03-555-0101');
  await preview.captureScreen('sign-in-landline');

  await requestSmsCode(preview, phone);
  await preview.getControl(t('auth.code'), 'textbox').fill('123');
  await preview.captureScreen('sign-in-code');
  await preview.getControl(t('auth.code'), 'textbox').fill('123 456');
  await preview.captureScreen('sign-in-wrong-code');
  await enterSmsCode(preview, server, phone);

  await preview.getControl(t('common.continue')).click();
  await preview.captureScreen('profile-setup-invalid');
  await preview.getControl(t('profile.displayName'), 'textbox').fill('Neta Bar');
  await preview.getControl(t('profile.chooseCity')).click();
  await preview.getControl(t('profile.searchCities'), 'textbox').fill('ram');
  await preview.captureScreen('profile-setup-city');
  await preview.getControl(/Ramat Gan|רמת גן/, 'radio').click();
  await preview.captureScreen('profile-setup-identity');

  await preview.getControl(t('common.continue')).click();
  for (const weekday of [2, 4, 6]) {
    const name = joinDetails(formatWeekday(weekday, 'weekday'), t('profile.periods.evening'));
    await preview.getControl(name, 'checkbox').click();
  }
  await preview.getControl(t('profile.exactHours')).click();
  await preview.getControl(t('profile.addHours')).click();
  await preview.getControl(t('profile.endLater')).click({ clickCount: 6 });
  await preview.captureScreen('profile-hours-editor');
  await preview.getControl(t('profile.useHours')).click();
  await preview.captureScreen('profile-hours');
  await preview.getControl(t('common.done')).click();
  await preview.captureScreen('profile-setup-game');

  await preview.getControl(t('common.continue')).click();
  await preview.captureScreen('profile-setup-reminders');
});
