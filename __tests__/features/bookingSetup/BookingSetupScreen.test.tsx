import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { setBookingDraft, useBookingDraftStore } from '@/stores/bookingDraft';

import { setBookingLists, setSlotQuote } from '../../../dev/fakeServer/fixtures/bookings';
import {
  buildBooking,
  buildClub,
  buildId,
  buildPage,
  buildShare,
  buildSlot,
  DANA,
  NOA,
  OMER,
} from '../../../dev/fakeServer/fixtures/core';
import { waitUntilCached } from '../../support/cache';
import { freezeDeviceClock } from '../../support/clock';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { fillField, findControl, findText, pressControl, queryText } from '../../support/queries';
import { typeInvitee } from '../../support/seats';

const SLOT = buildSlot();
const QUOTE_ROUTE = `GET /slots/${SLOT.id}/quote`;
const BOOKING = buildBooking({
  shares: [NOA, null, null, null].map((player) => buildShare(player)),
});
const CONFIRM_LABEL = 'Confirm and pay my share';

let server;

beforeEach(() => {
  server = createFakeServer();
  setSlotQuote(server);
  server.setResponse('GET /me/past-partners', buildPage([OMER, DANA]));
  server.setResponse(`GET /clubs/${SLOT.clubId}`, buildClub());
  server.setResponse(`GET /clubs/${SLOT.clubId}/slots`, buildPage([SLOT]));
  server.setResponse('POST /bookings', BOOKING);
  server.setResponse(`GET /bookings/${BOOKING.id}`, BOOKING);
});

function renderSetup() {
  return renderScreen(server, `/book/${SLOT.id}`);
}

async function confirmBooking() {
  const requestCount = server.listRequests('POST /bookings').length;
  await pressControl(CONFIRM_LABEL);
  await waitFor(() => expect(server.listRequests('POST /bookings')).toHaveLength(requestCount + 1));
  return server.listRequests('POST /bookings').at(-1);
}

async function openPhoneForm() {
  await pressControl('Open seat');
  await pressControl('Type a mobile number');
}

async function pickContact(contactSelection) {
  const device = await renderSetup();
  device.contactSelection = contactSelection;
  await pressControl('Open seat');
  await pressControl('Choose from contacts');
  return device;
}

describe('players', () => {
  test('shows the quote for 2 players', async () => {
    await renderSetup();

    await pressControl('2 players', 'radio');

    expect(await findControl(`${CONFIRM_LABEL} · ₪125.00`)).toBeOnTheScreen();
  });

  test('invites only as many players as there are seats', async () => {
    await renderSetup();
    await pressControl('Invite Omer Katz');
    await pressControl('Invite Dana Mizrahi');

    await pressControl('2 players', 'radio');

    expect(await findText('Dana won’t be invited')).toBeOnTheScreen();
    expect((await confirmBooking()).body.invitees).toEqual([{ userId: OMER.id }]);
  });

  test('removes an invitee', async () => {
    await renderSetup();
    await pressControl('Invite Omer Katz');

    await pressControl('Omer, ₪62.50');
    await pressControl('Remove from the game');

    expect((await confirmBooking()).body.invitees).toEqual([]);
  });

  test('sends only the chosen number of a contact with several', async () => {
    await pickContact({ status: 'picked', name: 'Shir', phones: ['03-555-0105', '052-555-0105'] });

    await pressControl('052-555-0105');

    expect((await confirmBooking()).body.invitees).toEqual([
      { label: 'Shir', phone: '052-555-0105' },
    ]);
  });

  test('asks for the number of a contact without one', async () => {
    await pickContact({ status: 'picked', name: 'Shir', phones: [] });

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Shir');
  });

  test('links to Settings when access to contacts is denied', async () => {
    const device = await pickContact({ status: 'denied' });

    await pressControl('Open Settings');

    expect(device.hasOpenedSettings).toBe(true);
  });

  test('refuses an incomplete number beside its field', async () => {
    await renderSetup();

    await pressControl('Open seat');
    await typeInvitee('Shir', '052-555');

    expect(await findText('That doesn’t look like a mobile number')).toBeOnTheScreen();
  });

  test('keeps a half-typed invitee when the sheet is closed', async () => {
    await renderSetup();
    await openPhoneForm();
    await fillField('Mobile number', '052-555');

    await pressControl('Close');
    await openPhoneForm();

    expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue('052-555');
  });

  test('opens the invitee whose number the server refuses, and keeps the number', async () => {
    server.setError('POST /bookings', 422, 'landline_phone', {
      'invitees.1.phone': 'is a landline',
    });
    await renderSetup();
    await pressControl('Invite Omer Katz');
    await pressControl('Open seat');
    await typeInvitee('Shir', '03-555-0105');
    await findControl('Shir, ₪62.50');

    await confirmBooking();

    expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue('03-555-0105');
    expect(await findText('That is a landline')).toBeOnTheScreen();
  });
});

