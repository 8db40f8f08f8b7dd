import { act, screen } from '@testing-library/react-native';

import { startSession } from '@/stores/session';

import { buildProfile, OMER } from '../../dev/fakeServer/fixtures/core';
import { FakeDevice } from '../../dev/standIns/FakeDevice';
import { readCache, waitUntilCached } from '../support/cache';
import { createFakeServer, renderScreen } from '../support/fakeServer';
import { findText, pressControl } from '../support/queries';
import { signOutThroughSettings } from '../support/signIn';

let server;
let device;

beforeEach(() => {
  server = createFakeServer();
  device = new FakeDevice();
});

test('a failed refresh does not write the session token to the cache', async () => {
  const player = { token: 'secret-session-token', user: buildProfile() };
  await renderScreen(server, '/settings', { player, device });
  await findText('Noa Levi');
  server.setError('GET /me', 503, 'service_unavailable');

  device.pushReceiver.arrivals.emit();

  await waitUntilCached(device, '"errorUpdateCount":1');
  expect(readCache(device)).not.toContain(player.token);
});

test('a response that arrives after sign-out does not reach the next account', async () => {
  let sendResponse;
  server.setResponse('PATCH /me', () => new Promise((resolve) => (sendResponse = resolve)));
  await renderScreen(server, '/settings', { device });
  await pressControl('30 min', 'radio');
  await signOutThroughSettings();
  const user = buildProfile({ ...OMER, isProfileComplete: false });
  server.setResponse('GET /me', user);

  await act(async () => sendResponse(buildProfile()));
  act(() => startSession({ token: 'next-token', user }));

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue(OMER.displayName);
});

test('the app starts although its storage cannot be written', async () => {
  device.cacheStorage.setItem = () => Promise.reject(new Error('No space left on device'));

  await renderScreen(server, '/settings', { device });

  expect(await findText('Noa Levi')).toBeOnTheScreen();
});
