import { act, screen } from '@testing-library/react-native';

import { buildInvitedBooking, setBookingLists } from '../../../dev/fakeServer/fixtures/bookings';
import { buildBooking, buildId, buildPage, buildSlot } from '../../../dev/fakeServer/fixtures/core';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { findControl, findText, pressControl } from '../../support/queries';

let server;

beforeEach(() => {
  server = createFakeServer();
  server.setResponse('GET /bookings', buildPage([buildBooking()]));
});

test('shows how many shares of a pending booking are paid', async () => {
  await renderScreen(server, '/bookings');

  expect(await findText('2 of 4 paid')).toBeOnTheScreen();
});

test('marks an invitation that awaits an answer', async () => {
  setBookingLists(server, { upcoming: [buildInvitedBooking()] });

  await renderScreen(server, '/bookings');

  expect(await findText('Invited')).toBeOnTheScreen();
});

test('has one heading per month', async () => {
  const upcoming = ['01-12', '01-30', '02-02'].map((date, index) =>
    buildBooking({ id: buildId(index), slot: buildSlot({ start: `2027-${date}T17:00:00Z` }) }),
  );
  setBookingLists(server, { upcoming });

  await renderScreen(server, '/bookings');

  expect(await screen.findAllByText('January 2027')).toHaveLength(1);
  expect(screen.getAllByText('February 2027')).toHaveLength(1);
});

test.each([
  ['Book your first court', 'has never booked', []],
  ['No games coming up', 'has played', [buildBooking({ state: 'played' })]],
])('says "%s" to a user who %s', async (expectedTitle, _history, past) => {
  setBookingLists(server, { past });

  await renderScreen(server, '/bookings');

  expect(await findText(expectedTitle)).toBeOnTheScreen();
});

test('loads the list on retry after a server error', async () => {
  server.setError('GET /bookings', 503, 'service_unavailable');
  await renderScreen(server, '/bookings');
  await findText('We couldn’t load this');
  server.setResponse('GET /bookings', buildPage([buildBooking()]));

  await pressControl('Try again');

  expect(await findText('With Dana and Omer')).toBeOnTheScreen();
});

test('disables booking while offline', async () => {
  const device = await renderScreen(server, '/bookings');

  act(() => device.setOnline(false));

  expect(await findControl('Book a court')).toBeDisabled();
});
