import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking, Invitation } from '@/api/generated';
import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { findOwnShare } from '@/features/bookings/shares';
import { isClosed, isUpcoming } from '@/features/bookings/status';
import { InvitationFooter } from '@/features/invitation/InvitationFooter';
import { BookAgainButton } from '@/features/rebooking/BookAgainButton';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatMoney } from '@/utils/money';

import { CoverButton } from './CoverButton';

/** The user's next action, if the booking has one. */
export function BookingFooter({ booking }: { booking: Booking }): ReactElement | null {
  const userId = useUserId();
  const now = useServerTime();
  const ownShare = findOwnShare(booking, userId);
  if (!ownShare) return null;
  const { invitationToken, dueAgorot, paidAgorot } = ownShare;
  const canCover = booking.organiserId === userId && booking.remainingAgorot > dueAgorot;

  if (invitationToken && isUpcoming(booking, now)) {
    const invitation: Invitation = { status: 'available', booking, shareId: ownShare.id };
    return <InvitationFooter invitation={invitation} token={invitationToken} />;
  }
  if (dueAgorot > 0) {
    const labelKey = paidAgorot > 0 ? 'bookingDetail.payTopUp' : 'bookingDetail.payShare';
    return (
      <FooterBar>
        <Button
          label={t(labelKey, { amount: formatMoney(dueAgorot) })}
          requiresNetwork
          onPress={() => router.push(`/bookings/${booking.id}/pay`)}
        />
        {canCover && <CoverButton booking={booking} variant="secondary" isSmall />}
      </FooterBar>
    );
  }
  if (canCover) {
    return (
      <FooterBar caption={t('bookingDetail.cover.repayment')}>
        <CoverButton booking={booking} />
      </FooterBar>
    );
  }
  if (isUpcoming(booking, now)) return null;
  return (
    <FooterBar>
      <BookAgainButton booking={booking} variant={isClosed(booking) ? 'primary' : 'secondary'} />
    </FooterBar>
  );
}
