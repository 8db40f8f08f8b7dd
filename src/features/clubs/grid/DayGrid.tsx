import { type ReactElement, useState } from 'react';

import type { Club, Court, SlotAlert, SlotDuration } from '@/api/generated';
import { listSlotAlertsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Column } from '@/components/Layout';
import { SlotAlertSheet } from '@/features/slotAlerts/SlotAlertSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getLocalized } from '@/i18n';
import { formatMinuteOfDay, getLocalDate } from '@/utils/time';

import type { SlotCriteria } from '../timeWindow';
import { CurrentTimeLine } from './CurrentTimeLine';
import { GridFrame } from './GridFrame';
import {
  findInitialRowIndex,
  type GridCell,
  type GridLayout,
  listFreeRowIndexes,
} from './gridLayout';
import { SlotCell } from './SlotCell';

interface DayGridProps {
  club: Club;
  date: string;
  durationMin: SlotDuration;
  /** The grid opens at the first free time from this minute of the day. */
  fromMin: number;
  layout: GridLayout;
  now: number;
}

function isAlertForCell(alert: SlotAlert, court: Court, criteria: SlotCriteria): boolean {
  return (
    (!alert.court || alert.court.courtId === court.courtId) &&
    alert.date === criteria.date &&
    alert.durationMin === criteria.durationMin &&
    alert.fromMin < criteria.toMin &&
    criteria.fromMin < alert.toMin
  );
}

export function DayGrid({
  club,
  date,
  durationMin,
  fromMin,
  layout,
  now,
}: DayGridProps): ReactElement {
  const [alertCell, setAlertCell] = useState<GridCell | null>(null);
  const isOnline = useIsOnline();
  const alerts = useScreenQuery(listSlotAlertsOptions()).data?.items ?? [];
  const clubAlerts = alerts.filter((alert) => alert.clubs.some(({ id }) => id === club.id));

  function getCellCriteria({ rowIndex, rowCount }: GridCell): SlotCriteria {
    const rows = layout.rows.slice(rowIndex, rowIndex + rowCount);
    return {
      date,
      durationMin,
      fromMin: Math.min(...rows.map((row) => row.fromMin)),
      toMin: Math.max(...rows.map((row) => row.toMin)),
    };
  }

  /** An alert is for any court, unless another court is already free in the cell's rows. */
  function findAlertCourt({ slot, rowIndex, rowCount }: GridCell): Court | undefined {
    const isOtherCourtFree = listFreeRowIndexes(layout).some(
      (index) => index >= rowIndex && index < rowIndex + rowCount,
    );
    if (!isOtherCourtFree) return undefined;
    return club.courts.find((court) => court.courtId === slot.courtId);
  }

  function renderCell(court: Court, cell: GridCell): ReactElement {
    const criteria = getCellCriteria(cell);
    return (
      <SlotCell
        key={cell.slot.id}
        {...cell}
        label={`${getLocalized(court, 'name')}, ${formatMinuteOfDay(criteria.fromMin)}`}
        hasAlert={clubAlerts.some((alert) => isAlertForCell(alert, court, criteria))}
        isDisabled={!isOnline}
        onCreateAlert={setAlertCell}
      />
    );
  }

  return (
    <>
      <GridFrame
        courts={club.courts}
        rows={layout.rows}
        initialRowIndex={findInitialRowIndex(layout, fromMin)}
      >
        {layout.columns.map(({ court, cells }) => (
          <Column key={court.courtId} isFlexible>
            {cells.map((cell) => renderCell(court, cell))}
          </Column>
        ))}
        {date === getLocalDate(now) && (
          <CurrentTimeLine rowIndex={layout.startedRowCount} now={now} />
        )}
      </GridFrame>
      {alertCell && (
        <SlotAlertSheet
          criteria={getCellCriteria(alertCell)}
          clubs={[club]}
          court={findAlertCourt(alertCell)}
          onClose={() => setAlertCell(null)}
        />
      )}
    </>
  );
}
