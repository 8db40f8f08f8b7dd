import type { ReactElement } from 'react';

import type { Booking, Share } from '@/api/generated';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Hint } from '@/components/Notice';
import { getShareStatus } from '@/features/bookings/shares';
import { canManageSeats, countVacancies } from '@/features/bookings/status';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatLevelLabel } from '@/utils/levels';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { OccupantRow } from './OccupantRow';
import type { OpenStep } from './steps';

interface PlayersStepProps {
  booking: Booking;
  onOpenStep: OpenStep;
  onOpenProfile: (userId: string) => void;
}

function describeSeat(booking: Booking, share: Share): string {
  if (share.seatState === 'open') return formatMoney(share.amountAgorot);
  return joinDetails(
    share.userId === booking.organiserId && t('bookingChanges.players.organiser'),
    share.seatState === 'invited' && t('bookingChanges.players.invited'),
    share.player && formatLevelLabel(share.player.level),
    getShareStatus(share),
  );
}

export function PlayersStep({
  booking,
  onOpenStep,
  onOpenProfile,
}: PlayersStepProps): ReactElement {
  const userId = useUserId();
  const now = useServerTime();
  const canManage = canManageSeats(booking, userId, now);
  const isFull = countVacancies(booking) === 0;

  function getRowAction(share: Share): (() => void) | undefined {
    const { player } = share;
    if (share.userId === userId) return undefined;
    if (canManage) return () => onOpenStep({ type: 'seat', share });
    return player?.displayName ? () => onOpenProfile(player.id) : undefined;
  }

  return (
    <>
      <ListCard>
        {booking.shares.map((share) => (
          <OccupantRow
            key={share.id}
            occupant={share}
            subtitle={describeSeat(booking, share)}
            onPress={getRowAction(share)}
          />
        ))}
      </ListCard>
      {canManage && isFull && (
        <Hint icon="people-outline" message={t('bookingChanges.players.full')} />
      )}
      {canManage && !isFull && (
        <Button
          icon="person-add"
          label={t('bookingChanges.pickAddition.title')}
          requiresNetwork
          onPress={() => onOpenStep({ type: 'pickAddition', earlierPicks: [] })}
        />
      )}
    </>
  );
}
