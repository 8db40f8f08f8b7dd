import { screen } from '@testing-library/react-native';

import { signOut } from '@/api/generated';

import { SAMPLE_PHONES } from '../../dev/testServer/TestServer';
import { fillField, findControl, findText, pressControl } from '../support/queries';
import { openApp, server } from '../support/realServer';
import { finishProfileSetup, verifyPhoneThroughScreen } from '../support/signIn';

test('a link that is opened while signed out resumes after sign-in', async () => {
  await openApp('/bookings');

  await verifyPhoneThroughScreen(server, SAMPLE_PHONES.noa);

  expect(await findText('My bookings')).toBeOnTheScreen();
});

test('a new account that completes its profile sees the empty state on Home', async () => {
  await openApp('/bookings');

  await verifyPhoneThroughScreen(server, server.generatePhone());
  await fillField('Your name', 'Neta Bar');
  await finishProfileSetup();

  expect(await findText('Book your first court')).toBeOnTheScreen();
});

test('Sign in with Apple prefills the name in profile setup', async () => {
  await openApp('/');

  await pressControl('Sign in with Apple');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Tamar Golan');
});

test('a revoked session returns to sign-in', async () => {
  const player = await server.createPlayer('Neta Bar');
  await signOut({ client: player.client });

  await openApp('/bookings', player);

  expect(await findControl('Send me a code')).toBeOnTheScreen();
});
