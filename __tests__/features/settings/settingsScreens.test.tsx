import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDeletionQuote } from '../../../dev/fakeServer/fixtures/settings';
import { FakeDevice } from '../../../dev/standIns/FakeDevice';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { fillField, findControl, findText, pressControl } from '../../support/queries';

let server;

beforeEach(() => {
  server = createFakeServer();
  server.setResponse('GET /me/deletion-quote', buildDeletionQuote());
});

test('restores a setting whose change could not be saved', async () => {
  server.setTimedOut('PATCH /me');
  await renderScreen(server, '/settings');

  fireEvent.press(await screen.findByRole('switch', { name: /Game reminders/ }));
  await findText('This is taking too long.');

  expect(await findText('2 h before each game')).toBeOnTheScreen();
});

test('links to the system settings when notifications are denied', async () => {
  const device = new FakeDevice();
  device.pushReceiver.permission = 'denied';
  await renderScreen(server, '/settings', { device });

  await pressControl('Open Settings');

  expect(device.hasOpenedSettings).toBe(true);
});

test('offers sign-out when the profile fails to load', async () => {
  server.setError('GET /me', 503, 'service_unavailable');

  await renderScreen(server, '/settings');
  await findText('We couldn’t load this');

  expect(await findControl('Sign out')).toBeEnabled();
});

test('refuses a malformed email address', async () => {
  await renderScreen(server, '/settings/email');
  await fillField('Email address', 'noa@example');

  await pressControl('Send me a code');

  expect(await findText('Enter an address such as')).toBeOnTheScreen();
});

test('says that a seat which cannot be left is not refunded', async () => {
  server.setResponse(
    'GET /me/deletion-quote',
    buildDeletionQuote({ action: 'keep_seat', refundAgorot: 0 }),
  );

  await renderScreen(server, '/settings/delete-account');

  expect(await findText('Your ₪62.50 is not refunded.')).toBeOnTheScreen();
});

test('shows the new refund when the deletion quote has changed', async () => {
  await renderScreen(server, '/settings/delete-account');
  await pressControl('Delete my account');
  server.setError('DELETE /me', 409, 'quote_changed');
  server.setResponse('GET /me/deletion-quote', buildDeletionQuote({ refundAgorot: 3125 }));

  await pressControl('Delete for good');

  expect(await findText('refunds ₪31.25 of your ₪62.50')).toBeOnTheScreen();
});

test('disables account deletion while offline', async () => {
  const device = await renderScreen(server, '/settings/delete-account');
  await findControl('Delete my account');

  act(() => device.setOnline(false));

  expect(await findControl('Delete my account')).toBeDisabled();
});
