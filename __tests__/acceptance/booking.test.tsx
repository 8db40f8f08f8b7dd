import { fireEvent, screen } from '@testing-library/react-native';

import { listBookings } from '@/api/generated';
import { formatTime, getEndTime } from '@/utils/time';

import { payThroughScreen } from '../support/payment';
import { findControl, findText, matchText, pressControl } from '../support/queries';
import { openApp, server } from '../support/realServer';

afterEach(() => jest.restoreAllMocks());

async function listUpcomingBookings({ client }) {
  return (await listBookings({ client, query: { scope: 'upcoming' } })).data.items;
}

async function findLedgerEntry(paymentId) {
  return (await server.listLedgerEntries()).find((entry) => entry.paymentId === paymentId);
}

test('a ₪250 slot for four shows shares of ₪62.50, and charges the organiser only that', async () => {
  const organiser = await server.createPlayer('Neta Bar');
  const slot = await organiser.findFreeSlot({ priceAgorot: 25_000 });
  const device = await openApp(`/book/${slot.id}`, organiser);
  expect(await screen.findAllByLabelText(matchText(', ₪62.50, '))).toHaveLength(4);

  await pressControl('Confirm and pay my share · ₪62.50');
  await payThroughScreen(device, '₪62.50');

  expect(await findText('₪62.50 of ₪250.00 paid')).toBeOnTheScreen();
  const [{ shares }] = await listUpcomingBookings(organiser);
  expect(await findLedgerEntry(shares[0].paymentId)).toMatchObject({ chargedAgorot: 6250 });
});

test('a slot that is taken during setup sends the player back to the grid', async () => {
  const player = await server.createPlayer('Neta Bar');
  const fasterPlayer = await server.createPlayer('Guy Amir');
  const slot = await player.findFreeSlot();
  await openApp(`/book/${slot.id}`, player);
  await findControl('Confirm and pay my share');
  await fasterPlayer.createBooking(slot);

  await pressControl('Confirm and pay my share');

  expect(await findText('This slot was just booked')).toBeOnTheScreen();
  expect(await findControl('On hold')).toBeOnTheScreen();
});

test('a share that is unpaid at the deadline expires the booking, refunds the rest and frees the slot', async () => {
  const organiser = await server.createPlayer('Neta Bar');
  const friend = await server.createPlayer('Guy Amir');
  const slot = await organiser.findFreeSlot({ date: '2027-01-13' });
  const booking = await organiser.createBooking(slot, [friend], { playerCount: 2 });
  const payment = await organiser.payShare(booking.id);

  await server.setTime(booking.holdUntil);

  await openApp(`/bookings/${booking.id}`, organiser);
  expect(await findText('Expired')).toBeOnTheScreen();
  expect(await screen.findByLabelText(matchText('You, ₪125.00, Refunded'))).toBeOnTheScreen();
  expect(await findLedgerEntry(payment.id)).toMatchObject({ refundedAgorot: 12_500 });
  screen.unmount();
  await openApp(`/clubs/${slot.clubId}?date=2027-01-13`, organiser);
  const freeCellLabel = `${booking.court.name}, ${formatTime(slot.start)}, ₪250.00`;
  expect(await findControl(freeCellLabel)).toBeEnabled();
});

test('a returning player with a saved card gets from Home to a paid booking within 4 taps', async () => {
  const organiser = await server.createPlayer('Neta Bar');
  const friend = await server.createPlayer('Guy Amir');
  const slot = await organiser.findFreeSlot({ date: '2027-01-10' });
  const lastGame = await organiser.createBooking(slot, [friend], { playerCount: 2 });
  await organiser.payShare(lastGame.id, { saveCard: true });
  await friend.payShare(lastGame.id);
  await server.setTime(getEndTime(slot));
  await openApp('/', organiser);
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await pressControl('Book again');
  await pressControl('Confirm and pay my share');
  await pressControl('Pay ₪125.00');

  expect(await findText('Payment complete')).toBeOnTheScreen();
  expect(pressSpy.mock.calls.length).toBeLessThanOrEqual(4);
  expect(await listUpcomingBookings(organiser)).toMatchObject([
    {
      slot: { clubId: slot.clubId, start: slot.start.replace('01-10', '01-17') },
      shares: [{ state: 'paid' }, { userId: friend.user.id }],
    },
  ]);
});
