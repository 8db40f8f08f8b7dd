import { createSlotAlert } from '@/api/generated';
import { getLocalized, t } from '@/i18n';
import { formatDate } from '@/utils/time';

import { test } from '../playwright/fixtures';
import type { PreviewPage } from '../playwright/PreviewPage';
import { SAMPLE_PHONES } from '../testServer/TestServer';

const LEAGUE_NIGHT_DATE = '2027-01-14';

async function allowLocation({ page }: PreviewPage): Promise<void> {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 32.0853, longitude: 34.7818 });
}

test('club list', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  await preview.openApp('/clubs', noa);
  await preview.captureScreen('clubs-location-hint');

  await allowLocation(preview);
  await preview.openApp('/clubs', noa);
  await preview.captureScreen('clubs');
  await preview.getControl(t('clubs.showMap')).click();
  await preview.captureScreen('clubs-map');
  await preview.getControl(t('clubs.showList')).click();

  await preview.getControl(t('clubs.dateFilter.label')).click();
  await preview.captureScreen('clubs-date-sheet');
  await preview.getControl(formatDate(LEAGUE_NIGHT_DATE, 'long'), 'radio').click();
  await preview.getControl(new RegExp(`^${t('clubs.timeFilter.label')}$`)).click();
  await preview.getControl(t('clubs.timeFilter.presets.evening')).click();
  await preview.captureScreen('clubs-time-sheet');
  await preview.getControl(t('clubs.timeFilter.apply')).click();
  await preview.captureScreen('clubs-time-search');

  await preview.setOffline(true);
  await preview.captureScreen('clubs-offline');
  await preview.setOffline(false);

  await preview.page.getByLabel(t('clubs.search')).fill('glass');
  await preview.captureScreen('clubs-no-times');
  await preview.page.getByLabel(t('clubs.search')).fill('Metula');
  await preview.captureScreen('clubs-no-match');

  await preview.breakApi(/^\/availability/, 'error');
  await preview.openApp('/clubs', noa);
  await preview.getText(t('clubs.timesFailed')).waitFor();
  await preview.captureScreen('clubs-times-error');
  await preview.breakApi(/^\/clubs/, 'error');
  await preview.openApp('/clubs', noa);
  await preview.captureScreen('clubs-error');
  await preview.breakApi(/^\/clubs/, 'pending');
  await preview.openApp('/clubs', noa);
  await preview.captureScreen('clubs-loading', { isLoading: true });
});

test('club detail', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  const yarkon = await noa.findClub();
  await allowLocation(preview);
  await preview.openApp(`/clubs/${yarkon.id}?date=2027-01-12&fromMin=1020`, noa);
  await preview.captureScreen('club');
  await preview.setOffline(true);
  await preview.captureScreen('club-offline');
  await preview.setOffline(false);
  for (const section of ['games', 'activities', 'about'] as const) {
    await preview.getControl(new RegExp(`^${t(`clubs.sections.${section}`)}$`)).click();
    await preview.captureScreen(`club-${section}`);
  }

  const marina = await noa.findClub('Marina Padel');
  const longNames = {
    name: 'Herzliya Marina International Padel Club',
    nameHe: 'מועדון הפאדל הבינלאומי של המרינה בהרצליה',
  };
  await preview.page.route(`${server.url}/clubs/${marina.id}`, (route) =>
    route.fulfill({ json: { ...marina, ...longNames } }),
  );
  await preview.openApp(`/clubs/${marina.id}`, noa);
  await preview.getText(getLocalized(longNames, 'name')).waitFor();
  await preview.captureScreen('club-today-long-name');

  await preview.openApp(`/clubs/${yarkon.id}?date=2027-02-20`, noa);
  await preview.captureScreen('club-closed');
  await preview.breakApi(/\/slots$/, 'error');
  await preview.openApp(`/clubs/${yarkon.id}`, noa);
  await preview.getText(t('common.loadFailed')).waitFor();
  await preview.captureScreen('club-error');
  await preview.breakApi(/\/slots$/, 'pending');
  await preview.openApp(`/clubs/${yarkon.id}`, noa);
  await preview.captureScreen('club-loading', { isLoading: true });
});

test('slot alerts', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  const club = await noa.findClub('The Glass House');
  await preview.openApp('/alerts', noa);
  await preview.captureScreen('alerts-empty');

  await preview.openApp(`/clubs/${club.id}?date=${LEAGUE_NIGHT_DATE}&fromMin=900`, noa);
  await preview.getControl(t('slotAlerts.create')).click();
  await preview.captureScreen('alert-sheet');
  await preview.getControl(t('slotAlerts.confirm')).click();
  await preview.getText(t('slotAlerts.created')).waitFor();
  await preview.captureScreen('alert-created');

  for (let day = 1; day <= 9; day += 1) {
    const body = { clubIds: [club.id], date: `2027-02-0${day}`, fromMin: 1020, toMin: 1440 };
    await createSlotAlert({ client: noa.client, body });
  }
  await preview.openApp('/clubs', noa);
  await preview.getControl(t('clubs.dateFilter.label')).click();
  await preview.getControl(t('clubs.dateFilter.openCalendar')).click();
  await preview.page.locator('input[type=date]').fill('2027-02-20');
  await preview.getControl(t('slotAlerts.create')).click();
  await preview.captureScreen('alert-sheet-clubs');
  await preview.getControl(t('slotAlerts.confirm')).click();
  await preview.captureScreen('alert-limit');
  await preview.getControl(t('slotAlerts.manage')).click();
  await preview.captureScreen('alerts');
});
