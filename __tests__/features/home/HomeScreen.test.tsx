import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildActivity, buildRegistration } from '../../../dev/fakeServer/fixtures/activities';
import {
  buildGuestBooking,
  setBookingLists,
  setSlotQuote,
} from '../../../dev/fakeServer/fixtures/bookings';
import {
  buildBooking,
  buildId,
  buildPage,
  buildSlot,
  OMER,
} from '../../../dev/fakeServer/fixtures/core';
import { buildResult } from '../../../dev/fakeServer/fixtures/results';
import { waitUntilCached } from '../../support/cache';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { findControl, findText, matchText, pressControl, queryText } from '../../support/queries';

const PLAYED_BOOKING = buildBooking({
  state: 'played',
  slot: buildSlot({ start: '2027-01-05T17:00:00Z' }),
});
const OFFER_ROUTE = `GET /bookings/${PLAYED_BOOKING.id}/rebooking-offer`;

let server;

beforeEach(() => {
  server = createFakeServer();
});

function renderHome(bookingsByScope) {
  setBookingLists(server, bookingsByScope);
  return renderScreen(server, '/');
}

function buildBookingOnDay(day) {
  return buildBooking({
    id: buildId(day),
    slot: buildSlot({ start: `2027-01-${day}T${day}:00:00Z` }),
  });
}

describe('games', () => {
  test('shows the next three games and no more', async () => {
    await renderHome({ upcoming: [10, 11, 12, 13].map(buildBookingOnDay) });

    expect(await findText('Tomorrow, 12:00')).toBeOnTheScreen();
    expect(screen.getAllByText(matchText(':00 · Yarkon Padel'))).toHaveLength(2);
  });

  test('skips a listed game that has ended', async () => {
    await renderHome({ upcoming: [PLAYED_BOOKING, buildBookingOnDay(10)] });

    expect(await findText('Tomorrow, 12:00')).toBeOnTheScreen();
  });

  test('shows cached games before any response arrives', async () => {
    const device = await renderHome({ upcoming: [buildBooking()] });
    await waitUntilCached(device, buildBooking().id);
    screen.unmount();
    server.setPending('GET /bookings');
    server.setPending('GET /me');

    await renderScreen(server, '/', { device });

    expect(await findText('Tue 12 Jan, 19:00')).toBeOnTheScreen();
  });

  test('invites a new user to book their first court', async () => {
    await renderHome({});

    expect(await findText('Book your first court')).toBeOnTheScreen();
  });

  test('does not call a returning player’s next court their first', async () => {
    await renderHome({ past: [PLAYED_BOOKING] });

    expect(await findText('No games coming up')).toBeOnTheScreen();
  });
});

describe('unpaid shares', () => {
  test('shows the amount and the deadline', async () => {
    await renderHome({ unpaid: [buildGuestBooking()] });

    expect(await findText('Your share: ₪62.50')).toBeOnTheScreen();
    expect(queryText('Tuesday’s game · due tomorrow, 09:38')).toBeOnTheScreen();
  });

  test('shows a covered share after its game', async () => {
    const { state, slot } = PLAYED_BOOKING;
    const booking = buildGuestBooking({ isCovered: true }, { state, slot, holdUntil: slot.start });

    await renderHome({ unpaid: [booking] });

    expect(await findText('Game on 5 Jan · covered for you')).toBeOnTheScreen();
  });

  test('opens Payment', async () => {
    const booking = buildGuestBooking();
    server.setResponse(`GET /bookings/${booking.id}`, booking);
    await renderHome({ unpaid: [booking] });

    await pressControl('Pay');

    expect(await findControl('Pay ₪62.50')).toBeOnTheScreen();
  });
});

describe('book again', () => {
  async function requestOffer(alternatives) {
    const offer = { start: buildSlot().start, slot: null, playerCount: 2, invitees: [OMER] };
    server.setResponse(OFFER_ROUTE, { ...offer, alternatives });
    await renderHome({ past: [PLAYED_BOOKING] });
    await pressControl('Book again');
  }

  test('sets up the same players at a nearby time when the usual one is taken', async () => {
    const slot = buildSlot({ start: '2027-01-12T18:30:00Z' });
    setSlotQuote(server, slot);
    await requestOffer([slot]);

    await pressControl('20:30–22:00');

    expect(await findControl('Omer, ₪125.00')).toBeOnTheScreen();
  });

  test('says so when no nearby time is free', async () => {
    await requestOffer([]);

    expect(await findText('no free court for Tue 12 Jan, 19:00, or close to it')).toBeOnTheScreen();
  });

  test('reports a failed search', async () => {
    server.setError(OFFER_ROUTE, 503, 'service_unavailable');
    await renderHome({ past: [PLAYED_BOOKING] });

    await pressControl('Book again');

    expect(await findText('This service is unavailable')).toBeOnTheScreen();
  });
});

test('lists the user’s upcoming classes', async () => {
  const activity = buildActivity({ registration: buildRegistration() });
  server.setResponse('GET /me/activities', buildPage([activity]));

  await renderHome({});

  expect(await findText(activity.title)).toBeOnTheScreen();
});

describe('a push that arrives while another screen is open', () => {
  let initialRequestCount;

  function countHomeRequests() {
    return server.listRequests('GET /results').length;
  }

  beforeEach(async () => {
    server.setResponse('GET /results', buildPage([]));
    const device = await renderHome({});
    await waitUntilCached(device, '"scope":"awaiting_review"');
    initialRequestCount = countHomeRequests();
    await pressControl('My bookings');
    await findControl('Upcoming', 'radio');
    setBookingLists(server, { upcoming: [buildBookingOnDay(10)] });
    act(() => device.pushReceiver.arrivals.emit());
    await findText('Yarkon Padel');
  });

  test('does not refetch Home', () => {
    expect(countHomeRequests()).toBe(initialRequestCount);
  });

  test('refetches Home on the return to it', async () => {
    act(() => router.back());

    await waitFor(() => expect(countHomeRequests()).toBe(initialRequestCount + 1));
  });
});

describe('a game that the user organised this week', () => {
  function renderWithResult(result) {
    server.setResponse(`GET /bookings/${PLAYED_BOOKING.id}/result`, { result });
    server.setResponse(`GET /bookings/${PLAYED_BOOKING.id}`, PLAYED_BOOKING);
    return renderHome({ past: [PLAYED_BOOKING] });
  }

  test('leads to Score entry while it has no score', async () => {
    await renderWithResult(null);

    await pressControl('Enter the score');

    expect(await findControl('Submit for confirmation')).toBeOnTheScreen();
  });

  test('asks for the score again after a dispute', async () => {
    await renderWithResult(buildResult({ state: 'disputed' }));

    expect(await findControl('Enter the score again')).toBeOnTheScreen();
  });

  test('asks for nothing once it has a score', async () => {
    const device = await renderWithResult(buildResult());

    await waitUntilCached(device, 'getBookingResult');

    expect(queryText('Enter the score')).toBeNull();
  });
});
