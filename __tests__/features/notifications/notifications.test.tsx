import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  buildBooking,
  buildPage,
  buildPaidShare,
  buildShare,
  DANA,
  NOA,
} from '../../../dev/fakeServer/fixtures/core';
import { buildInbox, buildNotification } from '../../../dev/fakeServer/fixtures/notifications';
import { FakeDevice } from '../../../dev/standIns/FakeDevice';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { findControl, findText, pressControl, queryText } from '../../support/queries';

const PUSH = { notificationId: buildNotification().id, route: '/payments' };
const MARK_READ = `POST /notifications/${PUSH.notificationId}/read`;
const BOOKING_PATH = `/bookings/${buildBooking().id}`;

let server;
let device;

beforeEach(() => {
  device = new FakeDevice();
  server = createFakeServer();
  server.setResponse('GET /notifications', buildInbox([buildNotification()]));
  server.setResponse('GET /payments', buildPage([]));
  server.setResponse(`GET ${BOOKING_PATH}`, buildBooking());
  server.setResponse(`POST ${BOOKING_PATH}/reminders`);
  server.setResponse('PUT /me/push-token');
});

describe('the bell', () => {
  test('shows the unread count', async () => {
    await renderScreen(server, '/');

    expect(await findControl('Notifications, 1 unread')).toBeOnTheScreen();
  });

  test('updates when a push arrives', async () => {
    await renderScreen(server, '/', { device });
    await findControl('Notifications, 1 unread');
    server.setResponse('GET /notifications', { ...buildInbox([]), unreadCount: 2 });

    device.pushReceiver.arrivals.emit();

    expect(await findControl('Notifications, 2 unread')).toBeOnTheScreen();
  });
});

describe('a tap on a push', () => {
  test('opens its screen from a cold start', async () => {
    device.pushReceiver.launchPush = PUSH;

    await renderScreen(server, '/', { device });

    expect(await findText('No payments yet')).toBeOnTheScreen();
  });

  test('marks its notification read', async () => {
    await renderScreen(server, '/notifications', { device });

    act(() => device.pushReceiver.opens.emit(PUSH));

    await waitFor(() => expect(server.listRequests(MARK_READ)).toHaveLength(1));
  });

  test('opens a tab without stacking it on other screens', async () => {
    await renderScreen(server, '/notifications', { device });

    act(() => device.pushReceiver.opens.emit({ ...PUSH, route: '/play' }));

    await findControl('Play', 'tab', { selected: true });
    expect(router.canDismiss()).toBe(false);
  });
});

describe('the permission', () => {
  test('is not requested at launch', async () => {
    await renderScreen(server, '/notifications', { device });

    await findControl('Turn on notifications');

    expect(device.pushReceiver.permission).toBe('undetermined');
  });

  test('registers the device once it is granted', async () => {
    await renderScreen(server, '/notifications', { device });

    await pressControl('Turn on notifications');

    await waitFor(() =>
      expect(device.pushGateway.registeredTokens).toEqual([device.pushReceiver.deviceToken]),
    );
  });

  test('leaves the inbox working on a device without a token', async () => {
    Object.assign(device.pushReceiver, { permission: 'granted', deviceToken: null });

    await renderScreen(server, '/notifications', { device });

    expect(await findText('₪62.50 refunded')).toBeOnTheScreen();
    expect(device.pushGateway.registeredTokens).toEqual([]);
  });

  test('links to the phone’s Settings after a denial', async () => {
    device.pushReceiver.permission = 'denied';
    await renderScreen(server, '/notifications', { device });

    await pressControl('Open Settings');

    expect(device.hasOpenedSettings).toBe(true);
  });
});

describe('Remind', () => {
  async function openRemindSheet() {
    await renderScreen(server, BOOKING_PATH, { device });
    await pressControl('Remind');
  }

  test('sends a payment reminder through the push gateway', async () => {
    await openRemindSheet();

    await pressControl('Remind Dana');

    await findText('Sent');
    expect(device.pushGateway.sentPushes).toEqual([
      { userId: DANA.id, payload: { type: 'payment_reminder', bookingId: buildBooking().id } },
    ]);
  });

  test('explains the rate limit', async () => {
    server.setError(`POST ${BOOKING_PATH}/reminders`, 429, 'rate_limited');
    await openRemindSheet();

    await pressControl('Remind Dana');

    expect(await findText('Too soon for another reminder')).toBeOnTheScreen();
  });

  test('shares the link of an invitee who is known only by phone number', async () => {
    const invitationUrl = 'https://reva.test/invite/seat-token';
    const invitee = buildShare(null, { seatState: 'invited', label: 'Shir', invitationUrl });
    const booking = buildBooking({ shares: [buildPaidShare(NOA), invitee] });
    server.setResponse(`GET ${BOOKING_PATH}`, booking);
    await openRemindSheet();

    await pressControl('Share a reminder with Shir');

    expect(device.sharedTexts).toEqual([expect.stringContaining(invitationUrl)]);
  });

  test('is absent while no other player owes money', async () => {
    const booking = buildBooking({ shares: [buildShare(NOA), buildShare(null)] });
    server.setResponse(`GET ${BOOKING_PATH}`, booking);

    await renderScreen(server, BOOKING_PATH);

    await findText('Open seat');
    expect(queryText('Remind')).toBeNull();
  });
});