describe('visibility', () => {
  test('opens a game to the levels around the user’s own', async () => {
    await renderSetup();

    await pressControl('Open to players', 'radio');

    expect((await confirmBooking()).body).toMatchObject({
      visibility: 'open',
      levelMin: 3,
      levelMax: 4,
    });
  });

  test('stops the lowest level at the highest', async () => {
    await renderSetup();
    await pressControl('Open to players', 'radio');

    await pressControl('Increase the lowest level');
    await pressControl('Increase the lowest level');

    expect(await findControl('Increase the lowest level')).toBeDisabled();
  });
});

describe('draft', () => {
  test('starts from the draft', async () => {
    await renderScreen(server, '/bookings');
    setBookingDraft({ visibility: 'private', invitees: [DANA], playerCount: 2 });

    act(() => router.push(`/book/${SLOT.id}`));

    expect(await findControl('Dana, ₪125.00')).toBeOnTheScreen();
  });

  test('clears the draft once the court is booked', async () => {
    await renderSetup();
    await pressControl('Invite Omer Katz');

    await confirmBooking();

    await waitFor(() => expect(useBookingDraftStore.getState().draft).toBeNull());
  });

  test('carries typed invitees from a taken slot to the next one', async () => {
    const nextSlot = buildSlot({ id: buildId(21), priceAgorot: 20_000 });
    setSlotQuote(server, nextSlot);
    server.setError('POST /bookings', 409, 'slot_taken');
    await renderSetup();
    await pressControl('Open seat');
    await typeInvitee('Shir', '052-555-0105');
    await findControl('Shir, ₪62.50');
    await confirmBooking();
    await findText('This slot was just booked');

    act(() => router.push(`/book/${nextSlot.id}`));

    expect(await findControl('Shir, ₪50.00')).toBeOnTheScreen();
  });
});

describe('confirmation', () => {
  test('lands on the booking when the user goes back from Payment', async () => {
    await renderSetup();
    await confirmBooking();
    await findText('Pay with');

    act(() => router.back());

    expect(await findControl('Your game', 'heading')).toBeOnTheScreen();
  });

  test('returns to the slot’s day in the grid when the slot was just taken', async () => {
    server.setError('POST /bookings', 409, 'slot_taken');
    await renderSetup();

    await confirmBooking();

    expect(await findText('This slot was just booked')).toBeOnTheScreen();
    expect(await findControl('Tuesday, 12 January', 'radio')).toBeChecked();
  });

  test('says so when the slot is taken before the screen opens', async () => {
    server.setError(QUOTE_ROUTE, 409, 'slot_taken');

    await renderSetup();

    expect(await findControl('This slot was just booked', 'heading')).toBeOnTheScreen();
  });

  test('shows a changed price, and confirms at that price', async () => {
    server.setError('POST /bookings', 409, 'price_changed');
    await renderSetup();
    await findControl(CONFIRM_LABEL);
    setSlotQuote(server, buildSlot({ priceAgorot: 28_000 }));

    await confirmBooking();

    expect(await findText('The price is now ₪280.00')).toBeOnTheScreen();
    expect((await confirmBooking()).body.expectedPriceAgorot).toBe(28_000);
  });

  test('retries a timeout with the same key after the choices were edited', async () => {
    server.setTimedOut('POST /bookings');
    await renderSetup();
    const expectedKey = (await confirmBooking()).headers['Idempotency-Key'];
    await findText('It may have gone through');

    await pressControl('Invite Omer Katz');

    expect(expectedKey).toBeDefined();
    expect((await confirmBooking()).headers['Idempotency-Key']).toBe(expectedKey);
  });

  test('offers the retry of a timeout although the slot now reads as taken', async () => {
    server.setTimedOut('POST /bookings');
    const device = await renderSetup();
    await confirmBooking();
    await findText('It may have gone through');
    server.setError(QUOTE_ROUTE, 409, 'slot_taken');
    server.setResponse('POST /bookings', BOOKING);
    freezeDeviceClock(Date.now() + 60_000);

    act(() => device.setOnline(false));
    act(() => device.setOnline(true));
    await waitFor(() => expect(server.listRequests(QUOTE_ROUTE)).toHaveLength(4));
    await confirmBooking();

    expect(await findText('Pay with')).toBeOnTheScreen();
  });

  test('disables confirmation while offline', async () => {
    const device = await renderSetup();
    await findControl(CONFIRM_LABEL);

    act(() => device.setOnline(false));

    expect(await findControl(CONFIRM_LABEL)).toBeDisabled();
  });
});

test.each([
  ['2027-01-12T18:00:00Z', true],
  ['2027-01-12T18:30:00Z', false],
])('warns of another game at %s only if it overlaps the slot', async (start, isWarningExpected) => {
  setBookingLists(server, { upcoming: [buildBooking({ slot: buildSlot({ start }) })] });

  const device = await renderSetup();
  await waitUntilCached(device, '"scope":"upcoming"');
  await findControl(CONFIRM_LABEL);

  expect(queryText('You have another game at this time') !== null).toBe(isWarningExpected);
});
