import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { Notice } from '@/components/Notice';
import { findOwnShare } from '@/features/bookings/shares';
import { isClosed } from '@/features/bookings/status';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatMoney } from '@/utils/money';
import { formatDeadline, formatDuration, formatTime, getEndTime } from '@/utils/time';

import { Countdown } from './Countdown';

function describeRefunds({ paidAgorot, shares }: Booking): string {
  if (paidAgorot > 0)
    return t('bookingDetail.closed.retained', { amount: formatMoney(paidAgorot) });
  const hasRefunds = shares.some((share) => share.state === 'refunded');
  return t(hasRefunds ? 'bookingDetail.closed.refunded' : 'bookingDetail.closed.notCharged');
}

function ClosedNotice({ booking }: { booking: Booking }): ReactElement {
  const message = describeRefunds(booking);
  if (booking.state === 'expired') {
    const title = t('bookingDetail.closed.expired');
    return <Notice tone="neutral" icon="hourglass-outline" title={title} message={message} />;
  }
  const title = t(`bookingDetail.closed.${booking.isCancelledByClub ? 'byClub' : 'cancelled'}`);
  return <Notice tone="neutral" icon="close-circle-outline" title={title} message={message} />;
}

function DeadlineNotice({
  kind,
  deadline,
}: {
  kind: 'hold' | 'claim';
  deadline: string;
}): ReactElement {
  return (
    <Notice
      icon="hourglass-outline"
      title={t(`bookingDetail.${kind}.title`, { deadline: formatDeadline(deadline) })}
      message={t(`bookingDetail.${kind}.message`)}
      trailing={<Countdown deadline={deadline} />}
    />
  );
}

/** Says what matters most to the user about the booking's state. */
export function StateNotice({ booking }: { booking: Booking }): ReactElement | null {
  const now = useServerTime();
  const ownShare = findOwnShare(booking, useUserId());
  if (isClosed(booking)) return <ClosedNotice booking={booking} />;
  if (ownShare?.claimExpiresAt) {
    return <DeadlineNotice kind="claim" deadline={ownShare.claimExpiresAt} />;
  }
  if (booking.state === 'pending')
    return <DeadlineNotice kind="hold" deadline={booking.holdUntil} />;
  if (ownShare?.isCovered) {
    return (
      <Notice
        icon="shield-checkmark-outline"
        title={t('bookingDetail.covered.title')}
        message={t('bookingDetail.covered.message')}
      />
    );
  }
  if (ownShare && ownShare.paidAgorot > ownShare.amountAgorot) {
    const amount = formatMoney(ownShare.paidAgorot - ownShare.amountAgorot);
    return (
      <Notice
        tone="success"
        icon="shield-checkmark-outline"
        title={t('bookingDetail.covering', { amount })}
        message={t('bookingDetail.cover.repayment')}
      />
    );
  }
  if (now >= getEndTime(booking.slot)) return null;
  const remainingMs = Date.parse(booking.slot.start) - now;
  return (
    <Notice
      tone="success"
      icon="checkmark-circle-outline"
      title={t('bookingDetail.confirmed.title')}
      message={
        remainingMs > 0
          ? t('bookingDetail.confirmed.startsIn', { duration: formatDuration(remainingMs) })
          : t('bookingDetail.confirmed.endsAt', { time: formatTime(getEndTime(booking.slot)) })
      }
    />
  );
}
