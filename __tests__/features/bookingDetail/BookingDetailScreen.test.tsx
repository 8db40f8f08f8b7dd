import { act, screen, waitFor } from '@testing-library/react-native';

import { useBookingDraftStore } from '@/stores/bookingDraft';

import {
  buildCancellationQuote,
  buildRefundBreakdown,
  buildRefundLine,
} from '../../../dev/fakeServer/fixtures/bookingChanges';
import { setBookingLists } from '../../../dev/fakeServer/fixtures/bookings';
import {
  buildBooking,
  buildClub,
  buildPaidShare,
  buildShare,
  buildSlot,
  DANA,
  ELI,
  NOA,
  OMER,
} from '../../../dev/fakeServer/fixtures/core';
import { freezeDeviceClock } from '../../support/clock';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { findControl, findText, pressControl, queryText } from '../../support/queries';
import { findSeat } from '../../support/seats';

const BOOKING = buildBooking();
const PATH = `/bookings/${BOOKING.id}`;

let server;

beforeEach(() => {
  server = createFakeServer();
  server.setResponse(`POST ${PATH}/change-quotes`, buildCancellationQuote());
});

async function openBooking(overrides = {}) {
  server.setResponse(`GET ${PATH}`, buildBooking(overrides));
  const device = await renderScreen(server, PATH);
  await findText('Yarkon Padel · Court 1');
  return device;
}

function openAsGuest(ownShare) {
  const shares = [buildPaidShare(OMER), buildShare(NOA, ownShare)];
  return openBooking({ organiserId: OMER.id, invitationUrl: null, shares });
}

function setBreakdown(shareBreakdown) {
  server.setResponse(`GET ${PATH}/breakdown`, { shares: [shareBreakdown] });
}

async function emitBookingUpdate() {
  await waitFor(() => expect(server.listOpenSockets(`/live${PATH}`)).toHaveLength(1));
  act(() => server.emitEvent(`/live${PATH}`, { type: 'booking.updated', bookingId: BOOKING.id }));
}

test('counts down to the hold deadline on the server’s clock', async () => {
  freezeDeviceClock();
  server.time = '2027-01-10T05:07:05Z';

  await openBooking({ holdUntil: '2027-01-10T07:38:00Z' });

  expect(screen.getByRole('timer')).toHaveTextContent(/^02:30:\d\d$/);
});

