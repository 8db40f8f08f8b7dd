import { getBookingBreakdown } from '@/api/generated';
import { HOUR_MS } from '@/utils/time';

import { bookGame } from '../../dev/testServer/bookGame';
import { SAMPLE_PHONES } from '../../dev/testServer/TestServer';
import { payThroughScreen } from '../support/payment';
import { fillField, findControl, findText, pressControl } from '../support/queries';
import { openApp, server } from '../support/realServer';
import { findSeat, typeInvitee } from '../support/seats';

let noa, omer, dana, eli;

beforeAll(async () => {
  [noa, omer, dana, eli] = await Promise.all(
    Object.values(SAMPLE_PHONES).map((phone) => server.signIn(phone)),
  );
});

function openBooking(booking, player = noa) {
  return openApp(`/bookings/${booking.id}`, player);
}

function setHoursBeforeStart(booking, hours) {
  return server.setTime(Date.parse(booking.slot.start) - hours * HOUR_MS);
}

async function openAdditionPicker() {
  await pressControl('Players');
  await pressControl('Add a player');
}

async function listRefundAmounts(player, { id }) {
  const { data } = await getBookingBreakdown({ client: noa.client, path: { id } });
  const { charges } = data.shares.find(({ share }) => share.userId === player.user.id);
  return charges.flatMap(({ refunds }) => refunds.map(({ amountAgorot }) => amountAgorot));
}

test('₪100.01 among three players is ₪33.34, ₪33.34 and ₪33.33', async () => {
  await openBooking(await bookGame(noa, [omer], { priceAgorot: 10_001 }));

  await openAdditionPicker();
  await pressControl('Dana Mizrahi');
  await pressControl('Send the invitation');

  expect(await findSeat('You, ₪33.34')).toBeOnTheScreen();
  expect(await findSeat('Omer, ₪33.34')).toBeOnTheScreen();
  expect(await findSeat('Dana, ₪33.33')).toBeOnTheScreen();
});

test('adding two players to a confirmed pair refunds the pair and makes it pending', async () => {
  const booking = await bookGame(noa, [omer]);
  await openBooking(booking);

  await openAdditionPicker();
  await pressControl('Dana Mizrahi');
  await pressControl('Add another player');
  await pressControl('Eli Barak');
  await findText('₪62.50 back');
  await pressControl('Send 2 invitations');

  expect(await findSeat('Dana, ₪62.50, Not paid yet')).toBeOnTheScreen();
  expect(await findSeat('Eli, ₪62.50, Not paid yet')).toBeOnTheScreen();
  expect(await findText('Pending')).toBeOnTheScreen();
  expect(await listRefundAmounts(noa, booking)).toEqual([6250]);
  expect(await listRefundAmounts(omer, booking)).toEqual([6250]);
});

test('removing a paid player leaves the organiser the previewed top-up', async () => {
  await openBooking(await bookGame(noa, [omer, dana, eli], { date: '2027-01-13' }));

  await pressControl('Dana, ₪62.50');
  await pressControl('Remove from the game');
  await findText('₪20.84 to add');
  await pressControl('Remove and split again');

  expect(await findControl('Pay my top-up · ₪20.84')).toBeOnTheScreen();
});

test('replacing a player by phone number offers the new seat’s link', async () => {
  const booking = await bookGame(noa, [omer], { date: '2027-01-13' });
  const device = await openBooking(booking);

  await pressControl('Omer, ₪125.00');
  await pressControl('Remove from the game');
  await pressControl('Replace Omer and keep the split');
  await typeInvitee('Gil', server.generatePhone());
  await pressControl('Replace and invite');
  await pressControl('Send link to Gil');

  const { shares } = await noa.getBooking(booking.id);
  expect(device.sharedTexts).toEqual([expect.stringContaining(shares[1].invitationUrl)]);
});

test('a player who leaves is refunded', async () => {
  const booking = await bookGame(noa, [omer], { date: '2027-01-13' });
  await openBooking(booking, omer);

  await pressControl('Leave game');
  await pressControl('Leave and free my seat');
  await findText('You left the game');

  expect(await listRefundAmounts(omer, booking)).toEqual([12_500]);
});

test('a private booking opens with a level range', async () => {
  await openBooking(await bookGame(noa, [], { date: '2027-01-14' }));

  await pressControl('Private game');
  await pressControl('Open game', 'radio');
  await pressControl('Save');

  expect(await findControl('Open game')).toBeOnTheScreen();
});

test('covering the rest confirms the booking, and a late share repays the organiser', async () => {
  const booking = await bookGame(noa, [omer, dana], { date: '2027-01-14', payers: [noa, omer] });
  const device = await openBooking(booking);

  await pressControl('Cover the rest · ₪125.00');
  await findText('You bear any share that is never paid');
  await pressControl('Continue to pay ₪125.00');
  await payThroughScreen(device, '₪125.00');
  await findSeat('Dana, ₪62.50, Covered');
  await dana.payShare(booking.id);

  expect(await findText('You’re covering ₪62.50')).toBeOnTheScreen();
  expect(await findText('Confirmed')).toBeOnTheScreen();
  expect(await listRefundAmounts(noa, booking)).toEqual([6250]);
});

