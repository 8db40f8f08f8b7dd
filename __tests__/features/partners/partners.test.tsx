import { act, screen } from '@testing-library/react-native';

import { describeSharedTimes } from '@/features/partners/matchReasons';

import { buildPage, buildProfile, DANA, NOA } from '../../../dev/fakeServer/fixtures/core';
import { buildPartner, buildPlayerProfile } from '../../../dev/fakeServer/fixtures/partners';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { findControl, findText, pressControl, queryText } from '../../support/queries';

const PLAYER_ROUTE = `/players/${DANA.id}`;

let server;

beforeEach(() => {
  server = createFakeServer();
  server.setResponse('GET /partners', buildPage([buildPartner()]));
  server.setResponse(`GET ${PLAYER_ROUTE}`, buildPlayerProfile());
});

function buildBlocks(weekdays, startHour, endHour) {
  return weekdays.map((weekday) => ({ weekday, startMin: startHour * 60, endMin: endHour * 60 }));
}

test.each([
  ['No times in common', []],
  ['Fri morning', buildBlocks([5], 7, 13)],
  ['Sun, Tue evenings', [...buildBlocks([0, 2], 18, 22), ...buildBlocks([5], 6, 12)]],
  ['Mon evening', [...buildBlocks([1], 17, 18), ...buildBlocks([1], 20, 22)]],
  ['4 afternoons a week', buildBlocks([0, 1, 2, 3], 13, 16)],
  ['Sun night', buildBlocks([0], 0, 1)],
])('describeSharedTimes returns "%s"', (expected, blocks) => {
  expect(describeSharedTimes(blocks)).toBe(expected);
});

describe('Matches', () => {
  test('a card says why the player fits', async () => {
    await renderScreen(server, '/matches');

    expect(await findControl('Dana Mizrahi')).toHaveTextContent(
      /Level 3.8 · 2 km away.*85%.*Tue evening.*Balanced.*Left side/,
    );
  });

  test('the empty state leads to editing availability', async () => {
    server.setResponse('GET /partners', buildPage([]));
    await renderScreen(server, '/matches');

    await pressControl('Edit availability');

    expect(await findText('When can you play?')).toBeOnTheScreen();
  });

  test('a user without availability is asked to add it', async () => {
    server.setResponse('GET /me', buildProfile({ availability: [] }));

    await renderScreen(server, '/matches');

    expect(await findControl('Add times')).toBeOnTheScreen();
  });

  test('pressing Saved removes the player from the Saved list', async () => {
    server.setResponse('GET /partners/saved', buildPage([buildPartner({ isSaved: true })]));
    server.setResponse(`DELETE /partners/saved/${DANA.id}`, () =>
      server.setResponse('GET /partners/saved', buildPage([])),
    );
    await renderScreen(server, '/matches');
    await pressControl('Saved', 'radio');

    await pressControl('Saved');

    expect(await findText('No saved players yet')).toBeOnTheScreen();
  });

  test('a failed save is reported', async () => {
    server.setTimedOut(`PUT /partners/saved/${DANA.id}`);
    await renderScreen(server, '/matches');

    await pressControl('Save');

    expect(await findText('This is taking too long')).toBeOnTheScreen();
  });

  test('Save is disabled while offline', async () => {
    const device = await renderScreen(server, '/matches');
    await findControl('Save');

    act(() => device.setOnline(false));

    expect(await findControl('Save')).toBeDisabled();
  });
});

describe('player profile', () => {
  test('compares the level with that of the user', async () => {
    await renderScreen(server, PLAYER_ROUTE);

    expect(await findText('0.2 above yours')).toBeOnTheScreen();
  });

  test('a player who is left out of Matches cannot be saved', async () => {
    server.setResponse(`GET ${PLAYER_ROUTE}`, buildPlayerProfile({ match: null }));
    await renderScreen(server, PLAYER_ROUTE);

    await findControl('Invite to game');

    expect(queryText('Save')).toBeNull();
  });

  test('the profile of the user has no action but Back', async () => {
    server.setResponse(`GET /players/${NOA.id}`, buildPlayerProfile({ ...NOA, match: null }));
    await renderScreen(server, `/players/${NOA.id}`);

    await findText('On Reva since');

    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  });
});
