import { type Booking, type Result, submitResult } from '@/api/generated';
import { addDays, getEndTime, getLocalDate } from '@/utils/time';

import type { ApiPlayer } from './ApiPlayer';
import { bookGame } from './bookGame';
import type { TestServer } from './TestServer';

export interface SinglesGame {
  booking: Booking;
  organiser: ApiPlayer;
  opponent: ApiPlayer;
}

/** Books and pays a game for two new players, then moves the server's clock to its end. */
export async function playSinglesGame(
  server: TestServer,
  [organiserName, opponentName] = ['Neta Bar', 'Gil Amar'],
): Promise<SinglesGame> {
  const organiser = await server.createPlayer(organiserName);
  const opponent = await server.createPlayer(opponentName);
  const date = addDays(getLocalDate(await server.getTime()), 1);
  const booking = await bookGame(organiser, [opponent], { date });
  await server.setTime(getEndTime(booking.slot));
  return { booking, organiser, opponent };
}

export async function submitOrganiserWin({
  booking,
  organiser,
  opponent,
}: SinglesGame): Promise<Result> {
  const { data } = await submitResult({
    client: organiser.client,
    body: {
      bookingId: booking.id,
      teamA: [organiser.user.id],
      teamB: [opponent.user.id],
      sets: [
        { a: 6, b: 4 },
        { a: 6, b: 3 },
      ],
      winner: 'A',
    },
  });
  return data;
}