test('the calendar gets the game’s club and times', async () => {
  const booking = await bookGame(noa, [omer], { date: '2027-01-14' });
  const device = await openBooking(booking);

  await pressControl('Calendar');
  await findText('Added to your calendar');

  const startTime = Date.parse(booking.slot.start);
  expect(device.calendarEvents).toEqual([
    {
      title: `Padel at Yarkon Padel, ${booking.court.name}`,
      location: `${booking.club.address}, Tel Aviv`,
      start: new Date(startTime),
      end: new Date(startTime + 1.5 * HOUR_MS),
    },
  ]);
});

test('a stale quote changes nothing and shows the new figures', async () => {
  const booking = await bookGame(noa, [omer], { date: '2027-01-15', payers: [noa] });
  await openBooking(booking);
  await pressControl('Omer, ₪125.00');
  await pressControl('Remove from the game');
  await findText('Nothing paid');
  await omer.payShare(booking.id);

  await pressControl('Remove and split again');

  expect(await findText('The amounts have just changed')).toBeOnTheScreen();
  expect(await findText('₪125.00 back')).toBeOnTheScreen();
  expect((await noa.getBooking(booking.id)).playerCount).toBe(2);
});

test('a fifth player is refused', async () => {
  const booking = await bookGame(noa, [omer, dana], { date: '2027-01-15', payers: [noa] });
  await openBooking(booking);
  await openAdditionPicker();
  const invitees = [{ userId: eli.user.id }];
  await noa.applyChange(booking.id, { type: 'add_players', invitees });

  await typeInvitee('Gil', server.generatePhone());

  expect(await findText('This game already has four players.')).toBeOnTheScreen();
});

test('a landline is refused in a form that can be corrected', async () => {
  await openBooking(await bookGame(noa, [], { date: '2027-01-15' }));
  await openAdditionPicker();
  await typeInvitee('Gil', '03-612-3456');
  await findText('That is a landline');

  await fillField('Mobile number', server.generatePhone());
  await pressControl('Continue');

  expect(await findControl('Send the invitation')).toBeOnTheScreen();
});

test('a guest’s tap on a seat opens its player’s profile', async () => {
  await openBooking(await bookGame(noa, [omer], { date: '2027-01-15' }), omer);

  await pressControl('Noa, ₪125.00');

  expect(await findControl('Invite to game')).toBeOnTheScreen();
});

test('a removed player’s open screen stops showing the booking', async () => {
  const booking = await bookGame(noa, [omer], { date: '2027-01-16' });
  await openBooking(booking, omer);
  await findText('Confirmed');

  await noa.applyChange(booking.id, {
    type: 'remove_player',
    shareId: booking.shares[1].id,
  });

  expect(await findText('You’re not in this game')).toBeOnTheScreen();
});

// The app hides these changes, so each test pairs one role's screen with the other role's token.
describe('a change that belongs to the other role', () => {
  test('a guest’s cancellation is refused', async () => {
    const booking = await bookGame(noa, [omer], { date: '2027-01-16' });
    await openBooking(booking, { token: omer.token, user: noa.user });

    await pressControl('Cancel booking');

    expect(await findText('Only the organiser can do that.')).toBeOnTheScreen();
  });

  test('the organiser’s leaving is refused', async () => {
    const booking = await bookGame(noa, [omer], { date: '2027-01-16' });
    await openBooking(booking, { token: noa.token, user: omer.user });

    await pressControl('Leave game');

    expect(await findText('The organiser can’t leave the game')).toBeOnTheScreen();
  });
});

// Each of these moves the shared clock forward.
describe('close to the start', () => {
  test('cancelling refunds what the preview showed under the club’s policy', async () => {
    const booking = await bookGame(noa, [omer], { date: '2027-01-10' });
    await setHoursBeforeStart(booking, 20);
    await openBooking(booking);

    await pressControl('Cancel booking');
    await findText('the club refunds 50%');
    await findText('₪62.50 back');
    await pressControl('Cancel for everyone');

    expect(await findText('The club kept ₪125.00')).toBeOnTheScreen();
    expect(await listRefundAmounts(omer, booking)).toEqual([6250]);
  });

  test('leaving a confirmed game within 24 hours is refused', async () => {
    const booking = await bookGame(noa, [omer], { date: '2027-01-10' });
    await setHoursBeforeStart(booking, 10);
    await openBooking(booking, omer);

    await pressControl('Leave game');

    expect(await findText('It’s too late to leave')).toBeOnTheScreen();
    expect(await noa.getBooking(booking.id)).toEqual(booking);
  });

  test('removing a player within 2 hours is refused', async () => {
    const booking = await bookGame(noa, [omer], { date: '2027-01-10' });
    await setHoursBeforeStart(booking, 1);
    await openBooking(booking);

    await pressControl('Omer, ₪125.00');
    await pressControl('Remove from the game');

    expect(await findText('within 2 hours of the start')).toBeOnTheScreen();
    expect(await noa.getBooking(booking.id)).toEqual(booking);
  });

  test('a cancellation that is confirmed after the start is refused', async () => {
    const booking = await bookGame(noa, [omer], { date: '2027-01-11' });
    await openBooking(booking);
    await pressControl('Cancel booking');
    await findControl('Cancel for everyone');
    await setHoursBeforeStart(booking, 0);

    await pressControl('Cancel for everyone');

    expect(await findText('This game has already started.')).toBeOnTheScreen();
    expect((await noa.getBooking(booking.id)).state).toBe('confirmed');
  });
});
