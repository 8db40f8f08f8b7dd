import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

import { OccupantRow } from './OccupantRow';
import { useGameSharing } from './useGameSharing';

/** Reva sends no message to an invited number, so the organiser passes on each seat's link. */
export function LinksStep({ booking }: { booking: Booking }): ReactElement {
  const shareGame = useGameSharing(booking);
  return (
    <>
      <Text variant="detail" color="textMuted">
        {t('bookingChanges.links.message')}
      </Text>
      <ListCard>
        {booking.shares
          .filter((share) => share.label)
          .map((share) => (
            <OccupantRow
              key={share.id}
              occupant={share}
              trailing={
                <Button
                  isSmall
                  label={t('bookingChanges.links.send')}
                  aria-label={t('bookingChanges.links.sendTo', { name: share.label })}
                  onPress={() => shareGame(share.invitationUrl)}
                />
              }
            />
          ))}
      </ListCard>
    </>
  );
}
