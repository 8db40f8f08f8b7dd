import { act, waitFor } from '@testing-library/react-native';

import { buildTimeline } from '@/features/paymentHistory/entries';

import { buildId, buildPage } from '../../../dev/fakeServer/fixtures/core';
import {
  buildPaymentRecord,
  buildPaymentSummary,
  buildRefund,
  buildSavedCard,
} from '../../../dev/fakeServer/fixtures/payments';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { findControl, findText, pressControl, queryText } from '../../support/queries';

const DELETE_CARD = `DELETE /me/cards/${buildSavedCard().id}`;

let server;

function setPayment(overrides) {
  server.setResponse('GET /payments', buildPage([buildPaymentRecord(overrides)]));
}

beforeEach(() => {
  server = createFakeServer();
  server.setResponse('GET /me/payment-summary', buildPaymentSummary());
  server.setResponse('GET /me/cards', buildPage([buildSavedCard()]));
  setPayment({ refunds: [buildRefund({ reason: 'players_added' })] });
});

describe('the history', () => {
  test('shows the month’s spending from the server', async () => {
    await renderScreen(server, '/payments');

    expect(await findText('Spent in January')).toBeOnTheScreen();
    expect(await findText('₪195.00')).toBeOnTheScreen();
  });

  test('never shows a failed refund as refunded', async () => {
    setPayment({ refunds: [buildRefund({ state: 'failed' })] });

    await renderScreen(server, '/payments');

    expect(await findText('Refund failed')).toBeOnTheScreen();
    expect(queryText('Refunded')).toBeNull();
  });

  test('says that a declined payment was not charged', async () => {
    setPayment({ state: 'failed', failureReason: 'declined' });

    await renderScreen(server, '/payments');

    expect(await findText('You were not charged')).toBeOnTheScreen();
  });

  test('names the class that a fee paid for', async () => {
    const subject = { ...buildPaymentRecord().subject, type: 'class', name: 'Net play clinic' };
    setPayment({ subject });

    await renderScreen(server, '/payments');

    expect(await findControl('Net play clinic')).toHaveTextContent(/Class fee/);
  });

  test('hides charges under the Refunds filter, offline too', async () => {
    const device = await renderScreen(server, '/payments');
    await findText('Your share');
    act(() => device.setOnline(false));

    await pressControl('Refunds');

    await waitFor(() => expect(queryText('Your share')).toBeNull());
    expect(queryText('Players were added')).toBeOnTheScreen();
  });

  test('does not link to a booking that the payer has left', async () => {
    setPayment({ subject: { ...buildPaymentRecord().subject, id: null } });
    await renderScreen(server, '/payments');

    await pressControl('Your share');

    await findText('7F3A91C2D0');
    expect(queryText('View the game')).toBeNull();
  });
});

describe('the timeline', () => {
  const payments = [
    buildPaymentRecord({
      id: buildId(1),
      createdAt: '2027-01-01T10:00:00Z',
      refunds: [buildRefund({ id: buildId(3), createdAt: '2027-01-03T10:00:00Z' })],
    }),
    buildPaymentRecord({ id: buildId(2), createdAt: '2027-01-02T10:00:00Z' }),
  ];

  test('orders charges and refunds by their own times', () => {
    const timeline = buildTimeline(payments, 'all', false);

    expect(timeline.map(({ id }) => id)).toEqual([buildId(3), buildId(2), buildId(1)]);
  });

  test('omits an entry that the next page could precede', () => {
    const timeline = buildTimeline(payments, 'all', true);

    expect(timeline.map(({ id }) => id)).toEqual([buildId(3), buildId(2)]);
  });
});

describe('a saved card', () => {
  test('is kept if the user cancels the deletion', async () => {
    await renderScreen(server, '/cards');
    await pressControl('Delete Visa');

    await pressControl('Keep card');

    expect(server.listRequests(DELETE_CARD)).toEqual([]);
  });

  test('shows why its deletion failed', async () => {
    server.setError(DELETE_CARD, 503, 'service_unavailable');
    await renderScreen(server, '/cards');
    await pressControl('Delete Visa');

    await pressControl('Delete card');

    expect(await findText('This service is unavailable')).toBeOnTheScreen();
  });
});
