import type { ReactElement } from 'react';

import type { Activity } from '@/api/generated';
import { StatusPill } from '@/components/StatusPill';
import { t } from '@/i18n';

import { useActivityStatus } from './status';

const MAX_SCARCE_SEAT_COUNT = 3;

const TONES = {
  cancelled: 'error',
  ended: 'neutral',
  registered: 'success',
  pending: 'warning',
  inProgress: 'neutral',
  closed: 'neutral',
  full: 'neutral',
} as const;

interface ActivityStatusPillProps {
  activity: Activity;
  isOnHero?: boolean;
}

/** Renders nothing for an open activity with plenty of seats. */
export function ActivityStatusPill({
  activity,
  isOnHero,
}: ActivityStatusPillProps): ReactElement | null {
  const status = useActivityStatus(activity);
  if (status === 'open' || status === 'levelMismatch') {
    const count = activity.capacity - activity.registeredCount;
    if (count > MAX_SCARCE_SEAT_COUNT) return null;
    return <StatusPill label={t('activities.seatsLeft', { count })} />;
  }
  return (
    <StatusPill
      tone={isOnHero && status === 'registered' ? 'accent' : TONES[status]}
      label={t(`activities.status.${status}`)}
    />
  );
}
