import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { listPhoneInvitations } from '@/features/bookings/shares';
import { t } from '@/i18n';

import { OccupantRow } from './OccupantRow';
import { SendLinkButton } from './SendLinkButton';

/** Reva sends no message to an invited number, so the organiser passes on each seat's link. */
export function LinksStep({ booking }: { booking: Booking }): ReactElement {
  return (
    <>
      <Text variant="detail" color="textMuted">
        {t('bookingChanges.links.message')}
      </Text>
      <ListCard>
        {listPhoneInvitations(booking).map((share) => (
          <OccupantRow
            key={share.id}
            occupant={share}
            trailing={<SendLinkButton booking={booking} share={share} />}
          />
        ))}
      </ListCard>
    </>
  );
}
