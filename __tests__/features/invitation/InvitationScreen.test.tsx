import { act } from '@testing-library/react-native';

import {
  buildGuestBooking,
  buildInvitedBooking,
  INVITATION_TOKEN,
  setBookingLists,
} from '../../../dev/fakeServer/fixtures/bookings';
import { buildClub } from '../../../dev/fakeServer/fixtures/core';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { findControl, findText, pressControl, queryText } from '../../support/queries';

const API_PATH = `/invitations/${INVITATION_TOKEN}`;

let server;

function setInvitation(status, booking = buildInvitedBooking()) {
  server.setResponse(`GET ${API_PATH}`, { status, booking, shareId: booking.shares[1].id });
}

function renderInvitation() {
  return renderScreen(server, `/invite/${INVITATION_TOKEN}`);
}

beforeEach(() => {
  server = createFakeServer();
  setInvitation('available');
});

test('accepting leads to Payment', async () => {
  const booking = buildGuestBooking();
  server.setResponse(`POST ${API_PATH}/accept`, booking);
  server.setResponse(`GET /bookings/${booking.id}`, booking);
  await renderInvitation();

  await pressControl('Accept & pay ₪62.50');

  expect(await findText('Pay with')).toBeOnTheScreen();
});

test('declining returns to Home after a confirmation', async () => {
  server.setResponse(`POST ${API_PATH}/decline`, () => undefined);
  setBookingLists(server, {});
  await renderInvitation();

  await pressControl('Decline');
  await pressControl('Decline the invitation');

  expect(await findText('Invitation declined')).toBeOnTheScreen();
  expect(await findText('Book your first court')).toBeOnTheScreen();
});

test('offers open games when the last seat goes during acceptance', async () => {
  await renderInvitation();
  await findText('Omer invited you to play');
  server.setError(`POST ${API_PATH}/accept`, 409, 'game_full');
  setInvitation('full', buildGuestBooking({ userId: null, player: null, seatState: 'invited' }));

  await pressControl('Accept & pay');

  expect(await findControl('Find an open game')).toBeOnTheScreen();
});

test.each([
  ['accepted', 'pending', 'You’re in'],
  ['accepted', 'cancelled', 'This game was cancelled'],
  ['full', 'pending', 'Game is full'],
  ['closed', 'expired', 'The court was released'],
  ['closed', 'played', 'It’s too late to join'],
])('explains the status %s of a %s booking', async (status, state, expectedText) => {
  setInvitation(status, buildInvitedBooking({ state }));

  await renderInvitation();

  expect(await findText(expectedText)).toBeOnTheScreen();
  expect(queryText('Accept & pay')).toBeNull();
});

test('explains a withdrawn invitation', async () => {
  server.setError(`GET ${API_PATH}`, 404, 'not_found');

  await renderInvitation();

  expect(await findText('This invitation is no longer available')).toBeOnTheScreen();
});

test('disables both answers while offline', async () => {
  const device = await renderInvitation();
  await findControl('Decline');

  act(() => device.setOnline(false));

  expect(await findControl('Accept & pay')).toBeDisabled();
  expect(await findControl('Decline')).toBeDisabled();
});

test('opens from the unpaid share on Home', async () => {
  setBookingLists(server, { unpaid: [buildInvitedBooking()] });
  await renderScreen(server, '/');

  await pressControl('Pay');

  expect(await findText('Omer invited you to play')).toBeOnTheScreen();
});

describe('shared links', () => {
  test('a club’s link opens the club', async () => {
    const club = buildClub();
    server.setResponse(`GET /clubs/${club.id}`, club);

    await renderScreen(server, `/open/clubs/${club.id}`);

    expect(await findText('Yarkon Padel')).toBeOnTheScreen();
  });

  test('a link of an unknown kind says that it leads nowhere', async () => {
    await renderScreen(server, '/open/courts/1');

    expect(await findText('This link leads nowhere')).toBeOnTheScreen();
  });
});

test('a covered seat can be paid but not declined after the game', async () => {
  server.time = '2027-01-13T08:00:00Z';
  setInvitation('available', buildInvitedBooking({ state: 'played' }));

  await renderInvitation();

  expect(await findControl('Accept & pay ₪62.50')).toBeEnabled();
  expect(queryText('Decline')).toBeNull();
});
