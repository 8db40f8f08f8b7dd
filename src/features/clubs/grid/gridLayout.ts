import type { Court, Slot } from '@/api/generated';

import { getMinuteOfDay, type TimeWindow, WHOLE_DAY, WINDOW_STEP_MIN } from '../timeWindow';

export const ROW_HEIGHT = 48;
/** A longer cell could fill a small screen without showing its label. */
const MAX_CELL_ROW_COUNT = 6;

export interface GridRow extends TimeWindow {
  start: string;
}

/** One free slot, or a run of consecutive slots that are all held, all booked or all started. */
export interface GridCell {
  /** The first slot. */
  slot: Slot;
  state: Slot['state'] | 'started';
  rowIndex: number;
  rowCount: number;
}

export interface GridLayout {
  rows: GridRow[];
  columns: { court: Court; cells: GridCell[] }[];
  startedRowCount: number;
}

function buildRows(slots: Slot[]): GridRow[] {
  const starts = [...new Set(slots.map((slot) => slot.start))].sort();
  const rows = starts.map((start) => ({ start, fromMin: getMinuteOfDay(start) }));
  return rows.map((row, index) => ({
    ...row,
    toMin: Math.min(row.fromMin + WINDOW_STEP_MIN, rows[index + 1]?.fromMin ?? WHOLE_DAY.toMin),
  }));
}

function buildCells(courtSlots: Slot[], rows: GridRow[], startedRowCount: number): GridCell[] {
  const slotsByStart = new Map(courtSlots.map((slot) => [slot.start, slot]));
  const cells: GridCell[] = [];
  rows.forEach((row, rowIndex) => {
    const slot = slotsByStart.get(row.start);
    if (!slot) return;
    const state = rowIndex < startedRowCount ? 'started' : slot.state;
    const previous = cells.at(-1);
    const extendsPrevious =
      state !== 'free' &&
      previous?.state === state &&
      previous.rowIndex + previous.rowCount === rowIndex &&
      previous.rowCount < MAX_CELL_ROW_COUNT;
    if (extendsPrevious) previous.rowCount += 1;
    else cells.push({ slot, state, rowIndex, rowCount: 1 });
  });
  return cells;
}

/** Lays out one day's slots of one duration: a column per court, a row per start time. */
export function buildGridLayout(slots: Slot[], courts: Court[], now: number): GridLayout {
  const rows = buildRows(slots);
  const startedRowCount = rows.filter((row) => Date.parse(row.start) <= now).length;
  const columns = courts.map((court) => {
    const courtSlots = slots.filter((slot) => slot.courtId === court.courtId);
    return { court, cells: buildCells(courtSlots, rows, startedRowCount) };
  });
  return { rows, columns, startedRowCount };
}

export function listFreeRowIndexes({ columns }: GridLayout): number[] {
  return columns.flatMap(({ cells }) =>
    cells.filter((cell) => cell.state === 'free').map((cell) => cell.rowIndex),
  );
}

/** Of the rows to come from `fromMin` on, returns the first with a free slot, or else the first. */
export function findInitialRowIndex(layout: GridLayout, fromMin: number): number {
  const windowRowIndex = layout.rows.findIndex((row) => row.fromMin >= fromMin);
  const firstRowIndex = Math.max(windowRowIndex, layout.startedRowCount);
  const freeRowIndexes = listFreeRowIndexes(layout).filter((index) => index >= firstRowIndex);
  return freeRowIndexes.length > 0 ? Math.min(...freeRowIndexes) : firstRowIndex;
}
