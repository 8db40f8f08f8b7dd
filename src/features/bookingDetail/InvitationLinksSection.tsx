import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { Column } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { LinksStep } from '@/features/bookingChanges/LinksStep';
import { listPhoneInvitations } from '@/features/bookings/shares';
import { isUpcoming } from '@/features/bookings/status';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';

/** Stays until every player who was invited by number has answered. */
export function InvitationLinksSection({ booking }: { booking: Booking }): ReactElement | null {
  const now = useServerTime();
  if (!isUpcoming(booking, now) || listPhoneInvitations(booking).length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeader title={t('bookingChanges.links.title')} />
      <LinksStep booking={booking} />
    </Column>
  );
}
