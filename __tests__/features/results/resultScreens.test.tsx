import { act } from '@testing-library/react-native';

import { buildPage, buildSlot, DANA, ELI, NOA, OMER } from '../../../dev/fakeServer/fixtures/core';
import {
  buildPlayedBooking,
  buildResult,
  buildUnscoredMatch,
} from '../../../dev/fakeServer/fixtures/results';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { fillField, findControl, findText, pressControl, queryText } from '../../support/queries';
import { enterGames } from '../../support/score';

const BOOKING_PATH = `/bookings/${buildPlayedBooking().id}`;
const MATCH_PATH = `/tournament-matches/${buildUnscoredMatch().id}`;
const RESULT_PATH = `/results/${buildResult().id}`;

let server;

beforeEach(() => {
  server = createFakeServer();
  server.setResponse(`GET ${BOOKING_PATH}`, buildPlayedBooking());
  server.setResponse(`GET ${BOOKING_PATH}/result`, { result: null });
  server.setResponse(`GET ${MATCH_PATH}`, buildUnscoredMatch());
  server.setResponse(`GET ${RESULT_PATH}`, buildResult());
  server.setResponse('POST /results', buildResult());
});

function renderScoreEntry() {
  return renderScreen(server, `${BOOKING_PATH}/score`);
}

async function submitScore() {
  await pressControl('Submit for confirmation');
  await findText('Waiting for confirmation');
  return server.listRequests('POST /results').at(-1).body;
}

describe('score entry', () => {
  test('reports an invalid set by its number', async () => {
    await renderScoreEntry();

    await enterGames(6, 4, 6, 5);

    expect(await findText('Set 2 must end')).toBeOnTheScreen();
  });

  test('names the winning team', async () => {
    await renderScoreEntry();

    await enterGames(4, 6);

    expect(await findText('Dana and Eli won')).toBeOnTheScreen();
  });

  test.each([
    ['an empty score', [], 'Enter at least one set'],
    ['half a set', [6], 'Set 1 needs the games of both teams'],
    ['7-6 without tiebreak points', [7, 6], 'Set 1 needs the tiebreak points'],
    ['one set each', [6, 4, 4, 6], 'Enter the deciding set'],
  ])('explains why %s cannot be submitted', async (_, gameCounts, expected) => {
    await renderScoreEntry();
    await enterGames(...gameCounts);

    await pressControl('Submit for confirmation');

    expect(await findText(expected)).toBeOnTheScreen();
  });

  test('submits tiebreak points', async () => {
    await renderScoreEntry();
    await enterGames(7, 6);

    await fillField('Set 1 tiebreak, your points', '12');
    await fillField('Set 1 tiebreak, their points', '10');

    expect((await submitScore()).sets).toEqual([{ a: 7, b: 6, tbA: 12, tbB: 10 }]);
  });

  test('omits a cleared set', async () => {
    await renderScoreEntry();
    await enterGames(6, 4, 2, 6);

    await pressControl('Clear set 2');

    expect((await submitScore()).sets).toHaveLength(1);
  });

  test('submits the chosen teams', async () => {
    await renderScoreEntry();
    await enterGames(6, 4);

    await pressControl('Change teams');
    await pressControl('With me', 'radio');
    await pressControl('Done');

    expect(await submitScore()).toMatchObject({
      teamA: [NOA.id, ELI.id],
      teamB: [DANA.id, OMER.id],
    });
  });

  test('keeps the score for a retry after a timeout', async () => {
    server.setTimedOut('POST /results');
    await renderScoreEntry();
    await enterGames(6, 4);
    await pressControl('Submit for confirmation');
    await findText('This is taking too long');

    server.setResponse('POST /results', buildResult());

    expect((await submitScore()).sets).toMatchObject([{ a: 6, b: 4 }]);
  });

  test('asks before discarding an entered score', async () => {
    await renderScoreEntry();
    await enterGames(6);

    await pressControl('Close');

    expect(await findControl('Keep editing')).toBeOnTheScreen();
  });

  test('disables submission while offline', async () => {
    const device = await renderScoreEntry();
    await enterGames(6, 4);

    act(() => device.setOnline(false));

    expect(await findControl('Submit for confirmation')).toBeDisabled();
  });

  test('is unavailable before the game starts', async () => {
    server.setResponse(
      `GET ${BOOKING_PATH}`,
      buildPlayedBooking({ state: 'confirmed', slot: buildSlot() }),
    );

    await renderScoreEntry();

    expect(await findText('once the game has started')).toBeOnTheScreen();
  });
});

describe('tournament match', () => {
  test("submits the user's pair as team A", async () => {
    await renderScreen(server, `${MATCH_PATH}/score`);

    await enterGames(6, 4);

    expect(await submitScore()).toMatchObject({
      matchId: buildUnscoredMatch().id,
      teamA: [OMER.id, NOA.id],
      winner: 'A',
    });
  });

  test('shows its existing result instead of the form', async () => {
    server.setResponse(`GET ${MATCH_PATH}`, buildUnscoredMatch({ resultId: buildResult().id }));

    await renderScreen(server, `${MATCH_PATH}/score`);

    expect(await findText('Waiting for confirmation')).toBeOnTheScreen();
  });
});

describe('result', () => {
  test('offers no confirmation to the submitter', async () => {
    await renderScreen(server, RESULT_PATH);
    await findText('Waiting for confirmation');

    expect(queryText('Confirm score')).toBeNull();
  });

  test('says why a dispute was refused', async () => {
    server.setResponse(
      `GET ${RESULT_PATH}`,
      buildResult({ submittedBy: DANA.id, canReview: true }),
    );
    server.setError(`POST ${RESULT_PATH}/dispute`, 409, 'result_confirmed');
    await renderScreen(server, RESULT_PATH);

    await pressControl('Dispute');
    await pressControl('Dispute the score');

    expect(await findText('This score is already confirmed')).toBeOnTheScreen();
  });

  test('says that a confirmation was automatic', async () => {
    server.setResponse(
      `GET ${RESULT_PATH}`,
      buildResult({ state: 'confirmed', autoConfirmAt: null }),
    );

    await renderScreen(server, RESULT_PATH);

    expect(await findText('Confirmed automatically')).toBeOnTheScreen();
  });
});

test("the list shows the user's games first in each set", async () => {
  const loss = buildResult({ teamA: [DANA.id, ELI.id], teamB: [NOA.id, OMER.id] });
  server.setResponse('GET /results', buildPage([loss]));

  await renderScreen(server, '/results');

  expect(await findText('4–6, 6–7 (7–9)')).toBeOnTheScreen();
});
