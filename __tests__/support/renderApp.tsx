import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

import { createApp } from '@/bootstrap/createApp';
import { resetAccountStores } from '@/stores/createAccountStore';
import { SESSION_STORAGE_KEY } from '@/stores/session';

import { FakeDevice } from '../../dev/standIns/FakeDevice';
import { serializeSession } from '../../dev/standIns/storedSession';

/** Starts the whole app at `route`. A `device` from an earlier call makes it a restart. */
export async function renderApp(connection, route, { player, device = new FakeDevice() } = {}) {
  resetAccountStores();
  if (player) await device.secureStorage.setItem(SESSION_STORAGE_KEY, serializeSession(player));
  const App = createApp(device.createServices(connection), getMockContext('app'));
  render(<App location={route} />);
  await screen.findAllByRole('button');
  return device;
}
