import { screen } from '@testing-library/react-native';

import { disputeResult, getStats, listNotifications } from '@/api/generated';

import { playSinglesGame, submitOrganiserWin } from '../../dev/testServer/results';
import { SAMPLE_PHONES } from '../../dev/testServer/TestServer';
import { waitUntilCached } from '../support/cache';
import { findText, pressControl } from '../support/queries';
import { openApp, server } from '../support/realServer';
import { enterGames } from '../support/score';

// These run first: the later tests move the clock, which confirms Noa's pending sample results.
describe('statistics', () => {
  let noa;

  beforeAll(async () => {
    noa = await server.signIn(SAMPLE_PHONES.noa);
  });

  test('show the totals of the confirmed results', async () => {
    await openApp('/me', noa);

    for (const label of ['Games: 12', 'Win rate: 75%', 'Win streak: 3']) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('stay readable after an offline restart', async () => {
    const device = await openApp('/me', noa);
    await waitUntilCached(device, 'levelTrend');
    screen.unmount();
    device.setOnline(false);

    await openApp('/me', noa, device);

    expect(await findText('+0.6 in 3 months')).toBeOnTheScreen();
  });
});

describe('a played game', () => {
  let game;

  beforeEach(async () => {
    game = await playSinglesGame(server);
  });

  test('shows a validation error for 7-3', async () => {
    await openApp(`/bookings/${game.booking.id}/score`, game.organiser);

    await enterGames(7, 3);

    expect(await findText('Set 1 must end 6–0 to 6–4, 7–5, or 7–6')).toBeOnTheScreen();
  });

  test('sends the opponent a confirmation request for 6-4, 6-3', async () => {
    await openApp(`/bookings/${game.booking.id}`, game.organiser);
    await pressControl('Enter the score');
    await enterGames(6, 4, 6, 3);

    await pressControl('Submit for confirmation');
    await findText('Waiting for confirmation');

    const { data: inbox } = await listNotifications({ client: game.opponent.client });
    expect(inbox.items[0]).toMatchObject({
      kind: 'result_submitted',
      body: expect.stringContaining('4–6, 3–6'),
    });
  });

  test('changes the level when the opponent confirms on Home', async () => {
    await submitOrganiserWin(game);
    await openApp('/', game.opponent);

    await pressControl('Confirm score');
    await findText('Score confirmed');
    await pressControl('Me', 'tab');

    expect(await findText('−0.1 in 1 day')).toBeOnTheScreen();
  });

  test('is excluded from statistics when the opponent disputes', async () => {
    const result = await submitOrganiserWin(game);
    await openApp(`/results/${result.id}`, game.opponent);

    await pressControl('Dispute');
    await pressControl('Dispute the score');
    await findText('Disputed by Gil');
    await server.setTime(result.autoConfirmAt);

    expect((await getStats({ client: game.organiser.client })).data.gamesPlayed).toBe(0);
  });

  test('accepts a new score after a dispute', async () => {
    const { id } = await submitOrganiserWin(game);
    await disputeResult({ client: game.opponent.client, path: { id } });
    await openApp(`/results/${id}`, game.organiser);

    await pressControl('Enter the score again');
    await enterGames(4, 6);
    await pressControl('Submit for confirmation');

    expect(await findText('Waiting for confirmation')).toBeOnTheScreen();
  });
});
