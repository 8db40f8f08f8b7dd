import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getErrorCode } from '@/api/errors';
import { joinGame, listGames } from '@/api/generated';

import { payThroughScreen } from '../support/payment';
import { findControl, findText, pressControl, queryText } from '../support/queries';
import { openApp, server } from '../support/realServer';

/** Creates an open game whose only open seat costs ₪125.00. The sample data has none on `date`. */
async function createGame(date, levelRange = { levelMin: 3, levelMax: 4 }) {
  const organiser = await server.createPlayer('Hila Dor', { level: 4 });
  const slot = await organiser.findFreeSlot({ date });
  const settings = { playerCount: 2, visibility: 'open', ...levelRange };
  const booking = await organiser.createBooking(slot, [], settings);
  await organiser.payShare(booking.id);
  return booking;
}

/** Resolves to "joined" or to the error code. */
function requestJoin({ client }, game) {
  return joinGame({ client, path: { bookingId: game.id } }).then(() => 'joined', getErrorCode);
}

async function openPlayOnDay(dayLabel, player) {
  const device = await openApp('/play', player);
  await pressControl('Date');
  await pressControl(dayLabel, 'radio');
  await findText('Hila');
  return device;
}

test('Join leads to Payment, and paying for the last seat confirms the game', async () => {
  const game = await createGame('2027-01-17');
  const player = await server.createPlayer('Neta Bar');
  const device = await openPlayOnDay('17 January', player);

  await pressControl('Join game');
  await payThroughScreen(device, '₪125.00');
  await pressControl('Back');

  expect(await findText('You’re playing')).toBeOnTheScreen();
  expect((await player.getBooking(game.id)).state).toBe('confirmed');
});

test('the user who loses the last seat to another sees "Game is full"', async () => {
  const game = await createGame('2027-01-18');
  const winner = await server.createPlayer('Uri Paz');
  await openPlayOnDay('18 January', await server.createPlayer('Neta Bar'));
  const joinButton = await findControl('Join game');

  const outcome = await requestJoin(winner, game);
  fireEvent.press(joinButton);

  expect(outcome).toBe('joined');
  // The toast of the refusal, and the card once it is refreshed.
  await waitFor(() => expect(screen.getAllByText('Game is full')).toHaveLength(2));
});

test('exactly one of 20 concurrent joins takes the last seat', async () => {
  const game = await createGame('2027-01-19');
  const otherPlayers = await Promise.all(
    Array.from({ length: 19 }, (_, index) => server.createPlayer(`Player ${index}`)),
  );
  await openApp(`/games/${game.id}`, await server.createPlayer('Neta Bar'));

  await pressControl('Join game');
  const outcomes = await Promise.all(otherPlayers.map((player) => requestJoin(player, game)));

  const hasAppJoined = !outcomes.includes('joined');
  expect(outcomes.filter((code) => code === 'game_full')).toHaveLength(hasAppJoined ? 19 : 18);
  expect(await findText(hasAppJoined ? 'Pay ₪125.00' : 'Game is full')).toBeOnTheScreen();
});

test('Join is disabled with a level message for level 3.0 in a game for 4.0–5.0', async () => {
  await createGame('2027-01-20', { levelMin: 4, levelMax: 5 });

  await openPlayOnDay('20 January', await server.createPlayer('Neta Bar', { level: 3 }));

  expect(await findText('This game is for levels 4.0–5.0. Your level is 3.0.')).toBeOnTheScreen();
  expect(await findControl('Join game')).toBeDisabled();
});

test('Join disappears as soon as another player takes the last seat', async () => {
  const game = await createGame('2027-01-19');
  await openApp(`/games/${game.id}`, await server.createPlayer('Neta Bar'));
  await findControl('Join game');

  await requestJoin(await server.createPlayer('Uri Paz'), game);

  await waitFor(() => expect(queryText('Join game')).toBeNull());
});

test('Create open game publishes a game for the levels around the user’s own', async () => {
  const player = await server.createPlayer('Neta Bar', { level: 6 });
  await openApp('/play', player);

  await pressControl('Create open game');
  await pressControl('Book Yarkon Padel at');
  await pressControl('Confirm and pay my share');
  await findControl('Payment', 'heading');

  const { data } = await listGames({ client: player.client, query: { levelMin: 6 } });
  expect(data.items).toContainEqual(
    expect.objectContaining({ organiserId: player.user.id, levelMin: 5.5, levelMax: 6.5 }),
  );
});
