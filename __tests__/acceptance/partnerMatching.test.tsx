import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listBookings, updateProfile } from '@/api/generated';

import { findControl, findText, pressControl, queryText } from '../support/queries';
import { openApp, server } from '../support/realServer';

/** No sample player is close to this profile, so two players who share it rank first. */
const PROFILE = {
  level: 7,
  homeCity: 'eilat',
  style: 'defensive',
  availability: [{ weekday: 3, startMin: 780, endMin: 900 }],
};

let viewer;
let partner;

beforeEach(async () => {
  viewer = await server.createPlayer('Neta Bar', { ...PROFILE, isDiscoverable: false });
  partner = await server.createPlayer('Hila Dor', PROFILE);
  await openApp('/matches', viewer);
  await findText('Hila Dor');
});

afterEach(() => updateProfile({ client: partner.client, body: { isDiscoverable: false } }));

function pressOnFirstCard(name) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
}

test('an identical profile ranks first with a score of 100%', () => {
  expect(screen.getAllByText(/^\d+%$/)[0]).toHaveTextContent('100%');
});

test('Save adds the player to the Saved list', async () => {
  pressOnFirstCard('Save');
  await findControl('Saved');

  await pressControl('Saved', 'radio');

  expect(await findText('Hila Dor')).toBeOnTheScreen();
});

test('Invite to game carries the player through slot choice into the booking', async () => {
  pressOnFirstCard('Invite to game');
  await pressControl('Book Red Sea Padel at');
  await pressControl('Confirm and pay my share');
  await findControl('Payment', 'heading');

  const { data } = await listBookings({ client: partner.client });
  expect(data.items).toMatchObject([{ organiserId: viewer.user.id }]);
});

test('blocking a player from their profile returns to Matches without them', async () => {
  await pressControl('Hila Dor');
  await pressControl('Report or block');
  await pressControl('Block Hila');

  await pressControl('Block');

  await findControl('Suggested', 'radio');
  await waitFor(() => expect(queryText('Hila Dor')).toBeNull());
});
