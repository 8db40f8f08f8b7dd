import { act, waitFor } from '@testing-library/react-native';

import {
  ACTIVITY_ID,
  buildActivity,
  buildRefundQuote,
  buildRegistration,
  REGISTRATION_ID,
} from '../../../dev/fakeServer/fixtures/activities';
import { buildPage, DANA } from '../../../dev/fakeServer/fixtures/core';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { findControl, findText, pressControl, queryText } from '../../support/queries';

const LIST_ROUTE = '/play?section=activities';
const ACTIVITY_PATH = `/activities/${ACTIVITY_ID}`;
const QUOTE_REQUEST = `GET /registrations/${REGISTRATION_ID}/cancellation-quote`;
const CANCEL_REQUEST = `POST /registrations/${REGISTRATION_ID}/cancel`;

let server;

function renderActivity(overrides) {
  server.setResponse(`GET ${ACTIVITY_PATH}`, buildActivity(overrides));
  return renderScreen(server, ACTIVITY_PATH);
}

beforeEach(() => {
  server = createFakeServer();
  server.setResponse('GET /activities', ({ query }) =>
    buildPage(query.type === 'tournament' ? [] : [buildActivity()]),
  );
});

describe('the list', () => {
  test('shows the player count, and the fee on the button', async () => {
    await renderScreen(server, LIST_ROUTE);

    expect(await findText('3 of 8 players')).toBeOnTheScreen();
    expect(await findControl('Register · ₪90.00')).toBeEnabled();
  });

  test('filters by the level of the profile', async () => {
    await renderScreen(server, LIST_ROUTE);

    await pressControl('My level');

    await waitFor(() =>
      expect(server.listRequests('GET /activities').at(-1).query).toEqual({ level: '3.6' }),
    );
  });

  test('clears filters that match nothing', async () => {
    await renderScreen(server, LIST_ROUTE);
    await pressControl('Tournaments');

    await pressControl('Clear filters');

    expect(await findText('Smash Clinic')).toBeOnTheScreen();
  });
});

describe('registering', () => {
  test('is disabled outside the level range, with the reason', async () => {
    await renderActivity({ levelMin: 4, levelMax: 5 });

    expect(await findText('This is for levels 4.0–5.0. Your level is 3.6.')).toBeOnTheScreen();
    expect(await findControl('Register')).toBeDisabled();
  });

  test('is disabled while offline', async () => {
    const device = await renderActivity();
    await findControl('Register');

    act(() => device.setOnline(false));

    expect(await findControl('Register')).toBeDisabled();
  });

  test('is not offered for a full activity', async () => {
    await renderActivity({ registeredCount: 8 });

    await findText('8 of 8 players');

    expect(queryText('Register ·')).toBeNull();
  });

  test('reports that another player took the last seat', async () => {
    server.setError(`POST ${ACTIVITY_PATH}/registrations`, 409, 'activity_full');
    await renderActivity();

    await pressControl('Register');

    expect(await findText('The last seat was just taken.')).toBeOnTheScreen();
  });

  test('offers payment of the held fee after the price has changed', async () => {
    const registration = buildRegistration({ state: 'pending', holdUntil: '2027-01-09T07:48:00Z' });

    await renderActivity({ feeAgorot: 12_000, registration });

    expect(await findControl('Pay now · ₪90.00')).toBeEnabled();
  });

  test('offers no payment after the hold has expired', async () => {
    const registration = buildRegistration({
      state: 'cancelled',
      cancellationReason: 'hold_expired',
    });
    server.setResponse(`GET ${ACTIVITY_PATH}`, buildActivity({ registration }));

    await renderScreen(server, `${ACTIVITY_PATH}/pay`);

    expect(await findText('No seat is held for you')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  test('counts the seats that the club sold in the roster', async () => {
    await renderActivity({ registeredCount: 4, players: [{ ...DANA, partnerId: null }] });

    await pressControl('Players', 'radio');

    expect(await findText('Dana Mizrahi')).toBeOnTheScreen();
    expect(await findText('3 players registered at the club')).toBeOnTheScreen();
  });

  test('shows the refund after a cancellation by the club', async () => {
    const cancellation = { state: 'cancelled', cancellationReason: 'cancelled_by_club' };

    await renderActivity({
      ...cancellation,
      registration: buildRegistration({ ...cancellation, refundAgorot: 9000 }),
    });

    expect(await findText('Cancelled by the club')).toBeOnTheScreen();
    expect(await findText('Your refund is ₪90.00')).toBeOnTheScreen();
  });

  test('shows the new refund when the quote has changed', async () => {
    server.setResponse(QUOTE_REQUEST, buildRefundQuote(100));
    server.setError(CANCEL_REQUEST, 409, 'quote_changed');
    await renderActivity({ registration: buildRegistration() });
    await pressControl('Cancel registration');
    await findText('You get back');
    server.setResponse(QUOTE_REQUEST, buildRefundQuote(50));

    await pressControl('Cancel and refund ₪90.00');

    expect(await findControl('Cancel and refund ₪45.00')).toBeOnTheScreen();
  });

  test('adds a registration to the calendar', async () => {
    const device = await renderActivity({ registration: buildRegistration() });

    await pressControl('Calendar');

    await findText('Added to your calendar');
    expect(device.calendarEvents).toEqual([
      {
        title: 'Smash Clinic',
        location: 'Yarkon Padel, 1 Park Road, Tel Aviv',
        start: new Date('2027-01-12T17:00:00Z'),
        end: new Date('2027-01-12T18:30:00Z'),
      },
    ]);
  });

  test('shares a link to the activity', async () => {
    const device = await renderActivity();

    await pressControl('Share');

    expect(device.sharedTexts).toEqual([expect.stringContaining(`/open${ACTIVITY_PATH}`)]);
  });
});
