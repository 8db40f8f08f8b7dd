import { type ReactElement, useState } from 'react';

import type { Club, Court, SlotDuration } from '@/api/generated';
import { listSlotAlertsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Column } from '@/components/Layout';
import { SlotAlertSheet } from '@/features/slotAlerts/SlotAlertSheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getLocalized } from '@/i18n';
import { formatMinuteOfDay, getLocalDate } from '@/utils/time';

import type { SlotCriteria } from '../timeWindow';
import { findAlertCourt, getCellWindow, isAlertForCell } from './cellAlerts';
import { CurrentTimeLine } from './CurrentTimeLine';
import { GridFrame } from './GridFrame';
import { findInitialRowIndex, type GridCell, type GridLayout } from './gridLayout';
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

  function getCellCriteria(cell: GridCell): SlotCriteria {
    return { date, durationMin, ...getCellWindow(layout, cell) };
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
          court={findAlertCourt(layout, alertCell)}
          onClose={() => setAlertCell(null)}
        />
      )}
    </>
  );
}
