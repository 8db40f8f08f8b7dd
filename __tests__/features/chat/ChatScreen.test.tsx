import { act, screen, waitFor } from '@testing-library/react-native';

import { buildMessage } from '../../../dev/fakeServer/fixtures/chat';
import { buildBooking, buildPage, NOA } from '../../../dev/fakeServer/fixtures/core';
import { waitUntilCached } from '../../support/cache';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { fillField, findControl, findText, pressControl, queryText } from '../../support/queries';

const BOOKING_PATH = `/bookings/${buildBooking().id}`;
const LIST_ROUTE = `GET ${BOOKING_PATH}/messages`;
const SEND_ROUTE = `POST ${BOOKING_PATH}/messages`;
const READ_MARKER_ROUTE = `PUT ${BOOKING_PATH}/chat/read-marker`;
const LATEST_MESSAGE = buildMessage();

let server;

beforeEach(() => {
  server = createFakeServer();
  server.setResponse(`GET ${BOOKING_PATH}`, buildBooking());
  server.setResponse(LIST_ROUTE, buildPage([LATEST_MESSAGE]));
});

function renderChat(options) {
  return renderScreen(server, `${BOOKING_PATH}/chat`, options);
}

async function sendText(text) {
  await fillField('Message', text);
  await pressControl('Send');
}

async function renderFailedMessage(text) {
  server.setTimedOut(SEND_ROUTE);
  const device = await renderChat();
  await sendText(text);
  await findText('This is taking too long');
  return device;
}

function listSentKeys() {
  return server.listRequests(SEND_ROUTE).map(({ headers }) => headers['Idempotency-Key']);
}

test('marks the latest message as read', async () => {
  await renderChat();

  await waitFor(() =>
    expect(server.listRequests(READ_MARKER_ROUTE)).toMatchObject([
      { body: { messageId: LATEST_MESSAGE.id } },
    ]),
  );
});

test('loads earlier messages', async () => {
  const earlierPage = buildPage([buildMessage({ text: 'First message' })]);
  server.setResponse(LIST_ROUTE, ({ query }) =>
    query.cursor ? earlierPage : buildPage([LATEST_MESSAGE], '7'),
  );
  await renderChat();

  await pressControl('Load earlier messages');

  expect(await findText('First message')).toBeOnTheScreen();
});

test('shows a message while it is being sent', async () => {
  server.setPending(SEND_ROUTE);
  await renderChat();

  await sendText('On my way');

  expect(await findText('Sending…')).toBeOnTheScreen();
});

test('retries a failed message with the same idempotency key', async () => {
  await renderFailedMessage('On my way');
  const [key] = listSentKeys();

  await pressControl('Try again');

  await waitFor(() => expect(listSentKeys()).toEqual([expect.any(String), key]));
});

test('shows a message once if the server stored it despite a timeout', async () => {
  await renderFailedMessage('On my way');
  const stored = buildMessage({
    author: NOA,
    text: 'On my way',
    idempotencyKey: listSentKeys()[0],
  });
  server.setResponse(LIST_ROUTE, buildPage([stored]));

  server.emitEvent(`/live${BOOKING_PATH}`, {
    type: 'message.created',
    bookingId: stored.bookingId,
    messageId: stored.id,
  });

  await waitFor(() => expect(queryText('Not sent')).not.toBeOnTheScreen());
  expect(screen.getAllByText('On my way')).toHaveLength(1);
});

test('keeps a failed message after a restart', async () => {
  const device = await renderFailedMessage('On my way');
  await waitUntilCached(device, 'On my way');
  screen.unmount();

  await renderChat({ device });

  expect(await findText('On my way')).toBeOnTheScreen();
});

test('deletes a failed message on request', async () => {
  await renderFailedMessage('On my way');

  await pressControl('Delete');

  await waitFor(() => expect(queryText('On my way')).not.toBeOnTheScreen());
});

test('states the rate limit when it refuses a message', async () => {
  server.setError(SEND_ROUTE, 429, 'rate_limited');
  await renderChat();

  await sendText('On my way');

  expect(await findText('up to 20 messages a minute')).toBeOnTheScreen();
});

test('refuses a message above the length limit', async () => {
  await renderChat();

  await fillField('Message', 'a'.repeat(1001));

  expect(await findText('up to 1000 characters')).toBeOnTheScreen();
  expect(await findControl('Send')).toBeDisabled();
});

test('disables sending while offline', async () => {
  const device = await renderChat();
  await fillField('Message', 'On my way');

  act(() => device.setOnline(false));

  expect(await findControl('Send')).toBeDisabled();
});

test('asks a phone invitee to accept first', async () => {
  server.setError(LIST_ROUTE, 409, 'chat_requires_acceptance');

  await renderChat();

  expect(await findText('Accept the invitation to join the chat')).toBeOnTheScreen();
});

test('stops refetching once the socket has reported lost access', async () => {
  await renderChat();
  await findText(LATEST_MESSAGE.text);
  const [socket] = server.listOpenSockets(`/live${BOOKING_PATH}`);
  server.setError(LIST_ROUTE, 404, 'not_found');
  await act(async () => socket.close(4404));
  await findText('You’re not in this game any more.');
  const requestCount = server.listRequests(LIST_ROUTE).length;

  await act(async () => socket.close(4404));

  expect(server.listRequests(LIST_ROUTE)).toHaveLength(requestCount);
});
