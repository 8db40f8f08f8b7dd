import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { payThroughScreen, submitOpenCardForm } from '../support/payment';
import { findControl, findText, matchText, pressControl } from '../support/queries';
import { openApp, server } from '../support/realServer';

let player;
let booking;

async function bookCourt() {
  return player.createBooking(await player.findFreeSlot({ date: '2027-01-16' }));
}

async function saveCard() {
  await player.payShare((await bookCourt()).id, { saveCard: true });
}

beforeEach(async () => {
  player = await server.createPlayer('Neta Bar');
  booking = await bookCourt();
});

test('paying with a new card replaces Payment with Booking detail', async () => {
  const device = await openApp(`/bookings/${booking.id}/pay`, player);

  await payThroughScreen(device, '₪62.50');

  expect(await findText('₪62.50 of ₪250.00 paid')).toBeOnTheScreen();
  expect(screen.queryByText('Payment', { includeHiddenElements: true })).toBeNull();
});

test('a card is saved when the user chooses to', async () => {
  const device = await openApp(`/bookings/${booking.id}/pay`, player);
  fireEvent.press(await screen.findByRole('switch', { name: /Save this card for next time/ }));
  await payThroughScreen(device);
  screen.unmount();

  await openApp('/cards', player);

  expect(await findText('Expires 08/29')).toBeOnTheScreen();
});

test('a double tap charges a saved card once', async () => {
  await saveCard();
  const previousTotal = await server.sumLedger('chargedAgorot');
  await openApp(`/bookings/${booking.id}/pay`, player);
  const button = await findControl('Pay ₪62.50', 'button', { disabled: false });

  fireEvent.press(button);
  fireEvent.press(button);

  await findText('Payment complete');
  expect(await server.sumLedger('chargedAgorot')).toBe(previousTotal + 6250);
});

test('a declined payment succeeds with another card on the same form', async () => {
  const device = await openApp(`/bookings/${booking.id}/pay`, player);
  await pressControl('Pay ₪62.50');
  await submitOpenCardForm(device, 'declined');
  await findText('Payment declined');

  await submitOpenCardForm(device, 'approved');

  expect(await findText('Payment complete')).toBeOnTheScreen();
});

test('a deleted card leaves the list', async () => {
  await saveCard();
  await openApp('/cards', player);
  await pressControl('Delete Visa');

  await pressControl('Delete card');

  expect(await findText('No saved cards')).toBeOnTheScreen();
});

test('the history lists a charge, and its refund with the reason', async () => {
  await player.payShare(booking.id);
  await server.setTime(booking.holdUntil);

  await openApp('/payments', player);

  await waitFor(() => expect(screen.getAllByText('Yarkon Padel, 16 Jan')).toHaveLength(2));
  expect(await findControl('Your share')).toHaveTextContent(matchText('₪62.50Paid'));
  expect(await findControl('Not everyone paid in time')).toHaveTextContent(
    matchText('+₪62.50Refunded'),
  );
});
