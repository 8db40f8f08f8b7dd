import { getLocalized, t } from '@/i18n';

import { test } from '../playwright/fixtures';
import { findActivity } from '../testServer/activities';
import { SAMPLE_PHONES } from '../testServer/TestServer';

const LIST_ROUTE = '/play?section=activities';

test('the list of activities', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  await preview.openApp(LIST_ROUTE, noa);
  await preview.captureScreen('activities');

  await preview.getControl(t('activities.filters.tournament')).click();
  await preview.captureScreen('activities-tournaments');

  await preview.setOffline(true);
  await preview.captureScreen('activities-offline');
  await preview.setOffline(false);

  const clubWithoutActivities = await noa.findClub('Negev Smash');
  await preview.openApp(`/clubs/${clubWithoutActivities.id}?section=activities`, noa);
  await preview.captureScreen('activities-empty');

  const glassHouse = await noa.findClub('The Glass House');
  await preview.openApp(`/clubs/${glassHouse.id}?section=activities`, noa);
  await preview.getControl(t('activities.filters.tournament')).click();
  await preview.getControl(t('activities.filters.ownLevel')).click();
  await preview.captureScreen('activities-no-matches');

  const { id } = await findActivity(noa, 'Try Padel');
  for (const [name, route] of Object.entries({
    activities: LIST_ROUTE,
    activity: `/activities/${id}`,
  })) {
    await preview.breakApi(/^\/activities/, 'error');
    await preview.openApp(route, noa);
    await preview.captureScreen(`${name}-error`);

    await preview.breakApi(/^\/activities/, 'pending');
    await preview.openApp(route, noa);
    await preview.captureScreen(`${name}-loading`, { isLoading: true });
  }
});

test('registering for a class', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  const titlesByName = {
    'activity-full': 'Padel Basics',
    'activity-level': 'Advanced Match Tactics',
    activity: 'Defending off the Glass',
  };
  for (const [name, title] of Object.entries(titlesByName)) {
    await preview.openApp(`/activities/${(await findActivity(noa, title)).id}`, noa);
    await preview.captureScreen(name);
  }

  await preview.getControl(t('activities.register')).click();
  await preview.getText(t('payment.payWith')).waitFor();
  await preview.captureScreen('activity-payment');

  await preview.getControl(t('common.close')).click();
  await preview.captureScreen('activity-held');
});

test('cancelling a registration', async ({ preview, server }) => {
  const noa = await server.signIn(SAMPLE_PHONES.noa);
  const activity = await findActivity(noa, 'Bandeja and Smash Clinic');
  await server.setTime('2027-01-10T22:00:00+02:00');
  await preview.openApp('/bookings', noa);
  await preview.captureScreen('activity-registrations');

  await preview.getControl(getLocalized(activity, 'title')).click();
  await preview.getControl(t('activities.sections.players'), 'radio').click();
  await preview.captureScreen('activity-players');

  await preview.getControl(t('activities.sections.about'), 'radio').click();
  await preview.captureScreen('activity-registered');

  await preview.getControl(t('activities.cancel.action')).click();
  await preview.captureScreen('activity-cancel');

  await preview.getControl(t('activities.cancel.confirm', { amount: '' })).click();
  await preview.getText(t('activities.cancellationReason.cancelled')).waitFor();
  await preview.captureScreen('activity-cancelled');
});
