import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { redirectSystemPath } from '@/features/payment/returnLink';

import {
  buildBooking,
  buildPage,
  buildPaidShare,
  buildShare,
  NOA,
  OMER,
} from '../../../dev/fakeServer/fixtures/core';
import {
  buildPayment,
  buildRefund,
  buildSavedCard,
  buildSucceededPayment,
  CARD_FORM_URL,
} from '../../../dev/fakeServer/fixtures/payments';
import { freezeDeviceClock } from '../../support/clock';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { findControl, findText, pressControl, queryText } from '../../support/queries';

const BOOKING_PATH = `/bookings/${buildBooking().id}`;
const PAY_PATH = `${BOOKING_PATH}/pay`;
const GET_PAYMENT = `GET /payments/${buildPayment().id}`;
const DECLINED = { state: 'failed', failureReason: 'declined' };
const SAVED_CARD_CHARGE = { method: 'saved_card', cardFormUrl: null };

let server;

function setOwnShare(shareFields, bookingFields = {}) {
  const share = buildShare(NOA, { id: buildPayment().shareId, ...shareFields });
  const booking = buildBooking({ shares: [share, buildPaidShare(OMER)], ...bookingFields });
  server.setResponse(`GET ${BOOKING_PATH}`, booking);
}

function setPayment(payment) {
  server.setResponse('POST /payments', payment);
  server.setResponse(GET_PAYMENT, payment);
}

async function waitForPaymentRequests(requestCount) {
  await waitFor(() => expect(server.listRequests('POST /payments')).toHaveLength(requestCount));
  return server.listRequests('POST /payments');
}

async function startCardFormPayment() {
  const device = await renderScreen(server, PAY_PATH);
  await pressControl('Pay ₪62.50');
  await findText('Waiting for your payment');
  return device;
}

beforeEach(() => {
  server = createFakeServer();
  server.setResponse('GET /me/cards', buildPage([]));
  setOwnShare({});
  setPayment(buildPayment());
});

describe('the amount', () => {
  test('is the difference for a top-up', async () => {
    setOwnShare({ amountAgorot: 8334, paidAgorot: 6250, dueAgorot: 2084 });

    await renderScreen(server, PAY_PATH);

    expect(await findControl('Pay ₪20.84')).toBeOnTheScreen();
  });

  test('is the remaining balance for a cover', async () => {
    await renderScreen(server, `${PAY_PATH}?cover=1`);

    await pressControl('Pay ₪125.00');

    const [{ body }] = await waitForPaymentRequests(1);
    expect(body).toMatchObject({ payRemainingBalance: true, expectedAmountAgorot: 12_500 });
  });

  test('is shown again after the server refuses it as outdated', async () => {
    server.setError('POST /payments', 409, 'quote_changed');
    await renderScreen(server, PAY_PATH);
    await findControl('Pay ₪62.50');
    setOwnShare({ amountAgorot: 8334, dueAgorot: 8334 });

    await pressControl('Pay ₪62.50');

    expect(await findText('The amounts have just changed')).toBeOnTheScreen();
    expect(await findControl('Pay ₪83.34')).toBeOnTheScreen();
  });
});

describe('the explanation', () => {
  test('of a cover says that the organiser bears unpaid shares', async () => {
    await renderScreen(server, `${PAY_PATH}?cover=1`);

    expect(await findText('You bear any share that is never paid')).toBeOnTheScreen();
  });

  test.each([
    ['a covered share', { state: 'paid', isCovered: true }, 'goes back to whoever covered you'],
    ['a claimed seat', { claimExpiresAt: '2027-01-09T07:49:30Z' }, 'Your seat is held for 9 min'],
    ['an expired claim', { claimExpiresAt: '2027-01-09T07:40:00Z' }, 'seat is no longer held'],
    ['a paid share', { state: 'paid', dueAgorot: 0 }, 'Nothing left to pay'],
  ])('fits %s', async (_name, shareFields, expectedText) => {
    freezeDeviceClock();
    setOwnShare(shareFields);

    await renderScreen(server, PAY_PATH);

    expect(await findText(expectedText)).toBeOnTheScreen();
  });
});

