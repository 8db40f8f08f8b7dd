import { act, waitFor } from '@testing-library/react-native';

import { listNotifications } from '@/api/generated';
import { HOUR_MS } from '@/utils/time';

import { findControl, findText, matchText, pressControl, queryText } from '../support/queries';
import { openApp, server } from '../support/realServer';

let organiser;
let friend;
let booking;

async function listPushes(device) {
  const { token } = device.pushReceiver.deviceToken;
  return (await server.devApi.get('/pushes', { params: { token } })).data.items;
}

/** Returns the friend's device, and the last push that it has got 12 hours before the deadline. */
async function receivePaymentReminder() {
  const device = await openApp('/notifications', friend);
  await pressControl('Turn on notifications');
  await waitFor(() => expect(device.pushGateway.registeredTokens).toHaveLength(1));
  await server.setTime(Date.parse(booking.holdUntil) - 12 * HOUR_MS);
  return { device, push: (await listPushes(device)).at(-1) };
}

beforeEach(async () => {
  organiser = await server.createPlayer('Neta Bar');
  friend = await server.createPlayer('Gil Amir');
  const slot = await organiser.findFreeSlot({ date: '2027-01-16' });
  booking = await organiser.createBooking(slot, [friend]);
  await organiser.payShare(booking.id);
});

test('an unpaid share gets a push 12 hours before its hold ends', async () => {
  const { push } = await receivePaymentReminder();

  expect(push.title).toMatch(matchText('Payment of ₪62.50 pending'));
});

test('a tap on the payment reminder leads to paying the share', async () => {
  const { device, push } = await receivePaymentReminder();

  act(() => device.pushReceiver.opens.emit(push.data.body));

  expect(await findControl('Accept & pay ₪62.50')).toBeOnTheScreen();
});

test('an invitation opens from the inbox behind the bell', async () => {
  await openApp('/', friend);
  await pressControl('Notifications, 1 unread');

  await pressControl('Unread · Neta Bar invited you to play');

  expect(await findControl('Accept & pay ₪62.50')).toBeOnTheScreen();
});

test('marking all as read clears the unread count', async () => {
  await openApp('/notifications', friend);

  await pressControl('Mark all as read');

  await waitFor(() => expect(queryText('1 unread')).toBeNull());
});

test('Remind puts the server’s text in the friend’s inbox', async () => {
  await openApp(`/bookings/${booking.id}`, organiser);
  await pressControl('Remind');

  await pressControl('Remind Gil');

  await findText('Sent');
  const { data } = await listNotifications({ client: friend.client });
  expect(data.items[0].title).toMatch(matchText('Neta Bar reminds you to pay ₪62.50'));
});
