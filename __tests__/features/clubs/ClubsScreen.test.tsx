import { act, waitFor } from '@testing-library/react-native';

import { setBookingDraft, useBookingDraftStore } from '@/stores/bookingDraft';

import {
  buildClubAvailability,
  buildSlotAlert,
  SHARON,
  YARKON,
} from '../../../dev/fakeServer/fixtures/clubs';
import { buildPage, DANA } from '../../../dev/fakeServer/fixtures/core';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { fillField, findControl, findText, pressControl, queryText } from '../../support/queries';

let server;

beforeEach(() => {
  server = createFakeServer();
  server.setResponse('GET /clubs', buildPage([SHARON, YARKON]));
  server.setResponse('GET /availability', buildPage([buildClubAvailability()]));
});

async function selectTuesday() {
  await pressControl('Date');
  await pressControl('Tuesday, 12 January', 'radio');
}

test('a card shows the price per player', async () => {
  await renderScreen(server, '/clubs');

  expect(await findText('from ₪62.50')).toBeOnTheScreen();
});

test('one request serves the free times of every club', async () => {
  await renderScreen(server, '/clubs');

  await findControl('Book Yarkon Padel at 19:00');

  expect(server.listRequests('GET /availability')).toHaveLength(1);
});

test('the indoor filter hides outdoor clubs', async () => {
  await renderScreen(server, '/clubs');
  await findText('Yarkon Padel');

  await pressControl('Indoor', 'button');

  expect(queryText('Yarkon Padel')).toBeNull();
});

test('a date hides the clubs that have nothing free', async () => {
  await renderScreen(server, '/clubs');
  await findText('Sharon Padel Club');

  await selectTuesday();

  await findText('1 club has no free court');
  expect(queryText('Sharon Padel Club')).toBeNull();
});

test('the time filter sends its window and duration', async () => {
  await renderScreen(server, '/clubs');

  await pressControl('Time');
  await pressControl('Evening');
  await pressControl('Start from: later');
  await pressControl('120 min', 'radio');
  await pressControl('Show free courts');

  const expectedQuery = { date: '2027-01-09', fromMin: '1050', toMin: '1440', durationMin: '120' };
  await waitFor(() =>
    expect(server.listRequests('GET /availability').at(-1).query).toEqual(expectedQuery),
  );
});

test('clearing a search without a match restores the list', async () => {
  await renderScreen(server, '/clubs');
  await fillField('Club or city', 'Metula');

  await pressControl('Clear filters');

  expect(await findText('Yarkon Padel')).toBeOnTheScreen();
});

test('a search with no free court creates an alert for the checked clubs', async () => {
  server.setResponse('GET /availability', buildPage([]));
  server.setResponse('POST /slot-alerts', buildSlotAlert());
  await renderScreen(server, '/clubs');
  await selectTuesday();

  await pressControl('Alert me');
  await pressControl('Sharon Padel Club', 'checkbox');
  await pressControl('Set alert');

  await findText('Alert set');
  const [request] = server.listRequests('POST /slot-alerts');
  expect(request.body).toMatchObject({ clubIds: [YARKON.id], date: '2027-01-12' });
});

test('clubs stay listed when their free times fail to load', async () => {
  server.setError('GET /availability', 503, 'service_unavailable');

  await renderScreen(server, '/clubs');

  await findText('We couldn’t load the free times');
  expect(queryText('Yarkon Padel')).toBeOnTheScreen();
});

test('free times are disabled while offline', async () => {
  const device = await renderScreen(server, '/clubs');
  await findControl('Book Yarkon Padel at 19:00');

  act(() => device.setOnline(false));

  expect(await findControl('Book Yarkon Padel at 19:00')).toBeDisabled();
});

test('a denied location permission links to Settings', async () => {
  const device = await renderScreen(server, '/clubs');
  device.location.promptAnswer = 'denied';
  await pressControl('Allow');

  await pressControl('Settings');

  expect(device.hasOpenedSettings).toBe(true);
});

test('a booking draft can be discarded', async () => {
  await renderScreen(server, '/clubs');
  act(() => setBookingDraft({ visibility: 'private', invitees: [DANA] }));
  await findText('For your game with Dana');

  await pressControl('Start over');

  expect(useBookingDraftStore.getState().draft).toBeNull();
});

test('a new booking draft is explained although the map was open', async () => {
  await renderScreen(server, '/clubs');
  await pressControl('Show map');

  act(() => setBookingDraft({ visibility: 'open', invitees: [] }));

  expect(await findText('For your open game')).toBeOnTheScreen();
});