describe('the card', () => {
  test('is not saved unless the user chooses to', async () => {
    await startCardFormPayment();

    expect(server.listRequests('POST /payments')[0].body.saveCard).toBe(false);
  });

  test('defaults to a new one if the saved card has expired', async () => {
    server.setResponse('GET /me/cards', buildPage([buildSavedCard({ expiryYear: 2026 })]));

    await renderScreen(server, PAY_PATH);

    expect(await findControl('New card', 'radio')).toBeChecked();
  });
});

describe('the request', () => {
  test('cannot be sent offline', async () => {
    const device = await renderScreen(server, PAY_PATH);
    await findControl('Pay ₪62.50', 'button', { disabled: false });

    act(() => device.setOnline(false));

    expect(await findControl('Pay ₪62.50')).toBeDisabled();
  });

  test('keeps its idempotency key on a retry after a timeout', async () => {
    server.setTimedOut('POST /payments');
    await renderScreen(server, PAY_PATH);
    await pressControl('Pay ₪62.50');
    await findText('This is taking too long');

    await pressControl('Pay ₪62.50');

    const [first, second] = await waitForPaymentRequests(2);
    expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
  });

  test('has one idempotency key on a double tap', async () => {
    await renderScreen(server, PAY_PATH);
    const button = await findControl('Pay ₪62.50', 'button', { disabled: false });

    fireEvent.press(button);
    fireEvent.press(button);

    await findText('Waiting for your payment');
    const requests = server.listRequests('POST /payments');
    expect(new Set(requests.map(({ headers }) => headers['Idempotency-Key'])).size).toBe(1);
  });

  test('gets a new idempotency key after a decline', async () => {
    server.setResponse('GET /me/cards', buildPage([buildSavedCard()]));
    setPayment(buildPayment({ ...SAVED_CARD_CHARGE, ...DECLINED }));
    await renderScreen(server, PAY_PATH);
    await pressControl('Pay ₪62.50');
    await pressControl('Choose another card');

    await pressControl('Pay ₪62.50');

    const [first, second] = await waitForPaymentRequests(2);
    expect(second.headers['Idempotency-Key']).not.toBe(first.headers['Idempotency-Key']);
  });
});

describe('a started payment', () => {
  test('reopens the same card form', async () => {
    const device = await startCardFormPayment();
    device.openPageUrl = null;

    await pressControl('Open the card form again');

    expect(device.openPageUrl).toBe(CARD_FORM_URL);
    expect(server.listRequests('POST /payments')).toHaveLength(1);
  });

  test('closes the card form once the server reports a success', async () => {
    const device = await startCardFormPayment();

    setPayment(buildSucceededPayment());

    await waitFor(() => expect(device.openPageUrl).toBeNull());
  });

  test('offers no second payment while a saved card is being charged', async () => {
    setPayment(buildPayment(SAVED_CARD_CHARGE));
    await renderScreen(server, PAY_PATH);

    await pressControl('Pay ₪62.50');

    await findText('Payment pending');
    expect(queryText('Choose another card')).toBeNull();
  });

  test('says that a charge goes back if the seat was lost meanwhile', async () => {
    await startCardFormPayment();
    server.setError(`GET ${BOOKING_PATH}`, 404, 'not_found');

    setPayment(buildSucceededPayment({ refunds: [buildRefund({ reason: 'not_owed' })] }));

    expect(await findText('₪62.50 was no longer owed')).toBeOnTheScreen();
  });

  test('resumes after the app was killed', async () => {
    const device = await startCardFormPayment();
    screen.unmount();
    setPayment(buildSucceededPayment());

    await renderScreen(server, '/', { device });

    expect(await findText('Payment complete')).toBeOnTheScreen();
  });

  test('is forgotten once the user closes the screen', async () => {
    const device = await startCardFormPayment();

    await pressControl('Close');

    await waitFor(async () =>
      expect(await device.cacheStorage.getItem('reva.activePayment')).toBeNull(),
    );
  });
});

describe('the return link', () => {
  test('leaves a running app on its screen', () => {
    expect(redirectSystemPath({ path: 'reva://payment-return?ok=1', initial: false })).toBeNull();
  });

  test('opens Home on a cold start', () => {
    expect(redirectSystemPath({ path: 'reva://payment-return', initial: true })).toBe('/');
  });

  test('does not affect other links', () => {
    const path = 'https://reva.test/invite/abc';

    expect(redirectSystemPath({ path, initial: false })).toBe(path);
  });
});
