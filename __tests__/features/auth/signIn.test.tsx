import { act, screen, waitFor } from '@testing-library/react-native';

import { recordServerTime } from '@/stores/serverClock';

import { freezeDeviceClock } from '../../support/clock';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { fillField, findControl, findText, pressControl } from '../../support/queries';

const PHONE = '052-234-5678';

let server;

beforeEach(() => {
  server = createFakeServer();
  server.setResponse('POST /auth/sms/request', () => undefined);
  server.setError('POST /auth/sms/verify', 400, 'invalid_code');
  server.setResponse('POST /auth/apple/nonce', { nonce: 'nonce' });
});

function openSignIn() {
  return renderScreen(server, '/auth/sign-in', { player: null });
}

async function requestCode(phone = PHONE) {
  await openSignIn();
  await fillField('Mobile number', phone);
  await pressControl('Send me a code');
}

async function enterWrongCode(text) {
  await fillField('Six-digit code', text);
  await findText('Wrong or expired code');
}

function listVerifications() {
  return server.listRequests('POST /auth/sms/verify').map(({ body }) => body);
}

test('asks for a number when the field is empty', async () => {
  await requestCode('');

  expect(await findText('Enter your mobile number.')).toBeOnTheScreen();
});

test('keeps a refused landline in the field', async () => {
  server.setError('POST /auth/sms/request', 422, 'landline_phone', { phone: 'is a landline' });

  await requestCode('03-555-0101');
  await findText('That is a landline.');

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('03-555-0101');
});

test('offers a retry after the code request times out', async () => {
  server.setTimedOut('POST /auth/sms/request');

  await requestCode();

  expect(await findControl('Try again')).toBeEnabled();
});

test.each(['Send me a code', 'Sign in with Apple'])(
  'disables "%s" while offline',
  async (label) => {
    const device = await openSignIn();

    act(() => device.setOnline(false));
    await findText("You're offline");

    expect(await findControl(label)).toBeDisabled();
  },
);

test('switches to Hebrew', async () => {
  await openSignIn();

  await pressControl('עברית');

  expect(await findControl('שלחו לי קוד')).toBeOnTheScreen();
});

test('submits a pasted code without its spaces', async () => {
  await requestCode();

  await enterWrongCode(' 123 456 ');

  expect(listVerifications()).toMatchObject([{ code: '123456' }]);
});

test('keeps the plus sign of a foreign number', async () => {
  await requestCode('+44 7400 123456');

  await enterWrongCode('123456');

  expect(listVerifications()).toMatchObject([{ phone: '+44 7400 123456' }]);
});

test('starts a new code with the first digit typed after a wrong one', async () => {
  await requestCode();
  await enterWrongCode('123456');

  await fillField('Six-digit code', '1234569');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('9');
});

test('submits the same code on retry after a timeout', async () => {
  server.setTimedOut('POST /auth/sms/verify');
  await requestCode();
  await fillField('Six-digit code', '123456');

  await pressControl('Try again');

  await waitFor(() =>
    expect(listVerifications()).toMatchObject([{ code: '123456' }, { code: '123456' }]),
  );
});

test('disables resending during the countdown', async () => {
  freezeDeviceClock();
  await requestCode();

  expect(await findControl('New code in 0:')).toBeDisabled();
});

test('sends a new code after the countdown', async () => {
  freezeDeviceClock();
  await requestCode();
  await findControl('New code in 0:');
  server.time = '2027-01-09T07:42:00Z';
  act(() => recordServerTime(server.time));

  await pressControl('Send a new code');

  expect(await findText('A new code is on its way')).toBeOnTheScreen();
});

test('shows no error when the Apple sheet is cancelled', async () => {
  server.setResponse('POST /dev/apple/authorize', () => null);
  await openSignIn();

  await pressControl('Sign in with Apple');
  await waitFor(() => expect(server.listRequests('POST /dev/apple/authorize')).toHaveLength(1));
  await waitFor(async () => expect(await findControl('Sign in with Apple')).toBeEnabled());

  expect(screen.queryByRole('alert')).toBeNull();
});
