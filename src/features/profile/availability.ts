/** Edits weekly availability through a mask with one entry per minute, from Sunday 00:00. */
import type { AvailabilityBlock } from '@/api/generated';

export const MINUTES_PER_DAY = 24 * 60;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const MINUTES_PER_WEEK = WEEKDAYS.length * MINUTES_PER_DAY;

export type Coverage = 'none' | 'partial' | 'full';

/** A block runs past midnight if `endMin` is below `startMin` or above 1440. */
export function getDurationMin({ startMin, endMin }: AvailabilityBlock): number {
  return endMin - startMin + (endMin < startMin ? MINUTES_PER_DAY : 0);
}

function listWeekMinutes(block: AvailabilityBlock): number[] {
  const start = block.weekday * MINUTES_PER_DAY + block.startMin;
  return Array.from(
    { length: getDurationMin(block) },
    (_, offset) => (start + offset) % MINUTES_PER_WEEK,
  );
}

export function buildMask(blocks: AvailabilityBlock[]): boolean[] {
  const mask = new Array<boolean>(MINUTES_PER_WEEK).fill(false);
  for (const minute of blocks.flatMap(listWeekMinutes)) mask[minute] = true;
  return mask;
}

/** Returns one block per run of available minutes, split at the API's limit of 24 hours. */
function buildBlocks(mask: boolean[]): AvailabilityBlock[] {
  // Starting at a gap keeps a run from Saturday night into Sunday in one block.
  const firstGap = Math.max(mask.indexOf(false), 0);
  const runs: { start: number; length: number }[] = [];
  for (let minute = firstGap; minute < firstGap + MINUTES_PER_WEEK; minute += 1) {
    if (!mask[minute % MINUTES_PER_WEEK]) continue;
    const run = runs.at(-1);
    if (run && run.start + run.length === minute && run.length < MINUTES_PER_DAY) run.length += 1;
    else runs.push({ start: minute, length: 1 });
  }
  return runs.map(({ start, length }) => {
    const weekday = Math.floor(start / MINUTES_PER_DAY) % WEEKDAYS.length;
    const startMin = start % MINUTES_PER_DAY;
    return { weekday, startMin, endMin: startMin + length };
  });
}

export function addBlock(
  blocks: AvailabilityBlock[],
  block: AvailabilityBlock,
): AvailabilityBlock[] {
  return buildBlocks(buildMask([...blocks, block]));
}

export function subtractBlock(
  blocks: AvailabilityBlock[],
  block: AvailabilityBlock,
): AvailabilityBlock[] {
  const mask = buildMask(blocks);
  for (const minute of listWeekMinutes(block)) mask[minute] = false;
  return buildBlocks(mask);
}

export function getCoverage(mask: boolean[], block: AvailabilityBlock): Coverage {
  const minutes = listWeekMinutes(block);
  if (minutes.every((minute) => mask[minute])) return 'full';
  return minutes.some((minute) => mask[minute]) ? 'partial' : 'none';
}
