import type { Court, SlotAlert } from '@/api/generated';

import type { SlotCriteria, TimeWindow } from '../timeWindow';
import { type GridCell, type GridLayout, listFreeRowIndexes } from './gridLayout';

export function getCellWindow(layout: GridLayout, { rowIndex, rowCount }: GridCell): TimeWindow {
  const rows = layout.rows.slice(rowIndex, rowIndex + rowCount);
  return {
    fromMin: Math.min(...rows.map((row) => row.fromMin)),
    toMin: Math.max(...rows.map((row) => row.toMin)),
  };
}

/** An alert is for any court, unless another court is already free in the cell's rows. */
export function findAlertCourt(
  layout: GridLayout,
  { slot, rowIndex, rowCount }: GridCell,
): Court | undefined {
  const isOtherCourtFree = listFreeRowIndexes(layout).some(
    (index) => index >= rowIndex && index < rowIndex + rowCount,
  );
  if (!isOtherCourtFree) return undefined;
  return layout.columns.find(({ court }) => court.courtId === slot.courtId)?.court;
}

export function isAlertForCell(alert: SlotAlert, court: Court, criteria: SlotCriteria): boolean {
  return (
    (!alert.court || alert.court.courtId === court.courtId) &&
    alert.date === criteria.date &&
    alert.durationMin === criteria.durationMin &&
    alert.fromMin < criteria.toMin &&
    criteria.fromMin < alert.toMin
  );
}
