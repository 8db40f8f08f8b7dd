import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { OpenStep } from '@/features/bookingChanges/steps';
import { VISIBILITY_ICONS } from '@/features/bookingChanges/VisibilityStep';
import { RefundTerms } from '@/features/bookings/RefundTerms';
import { findOwnShare } from '@/features/bookings/shares';
import { isClosed, isUpcoming } from '@/features/bookings/status';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerTime } from '@/hooks/useServerTime';
import { getLocalized, t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatClubAddress } from '@/utils/address';
import { formatLevelRangeLabel } from '@/utils/levels';

interface BookingMenuProps {
  booking: Booking;
  onOpenStep: OpenStep;
}

function describeVisibility(booking: Booking): string {
  if (booking.visibility === 'private') return t('bookingChanges.visibility.private.hint');
  return formatLevelRangeLabel(booking);
}

export function BookingMenu({ booking, onOpenStep }: BookingMenuProps): ReactElement {
  const { club } = booking;
  const userId = useUserId();
  const isOnline = useIsOnline();
  const isChangeable = isUpcoming(booking, useServerTime());
  const isOrganiser = booking.organiserId === userId;
  const hasAccepted = findOwnShare(booking, userId)?.seatState === 'accepted';
  const exitType = isOrganiser ? 'cancel' : 'leave';
  return (
    <>
      <ListCard>
        {club.hasReplay && !isClosed(booking) && (
          <ListRow
            icon="videocam"
            title={t('bookingDetail.replay.title')}
            subtitle={t(
              `bookingDetail.replay.${booking.state === 'played' ? 'played' : 'upcoming'}`,
            )}
            onPress={() => router.push(`/moves?bookingId=${booking.id}`)}
          />
        )}
        <ListRow
          icon="location"
          title={getLocalized(club, 'name')}
          subtitle={formatClubAddress(club)}
          onPress={() => router.push(`/clubs/${club.id}`)}
        />
        {isChangeable && (
          <ListRow
            icon={VISIBILITY_ICONS[booking.visibility]}
            title={t(`bookingChanges.visibility.${booking.visibility}.label`)}
            subtitle={describeVisibility(booking)}
            onPress={isOrganiser ? () => onOpenStep({ type: 'visibility' }) : undefined}
          />
        )}
        {isChangeable && hasAccepted && (
          <ListRow
            icon={isOrganiser ? 'close-circle' : 'exit'}
            title={t(`bookingChanges.${exitType}.action`)}
            trailing={null}
            isDestructive
            isDisabled={!isOnline}
            onPress={() => onOpenStep({ type: 'preview', draft: { type: exitType } })}
          />
        )}
      </ListCard>
      {isChangeable && <RefundTerms booking={booking} />}
    </>
  );
}
