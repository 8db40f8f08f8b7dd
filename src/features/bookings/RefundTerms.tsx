import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { Hint } from '@/components/Notice';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';

import { CancellationPolicy } from './CancellationPolicy';
import { describeCancellationTerms } from './cancellationTerms';

/** The club's policy applies when the organiser cancels. Other players leave under their own rule. */
export function RefundTerms({ booking }: { booking: Booking }): ReactElement {
  const now = useServerTime();
  const userId = useUserId();
  if (booking.organiserId === userId) return <CancellationPolicy terms={booking} />;
  const terms = describeCancellationTerms(booking, now);
  return (
    <>
      <Hint icon="arrow-undo-outline" message={t('bookingSetup.policy.leave')} />
      <Hint icon="refresh-outline" message={t('bookingSetup.policy.byOrganiser', { terms })} />
    </>
  );
}
