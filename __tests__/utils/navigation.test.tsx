import { screen } from '@testing-library/react-native';

import { buildPage } from '../../dev/fakeServer/fixtures/core';
import { createFakeServer, renderScreen } from '../support/fakeServer';
import { findControl, pressControl } from '../support/queries';

test('opening a tab after a cold start on a link leaves one tab bar', async () => {
  const server = createFakeServer();
  server.setResponse('GET /bookings', buildPage([]));
  await renderScreen(server, '/bookings');

  await pressControl('Book a court');

  await findControl('Clubs', 'tab', { selected: true });
  expect(screen.getAllByRole('tab', { name: 'Home', includeHiddenElements: true })).toHaveLength(1);
});
