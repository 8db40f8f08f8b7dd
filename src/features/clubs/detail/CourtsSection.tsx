import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Club, Slot } from '@/api/generated';
import { listClubSlotsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { DayStrip } from '@/components/DayStrip';
import { Column, Row } from '@/components/Layout';
import { QueryState } from '@/components/QueryState';
import { ScrollContent } from '@/components/ScrollContent';
import { Skeleton } from '@/components/Skeleton';
import { Radius } from '@/constants/theme';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';

import { AVAILABILITY_QUERY_OPTIONS } from '../availabilityQuery';
import { DraftNotice } from '../DraftNotice';
import { DurationControl } from '../DurationControl';
import { DayGrid } from '../grid/DayGrid';
import { buildGridLayout } from '../grid/gridLayout';
import { EmptyDay } from './EmptyDay';
import type { ClubParams } from './useClubParams';

const SKELETON_ROW_COUNT = 9;
const SKELETON_COLUMN_COUNT = 3;

interface CourtsSectionProps {
  club: Club;
  params: ClubParams;
}

export function GridSkeleton(): ReactElement {
  return (
    <Column gap="xs">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <Row key={rowIndex} gap="xs">
          <Skeleton height={12} width={42} />
          {Array.from({ length: SKELETON_COLUMN_COUNT }, (_, columnIndex) => (
            <Column key={columnIndex} isFlexible>
              <Skeleton height={44} radius={Radius.sm} />
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

export function CourtsControls({ params }: { params: ClubParams }): ReactElement {
  return (
    <Column gap="sm">
      <DraftNotice title={t('clubs.draft.titleAtClub')} />
      <DayStrip date={params.date} onChange={(date) => router.setParams({ date })} />
      <DurationControl
        value={params.durationMin}
        onChange={(durationMin) => router.setParams({ durationMin })}
      />
    </Column>
  );
}

function DaySlots({ club, params, slots }: CourtsSectionProps & { slots: Slot[] }): ReactElement {
  const now = useServerTime();
  const { date, durationMin, fromMin } = params;
  const durationSlots = slots.filter((slot) => slot.durationMin === durationMin);
  const layout = buildGridLayout(durationSlots, club.courts, now);
  if (layout.startedRowCount === layout.rows.length) {
    return (
      <ScrollContent>
        <EmptyDay slots={slots} params={params} now={now} />
      </ScrollContent>
    );
  }
  return (
    <DayGrid
      key={date}
      club={club}
      date={date}
      durationMin={durationMin}
      fromMin={fromMin}
      layout={layout}
      now={now}
    />
  );
}

export function CourtsSection({ club, params }: CourtsSectionProps): ReactElement {
  const query = useScreenQuery({
    ...listClubSlotsOptions({ path: { id: club.id }, query: { date: params.date } }),
    ...AVAILABILITY_QUERY_OPTIONS,
    // A live event resets a cached day's age, though the day may have missed earlier events.
    staleTime: 0,
  });
  return (
    <QueryState query={query} skeleton={<GridSkeleton />}>
      {({ items }) => <DaySlots club={club} params={params} slots={items} />}
    </QueryState>
  );
}
