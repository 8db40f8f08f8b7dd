import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { getLocalized, t } from '@/i18n';
import { joinDetails } from '@/utils/text';
import { formatTimeRange, getEndTime } from '@/utils/time';

import { useBookingList } from './useBookingList';

interface ScheduleConflictNoticeProps {
  period: { start: string; durationMin: number };
  /** The booking that `period` belongs to, if it exists. */
  bookingId?: string;
}

/** Warns that `period` overlaps one of the user's upcoming games. The overlap is allowed. */
export function ScheduleConflictNotice({
  period,
  bookingId,
}: ScheduleConflictNoticeProps): ReactElement | null {
  const conflict = useBookingList('upcoming').data?.find(
    ({ id, slot }) =>
      id !== bookingId &&
      Date.parse(slot.start) < getEndTime(period) &&
      Date.parse(period.start) < getEndTime(slot),
  );
  if (!conflict) return null;
  return (
    <Notice
      icon="calendar-outline"
      title={t('myBookings.conflict')}
      message={joinDetails(formatTimeRange(conflict.slot), getLocalized(conflict.club, 'name'))}
    />
  );
}
