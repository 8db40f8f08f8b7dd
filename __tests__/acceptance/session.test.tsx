import { act, screen, waitFor } from '@testing-library/react-native';

import { getProfile, requestSmsCode, signOut } from '@/api/generated';

import { SAMPLE_PHONES } from '../../dev/testServer/TestServer';
import { readCache, waitUntilCached } from '../support/cache';
import { fillField, findControl, findText, pressControl } from '../support/queries';
import { openApp, server } from '../support/realServer';
import {
  finishProfileSetup,
  signOutThroughSettings,
  verifyPhoneThroughScreen,
} from '../support/signIn';

async function signUp(phone) {
  await verifyPhoneThroughScreen(server, phone);
  await fillField('Your name', 'Neta Bar');
  await finishProfileSetup();
}

function waitForRevocation({ client }) {
  return waitFor(() => expect(getProfile({ client })).rejects.toMatchObject({ status: 401 }));
}

test('a link that is opened while signed out resumes after sign-in', async () => {
  await openApp('/bookings');

  await verifyPhoneThroughScreen(server, SAMPLE_PHONES.noa);

  expect(await findText('My bookings')).toBeOnTheScreen();
});

test('a new account that completes its profile sees the empty state on Home', async () => {
  await openApp('/');

  await signUp(server.generatePhone());

  expect(await findText('Book your first court')).toBeOnTheScreen();
});

test('an invitation link survives sign-in and profile setup', async () => {
  const phone = server.generatePhone();
  const organiser = await server.createPlayer('Roni Paz');
  const booking = await organiser.createBooking(await organiser.findFreeSlot(), [], {
    invitees: [{ phone, label: 'Neta' }],
  });
  await openApp(new URL(booking.shares[1].invitationUrl).pathname);

  await signUp(phone);

  expect(await findText('Roni invited you to play')).toBeOnTheScreen();
});

test('the sixth code request in an hour says how long to wait', async () => {
  const phone = server.generatePhone();
  await openApp('/');
  await Promise.all(Array.from({ length: 5 }, () => requestSmsCode({ body: { phone } })));

  await fillField('Mobile number', phone);
  await pressControl('Send me a code');

  expect(await findText('Too many codes requested. Try again in 1 h.')).toBeOnTheScreen();
});

test('Sign in with Apple prefills the name in profile setup', async () => {
  await openApp('/');

  await pressControl('Sign in with Apple');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Tamar Golan');
});

test('an Apple account verifies a phone number in Settings', async () => {
  const phone = server.generatePhone();
  await openApp('/settings');
  await pressControl('Sign in with Apple');
  await finishProfileSetup();

  await pressControl('Mobile number');
  await verifyPhoneThroughScreen(server, phone);

  expect(await findControl(phone)).toBeOnTheScreen();
});

test('sign-out revokes the session', async () => {
  const player = await server.createPlayer('Neta Bar');
  await openApp('/settings', player);

  await signOutThroughSettings();

  await waitForRevocation(player);
});

test('sign-out removes the cached profile', async () => {
  const device = await openApp('/settings', await server.createPlayer('Neta Bar'));
  await waitUntilCached(device, 'Neta Bar');

  await signOutThroughSettings();

  await waitFor(() => expect(readCache(device)).not.toContain('Neta Bar'));
});

test('an offline sign-out revokes the session once the connection returns', async () => {
  const player = await server.createPlayer('Neta Bar');
  const device = await openApp('/settings', player);
  act(() => device.setOnline(false));
  await signOutThroughSettings();

  act(() => device.setOnline(true));

  await waitForRevocation(player);
});

test('a revoked session returns to sign-in', async () => {
  const player = await server.createPlayer('Neta Bar');
  await signOut({ client: player.client });

  await openApp('/bookings', player);

  expect(await findControl('Send me a code')).toBeOnTheScreen();
});
