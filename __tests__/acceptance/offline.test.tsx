import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { findActivity, registerAndPay } from '../../dev/testServer/activities';
import { readCache, waitUntilCached } from '../support/cache';
import { findControl, findText, pressControl, queryText } from '../support/queries';
import { openApp, server } from '../support/realServer';
import { signOutThroughSettings } from '../support/signIn';

let organiser;
let booking;
let device;

/** The organiser has seen one booking, on Home only. */
beforeEach(async () => {
  organiser = await server.createPlayer('Neta Bar');
  booking = await organiser.createBooking(await organiser.findFreeSlot({ date: '2027-01-15' }));
  device = await openApp('/', organiser);
  await waitUntilCached(device, '"scope":"upcoming"');
});

async function restartOffline(route, player = undefined) {
  screen.unmount();
  device.setOnline(false);
  await openApp(route, player, device);
}

test('in airplane mode My bookings loads from the cache, and Book is disabled under the banner', async () => {
  await restartOffline('/bookings');

  expect(await findText('Yarkon Padel')).toBeOnTheScreen();
  expect(await findText("You're offline")).toBeOnTheScreen();
  expect(await findControl('Book a court')).toBeDisabled();
});

test('a booking that was only seen in a list opens offline', async () => {
  await restartOffline(`/bookings/${booking.id}`);

  expect(await findText('₪0.00 of ₪250.00 paid')).toBeOnTheScreen();
});

test('statistics are readable offline without a visit to Me', async () => {
  await waitUntilCached(device, 'levelTrend');

  await restartOffline('/me');

  expect(await screen.findByLabelText('Games: 0')).toBeOnTheScreen();
});

test('an open game is readable offline without a visit to Play', async () => {
  await waitUntilCached(device, 'Nadav Stern');
  await restartOffline('/play');

  await pressControl('The Glass House');

  expect(await findText('Gal Peretz')).toBeOnTheScreen();
});

test('a registration is readable offline without a visit to its class', async () => {
  const activity = await findActivity(organiser, 'Bandeja and Smash Clinic');
  await registerAndPay(organiser, activity);
  act(() => device.pushReceiver.arrivals.emit());
  await waitUntilCached(device, '"getActivity"');
  await restartOffline('/bookings');

  await pressControl(activity.title);

  expect(await findText('Learn when to attack an overhead')).toBeOnTheScreen();
});

test('booking is enabled again on reconnect', async () => {
  await restartOffline('/bookings');

  act(() => device.setOnline(true));

  expect(await findControl('Book a court')).toBeEnabled();
});

test('the next account on the phone sees none of the cached bookings', async () => {
  act(() => router.push('/settings'));
  await signOutThroughSettings();
  await waitFor(() => expect(readCache(device)).not.toContain(booking.id));

  await restartOffline('/bookings', await server.createPlayer('Guy Amir'));

  expect(await findText('This will load as soon as you’re connected again.')).toBeOnTheScreen();
  expect(queryText('Yarkon Padel')).toBeNull();
});
