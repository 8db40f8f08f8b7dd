import { pressControl } from './queries';

/** Presses one key for each value. The selection moves to the next cell by itself. */
export async function enterGames(...gameCounts) {
  for (const gameCount of gameCounts) await pressControl(`${gameCount} game`);
}
