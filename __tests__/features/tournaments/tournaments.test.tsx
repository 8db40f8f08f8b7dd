import { screen } from '@testing-library/react-native';

import { getRoundName } from '@/features/tournaments/rounds';

import {
  ACTIVITY_ID,
  buildActivity,
  buildBracket,
  buildRegistration,
  USER_PAIR,
} from '../../../dev/fakeServer/fixtures/activities';
import { DANA, ELI, NOA, OMER } from '../../../dev/fakeServer/fixtures/core';
import { createFakeServer, renderScreen } from '../../support/fakeServer';
import { findControl, findText, matchText, pressControl, queryText } from '../../support/queries';

const ACTIVITY_PATH = `/activities/${ACTIVITY_ID}`;

let server;

function renderTournament(overrides) {
  const activity = buildActivity({
    type: 'tournament',
    registration: buildRegistration(),
    ...overrides,
  });
  server.setResponse(`GET ${ACTIVITY_PATH}`, activity);
  return renderScreen(server, ACTIVITY_PATH);
}

function renderBracket(bracket = buildBracket(), start = '2027-01-09T06:00:00Z') {
  server.setResponse(`GET ${ACTIVITY_PATH}/bracket`, bracket);
  return renderTournament({ state: 'drawn', start });
}

beforeEach(() => {
  server = createFakeServer();
});

describe('before the draw', () => {
  const players = [
    { ...NOA, partnerId: null },
    { ...OMER, partnerId: null },
    { ...DANA, partnerId: ELI.id },
    { ...ELI, partnerId: DANA.id },
  ];

  test('offers only unpaired players as partners', async () => {
    await renderTournament({ players });

    await pressControl('Choose your partner');

    expect(await findControl('Omer Katz', 'radio')).toBeOnTheScreen();
    expect(queryText('Dana Mizrahi')).toBeNull();
  });

  test('explains a refused choice of partner', async () => {
    server.setError(`PUT ${ACTIVITY_PATH}/partner`, 409, 'partner_unavailable');
    await renderTournament({ players });
    await pressControl('Choose your partner');
    await pressControl('Omer Katz', 'radio');

    await pressControl('Save');

    expect(await findText('That player can’t be your partner')).toBeOnTheScreen();
  });

  test('waits for a partner who has not chosen the user', async () => {
    await renderTournament({ players: players.with(0, { ...NOA, partnerId: OMER.id }) });

    expect(await findText('Waiting for Omer')).toBeOnTheScreen();
  });

  test('says when the bracket appears', async () => {
    await renderTournament({ registrationDeadline: '2027-01-12T16:00:00Z' });

    await pressControl('Bracket', 'radio');

    expect(await findText('The bracket appears Tue 12 Jan, 18:00')).toBeOnTheScreen();
  });
});

describe('the bracket', () => {
  test('names the rounds back from the final', () => {
    const names = [0, 1, 2, 3].map((roundIndex) => getRoundName(roundIndex, 4));

    expect(names).toEqual(['Round of 16', 'Quarter-finals', 'Semi-finals', 'Final']);
  });

  test('describes a played match with the winners first', async () => {
    await renderBracket();

    expect(await findControl('You, Omer beat Dana, Eli 6–3, 7–5')).toBeOnTheScreen();
  });

  test('isolates the games, so that Hebrew cannot reverse the sets', async () => {
    await renderBracket();

    expect(await screen.findByText('\u20666 7\u2069')).toBeOnTheScreen();
  });

  test('shows a bye', async () => {
    await renderBracket();

    expect(
      await screen.findByLabelText(matchText('Maya, Shir advance with a bye')),
    ).toBeOnTheScreen();
  });

  test('names the next opponents', async () => {
    await renderBracket();

    expect(await findText('Your next match is against Maya and Shir')).toBeOnTheScreen();
  });

  test('disables score entry before the start', async () => {
    await renderBracket(buildBracket(), '2027-01-09T08:00:00Z');

    expect(await findControl('Enter the score')).toBeDisabled();
  });

  test('names the champions', async () => {
    await renderBracket(buildBracket({ championPairId: USER_PAIR.id }));

    expect(await findText('You and Omer are the champions')).toBeOnTheScreen();
  });
});
