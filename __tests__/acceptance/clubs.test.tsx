import { screen } from '@testing-library/react-native';

import { FakeDevice } from '../../dev/standIns/FakeDevice';
import { fillField, findControl, findText, pressControl } from '../support/queries';
import { openApp, server } from '../support/realServer';

const HERZLIYA_MARINA = { lat: 32.16, lng: 34.8 };

function listClubNames() {
  const [, ...clubHeadings] = screen.getAllByRole('heading');
  return clubHeadings.map((heading) => heading.props.children);
}

async function searchEvening(dayName) {
  await pressControl('Date');
  await pressControl(dayName, 'radio');
  await pressControl('Time');
  await pressControl('Evening');
  await pressControl('Show free courts');
}

test('with location allowed, clubs are ordered by distance from the device', async () => {
  const device = new FakeDevice();
  device.location.position = HERZLIYA_MARINA;
  await openApp('/clubs', await server.createPlayer('Neta Bar', { homeCity: 'eilat' }), device);

  await pressControl('Allow');

  await findText('Herzliya · 0.4 km');
  expect(listClubNames().slice(0, 4)).toEqual([
    'Marina Padel',
    'Sharon Padel Club',
    'Yarkon Padel',
    'The Glass House',
  ]);
});

test('with location denied, clubs are ordered from the home city under a hint', async () => {
  const device = new FakeDevice();
  device.location.permission = 'denied';

  await openApp('/clubs', await server.createPlayer('Gil Tal', { homeCity: 'haifa' }), device);

  await findText('Distances are from Haifa');
  expect(listClubNames().slice(0, 4)).toEqual([
    'Carmel Courts',
    'Poleg Beach Padel',
    'Sharon Padel Club',
    'Marina Padel',
  ]);
});

test('a time from the search across clubs opens Booking setup', async () => {
  await openApp('/clubs', await server.createPlayer('Roni Shaked'));
  await searchEvening('Monday, 18 January');

  await pressControl('Book Yarkon Padel at 19:00');

  await findText('19:00–20:30');
  expect(await findControl('Confirm and pay my share · ₪62.50')).toBeOnTheScreen();
});

test('an alert from a search with no result can be listed and deleted', async () => {
  await openApp('/clubs', await server.createPlayer('Adi Golan'));
  await fillField('Club or city', 'בית הזכוכית');
  await searchEvening('Thursday, 14 January');
  await pressControl('Alert me');
  await pressControl('Set alert');
  await findText('Alert set');

  await pressControl('My alerts');
  await pressControl('Delete the alert for The Glass House, Thu 14 Jan');

  expect(await findText('No alerts')).toBeOnTheScreen();
});

test('a hold by another player appears in the open grid', async () => {
  const organiser = await server.createPlayer('Ido Peled');
  const slot = await organiser.findFreeSlot({ date: '2027-01-17', priceAgorot: 20_000 });
  await openApp(`/clubs/${slot.clubId}?date=2027-01-17`, await server.createPlayer('Bar Oren'));
  await findControl('Court 1, 06:00, ₪200.00');
  await findText('Live');

  await organiser.createBooking(slot);

  expect(await findControl('Court 1, 06:00, On hold')).toBeOnTheScreen();
});

test('an alert on a held slot notifies when the hold expires, and opens the slot', async () => {
  const organiser = await server.createPlayer('Yael Amit');
  const slot = await organiser.findFreeSlot({ date: '2027-01-18', priceAgorot: 20_000 });
  const booking = await organiser.createBooking(slot);
  const player = await server.createPlayer('Tal Regev');
  await openApp(`/clubs/${slot.clubId}?date=2027-01-18`, player);
  await pressControl('Court 1, 06:00, On hold, Alert me');
  await pressControl('Set alert');
  await findText('Alert set');
  screen.unmount();

  await server.setTime(booking.holdUntil);
  await openApp('/notifications', player);
  await pressControl('A court just opened up');

  expect(await findText('06:00–07:30 · Court 1')).toBeOnTheScreen();
});
