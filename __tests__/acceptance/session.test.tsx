import { signOut } from '@/api/generated';

import { SAMPLE_PHONES } from '../../dev/testServer/TestServer';
import { fillField, findControl, findText, pressControl } from '../support/queries';
import { openApp, server } from '../support/realServer';

test('a link that is opened while signed out resumes after sign-in', async () => {
  await openApp('/bookings');

  await fillField('Mobile number', SAMPLE_PHONES.noa);
  await pressControl('Send me a code');
  await findText('Six-digit code');
  await fillField('Six-digit code', await server.readSmsCode(SAMPLE_PHONES.noa));
  await pressControl('Continue');

  expect(await findText('My bookings')).toBeOnTheScreen();
});

test('a revoked session returns to sign-in', async () => {
  const player = await server.createPlayer('Neta Bar');
  await signOut({ client: player.client });

  await openApp('/bookings', player);

  expect(await findControl('Send me a code')).toBeOnTheScreen();
});
