import { act } from '@testing-library/react-native';

import { buildBooking, buildPage } from '../../../dev/fakeServer/fixtures/core';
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
