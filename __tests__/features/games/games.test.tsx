import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  buildClub,
  buildId,
  buildPage,
  buildPaidShare,
  buildShare,
  DANA,
  NOA,
  OMER,
} from '../../../dev/fakeServer/fixtures/core';
import { buildGame } from '../../../dev/fakeServer/fixtures/games';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { findControl, findText, pressControl, queryText } from '../../support/queries';

const GAME = buildGame();
const FULL_GAME = buildGame({ shares: [OMER, DANA].map(buildPaidShare) });
const CLAIMED_GAME = buildGame({ shares: [buildPaidShare(OMER), buildShare(NOA)] });
const HAIFA_CLUB = buildClub({ id: buildId(12), lat: 32.8, lng: 35 });
const LIVE_PATH = `/live/clubs/${GAME.club.id}`;

let server;

beforeEach(() => {
  server = createFakeServer();
  server.setResponse('GET /bookings', buildPage([]));
  server.setResponse('GET /clubs', buildPage([buildClub(), HAIFA_CLUB]));
  server.setResponse('GET /games', buildPage([GAME]));
  server.setResponse(`GET /games/${GAME.id}`, GAME);
});

function waitForGamesRequest(query) {
  return waitFor(() => expect(server.listRequests('GET /games').at(-1).query).toEqual(query));
}

describe('Play', () => {
  test('shows the price of the open seat', async () => {
    await renderScreen(server, '/play');

    expect(await findText('₪62.50')).toBeOnTheScreen();
  });

  test('hides Join on a full game', async () => {
    server.setResponse('GET /games', buildPage([FULL_GAME]));
    await renderScreen(server, '/play');

    await findText('Game is full');

    expect(queryText('Join game')).toBeNull();
  });

  test('disables Join while offline', async () => {
    const device = await renderScreen(server, '/play');
    await findControl('Join game');

    act(() => device.setOnline(false));

    expect(await findControl('Join game')).toBeDisabled();
  });

  test('offers payment for a seat that the user has claimed', async () => {
    server.setResponse('GET /games', buildPage([CLAIMED_GAME]));

    await renderScreen(server, '/play');

    expect(await findControl('Pay ₪62.50')).toBeEnabled();
  });

  test('says why a join was refused', async () => {
    server.setError(`POST /games/${GAME.id}/join`, 409, 'game_full');
    await renderScreen(server, '/play');

    await pressControl('Join game');

    expect(await findText('Game is full')).toBeOnTheScreen();
  });

  test('opens Classes & events from the route', async () => {
    await renderScreen(server, '/play?section=activities');

    expect(await findControl('Classes & events', 'radio')).toBeChecked();
  });
});

describe('filters', () => {
  test('the level range starts around the level of the user', async () => {
    await renderScreen(server, '/play');

    await pressControl('Level');
    await pressControl('Show games');

    await waitForGamesRequest({ levelMin: '3', levelMax: '4' });
  });

  test('the date is sent to the server', async () => {
    await renderScreen(server, '/play');

    await pressControl('Date');
    await pressControl('Tuesday, 12 January', 'radio');

    await waitForGamesRequest({ date: '2027-01-12' });
  });

  test('the distance is sent as the clubs in range', async () => {
    await renderScreen(server, '/play');

    await pressControl('Distance');
    await pressControl('Within 10 km', 'radio');

    await waitForGamesRequest({ clubId: GAME.club.id });
  });

  test('no game is listed if no club is in range', async () => {
    server.setResponse('GET /clubs', buildPage([HAIFA_CLUB]));
    await renderScreen(server, '/play');

    await pressControl('Distance');
    await pressControl('Within 10 km', 'radio');

    expect(await findText('No games match your filters')).toBeOnTheScreen();
  });

  test('Clear filters lists every game again', async () => {
    server.setResponse('GET /games', ({ query }) => buildPage(query.levelMin ? [] : [GAME]));
    await renderScreen(server, '/play');
    await pressControl('Level');
    await pressControl('Show games');

    await pressControl('Clear filters');

    expect(await findControl('Join game')).toBeOnTheScreen();
  });
});

describe('live seats', () => {
  const clubIds = [0, 1, 2, 3, 4, 5].map((index) => buildId(100 + index));
  const games = clubIds.map((id) => buildGame({ id, club: buildClub({ id }) }));
  const listLiveClubIds = () =>
    clubIds.filter((id) => server.listOpenSockets(`/live/clubs/${id}`).length > 0);

  test('game.updated refreshes the seats', async () => {
    await renderScreen(server, '/play');
    await waitFor(() => expect(server.listRequests('GET /games')).toHaveLength(2));
    server.setResponse('GET /games', buildPage([FULL_GAME]));
    const event = { type: 'game.updated', bookingId: GAME.id, clubId: GAME.club.id };

    act(() => server.emitEvent(LIVE_PATH, event));

    expect(await findText('Game is full')).toBeOnTheScreen();
  });

  test('at most four club sockets are open', async () => {
    server.setResponse('GET /games', buildPage(games));

    await renderScreen(server, '/play');

    await waitFor(() => expect(listLiveClubIds()).toEqual(clubIds.slice(0, 4)));
  });

  test('the sockets follow the visible cards', async () => {
    server.setResponse('GET /games', buildPage(games));
    await renderScreen(server, '/play');
    await findControl('Join game');

    fireEvent(screen.UNSAFE_getByType(FlatList), 'viewableItemsChanged', {
      viewableItems: [{ index: 3 }],
    });

    await waitFor(() => expect(listLiveClubIds()).toEqual(clubIds.slice(3)));
  });
});

describe('game detail', () => {
  test('shows the level of each player', async () => {
    await renderScreen(server, `/games/${GAME.id}`);

    expect(await findControl('Dana, ₪62.50, Level 3.8')).toBeOnTheScreen();
  });

  test('Join leads to Payment', async () => {
    server.setResponse(`POST /games/${GAME.id}/join`, CLAIMED_GAME);
    server.setResponse(`GET /bookings/${GAME.id}`, CLAIMED_GAME);
    await renderScreen(server, `/games/${GAME.id}`);

    await pressControl('Join game · ₪62.50');

    expect(await findControl('Payment', 'heading')).toBeOnTheScreen();
  });

  test('Share sends a link to the game', async () => {
    const device = await renderScreen(server, `/games/${GAME.id}`);

    await pressControl('Share');

    expect(device.sharedTexts).toEqual([expect.stringContaining(`/open/games/${GAME.id}`)]);
  });
});

describe('Games near you', () => {
  test('asks for joinable games at nearby clubs', async () => {
    await renderScreen(server, '/');

    await waitForGamesRequest({ clubId: GAME.club.id, isJoinable: 'true', limit: '4' });
  });

  test('shows how many seats are left', async () => {
    await renderScreen(server, '/');

    expect(await findText('1 seat left')).toBeOnTheScreen();
  });
});

test('Create open game on Club detail switches to the slots of that club', async () => {
  server.setResponse(`GET /clubs/${GAME.club.id}`, buildClub());
  await renderScreen(server, `/clubs/${GAME.club.id}?section=games`);

  await pressControl('Create open game');

  expect(await findText('For your open game')).toBeOnTheScreen();
  expect(queryText('Join game')).toBeNull();
});