test('counts down a joined seat’s claim instead of the hold', async () => {
  freezeDeviceClock();
  await openAsGuest({ claimExpiresAt: '2027-01-09T07:50:55Z' });

  expect(await findText('We’re holding your seat')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(/^09:\d\d$/);
});

test('shows a friend’s payment when the socket reports it', async () => {
  await openBooking();
  const shares = [buildPaidShare(NOA), buildPaidShare(DANA)];
  server.setResponse(`GET ${PATH}`, buildBooking({ shares }));

  await emitBookingUpdate();

  expect(await findSeat('Dana, ₪62.50, Paid')).toBeOnTheScreen();
});

test('does not refetch the booking lists when its socket connects', async () => {
  setBookingLists(server, {});

  await openBooking();
  await waitFor(() => expect(server.listOpenSockets(`/live${PATH}`)).toHaveLength(1));
  await findControl('Players');

  const scopes = server.listRequests('GET /bookings').map(({ query }) => query.scope);
  expect(scopes.sort()).toEqual(['past', 'unpaid', 'upcoming']);
});

test('shares the booking’s link while a seat is open', async () => {
  const device = await openBooking();

  await pressControl('Share the game');

  expect(device.sharedTexts).toEqual([expect.stringContaining(BOOKING.invitationUrl)]);
});

test('offers a guest neither cancellation nor cover', async () => {
  await openAsGuest();

  expect(queryText('Cancel booking')).toBeNull();
  expect(queryText('Cover the rest')).toBeNull();
});

test('opens Payment once an invitee accepts', async () => {
  server.setResponse(
    'POST /invitations/seat-token/accept',
    buildBooking({ shares: [buildShare(NOA)] }),
  );
  await openAsGuest({ seatState: 'invited', invitationToken: 'seat-token' });

  await pressControl('Accept & pay ₪62.50');

  expect(await findControl('Payment', 'heading')).toBeOnTheScreen();
});

test('offers an invitee Decline instead of leaving', async () => {
  await openAsGuest({ seatState: 'invited', invitationToken: 'seat-token' });

  expect(await findControl('Decline')).toBeEnabled();
  expect(queryText('Leave game')).toBeNull();
});

test('lets a covered player pay after the game', async () => {
  server.time = '2027-01-20T10:00:00Z';
  const shares = [buildPaidShare(OMER), buildShare(NOA, { state: 'paid', isCovered: true })];

  await openBooking({ state: 'played', organiserId: OMER.id, shares });

  expect(await findControl('Pay my share · ₪62.50')).toBeEnabled();
});

test.each([
  [{ state: 'expired' }, 'The hold ended before everyone paid'],
  [{ state: 'cancelled' }, 'This booking was cancelled'],
  [{ state: 'cancelled', isCancelledByClub: true }, 'The club cancelled this booking'],
])('says why a booking with %j is closed', async (overrides, expectedText) => {
  await openBooking({ ...overrides, remainingAgorot: 0 });

  expect(await findText(expectedText)).toBeOnTheScreen();
});

test.each([true, false])('links to replay clips only if hasReplay, given %s', async (hasReplay) => {
  await openBooking({ club: buildClub({ hasReplay }) });

  expect(queryText('Replay clips') !== null).toBe(hasReplay);
});

test('ignores a Book again offer that arrives after the user has left', async () => {
  const slot = buildSlot();
  let sendResponse;
  server.setResponse(
    `GET ${PATH}/rebooking-offer`,
    () => new Promise((resolve) => (sendResponse = resolve)),
  );
  await openBooking({ state: 'cancelled', remainingAgorot: 0 });
  await pressControl('Book again');
  await pressControl('Back');
  await findControl('Home', 'tab');

  await act(async () =>
    sendResponse({ start: slot.start, slot, playerCount: 2, invitees: [OMER], alternatives: [] }),
  );

  expect(useBookingDraftStore.getState().draft).toBeNull();
});

test('shows a failed refund on its seat', async () => {
  const share = buildShare(NOA, { state: 'refunded', dueAgorot: 0 });
  setBreakdown(buildRefundBreakdown(share, 'failed'));

  await openBooking({ state: 'cancelled', remainingAgorot: 0, shares: [share] });

  expect(await findSeat('You, ₪62.50, Refund failed')).toBeOnTheScreen();
});

test('updates a seat when its pending refund succeeds', async () => {
  const share = buildShare(NOA, { state: 'refunded', dueAgorot: 0 });
  setBreakdown(buildRefundBreakdown(share, 'pending'));
  await openBooking({ state: 'cancelled', remainingAgorot: 0, shares: [share] });
  await findSeat('You, ₪62.50, Refunding');

  setBreakdown(buildRefundBreakdown(share, 'succeeded'));

  expect(await findSeat('You, ₪62.50, Refunded')).toBeOnTheScreen();
});

test('lists a departed player’s failed refund as still owed', async () => {
  const breakdown = buildRefundBreakdown(buildShare(ELI, { state: 'refunded' }), 'failed');
  setBreakdown({ ...breakdown, hasDeparted: true });
  await openBooking();

  await pressControl('Details');

  expect(await findText('Refund failed, still owed')).toBeOnTheScreen();
  expect(queryText('Refunded')).toBeNull();
});

test('disables payment and cancellation while offline', async () => {
  const device = await openBooking();

  act(() => device.setOnline(false));

  expect(await findControl('Cover the rest')).toBeDisabled();
  expect(await findControl('Cancel booking')).toBeDisabled();
});

test('tells a guest the rule for leaving, apart from the organiser’s cancellation', async () => {
  await openAsGuest();

  expect(await findText('You can leave with a full refund until 24 hours')).toBeOnTheScreen();
  expect(await findText('Only the organiser can cancel the game.')).toBeOnTheScreen();
});

describe('a friend who was invited by number', () => {
  const invitationUrl = 'https://reva.test/invite/seat-token';
  const invitee = buildShare(null, { seatState: 'invited', label: 'Guy', invitationUrl });
  let device;

  beforeEach(async () => {
    device = await openBooking({ shares: [buildPaidShare(NOA), invitee] });
  });

  test('gets their seat’s link with one tap', async () => {
    await pressControl('Send link to Guy');

    expect(device.sharedTexts).toEqual([expect.stringContaining(invitationUrl)]);
  });

  test('is marked once the link was shared', async () => {
    await pressControl('Send link to Guy');

    expect(await findControl('Send again to Guy')).toBeOnTheScreen();
  });

  test('is offered by Share the game when no seat is open', async () => {
    await pressControl('Share the game');

    expect(await findControl('Close')).toBeOnTheScreen();
    expect(device.sharedTexts).toEqual([]);
  });

  test('is not promised a notification by Remind', async () => {
    await pressControl('Remind');

    expect(await findText('get the reminder from you')).toBeOnTheScreen();
    expect(queryText('They get a notification')).toBeNull();
  });
});

describe('the preview of a change', () => {
  test('says when letting the hold end refunds more than cancelling', async () => {
    const lines = [buildRefundLine(NOA, 3125)];
    const quote = buildCancellationQuote({
      lines,
      refundPercent: 50,
      refundAgorot: 3125,
      expiryRefundAgorot: 6250,
    });
    server.setResponse(`POST ${PATH}/change-quotes`, quote);
    await openBooking();

    await pressControl('Cancel booking');

    expect(await findText('all ₪62.50 goes back. Cancelling now refunds ₪31.25')).toBeOnTheScreen();
  });

  test('sends the id of the quote that it first showed, despite a live update', async () => {
    server.setResponse(`POST ${PATH}/changes`, buildBooking({ state: 'cancelled' }));
    await openBooking();
    await pressControl('Cancel booking');
    await findText('Everyone gets a full refund');
    server.setResponse(`POST ${PATH}/change-quotes`, buildCancellationQuote({ quoteId: 'later' }));
    await emitBookingUpdate();

    await pressControl('Cancel for everyone');
    await findText('Booking cancelled');

    expect(server.listRequests(`POST ${PATH}/changes`)[0].body.quoteId).toBe('first-quote');
  });

  test('loads on retry after a server error', async () => {
    server.setError(`POST ${PATH}/change-quotes`, 503, 'service_unavailable');
    await openBooking();
    await pressControl('Cancel booking');
    await findText('This service is unavailable');
    server.setResponse(`POST ${PATH}/change-quotes`, buildCancellationQuote());

    await pressControl('Try again');

    expect(await findText('₪62.50 back')).toBeOnTheScreen();
  });

  test('can be confirmed again after a timeout', async () => {
    server.setTimedOut(`POST ${PATH}/changes`);
    await openBooking();
    await pressControl('Cancel booking');

    await pressControl('Cancel for everyone');
    await findText('This is taking too long');

    expect(await findControl('Cancel for everyone')).toBeEnabled();
  });

  test.each([
    ['seat_changed', 'That seat has just changed.'],
    ['booking_closed', 'This booking was cancelled or has expired.'],
  ])('explains the refusal %s', async (code, expectedText) => {
    server.setError(`POST ${PATH}/change-quotes`, 409, code);
    await openBooking();

    await pressControl('Dana, ₪62.50');
    await pressControl('Remove from the game');

    expect(await findText(expectedText)).toBeOnTheScreen();
  });
});

test('links to Settings when calendar access is denied', async () => {
  const device = await openBooking();
  device.calendarOutcome = 'denied';

  await pressControl('Calendar');
  await pressControl('Open Settings');

  expect(device.hasOpenedSettings).toBe(true);
});
