import type { ReactElement } from 'react';

import type { Booking, Share } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { HoldNotice } from '@/components/HoldNotice';
import { Notice } from '@/components/Notice';
import { RefundTerms } from '@/features/bookings/RefundTerms';
import { SlotSummaryCard } from '@/features/bookings/SlotSummaryCard';
import { isClosed } from '@/features/bookings/status';
import { ScheduleConflictNotice } from '@/features/myBookings/ScheduleConflictNotice';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/i18n';
import { openTab } from '@/utils/navigation';
import { formatDeadline } from '@/utils/time';

import { PaymentForm } from './PaymentForm';
import { ShareBreakdown } from './ShareBreakdown';

const CLOCK_INTERVAL_MS = 5000;
const UNAVAILABLE_ICONS = {
  seatLost: 'hourglass-outline',
  closed: 'close-circle-outline',
  nothingDue: 'checkmark-circle',
} as const;

type PaymentPurpose = 'share' | 'topUp' | 'repayment' | 'cover';
type UnavailableReason = keyof typeof UNAVAILABLE_ICONS;

interface SharePaymentFormProps {
  booking: Booking;
  share: Share;
  isCover: boolean;
  hasLostSeat: boolean;
  onLeave: () => void;
}

function getPurpose(share: Share, isCover: boolean): PaymentPurpose {
  if (isCover) return 'cover';
  if (share.isCovered) return 'repayment';
  return share.paidAgorot > 0 ? 'topUp' : 'share';
}

function findUnavailableReason(booking: Booking, dueAgorot: number): UnavailableReason | null {
  if (isClosed(booking)) return 'closed';
  return dueAgorot === 0 ? 'nothingDue' : null;
}

function getSuccessMessage(booking: Booking): string {
  if (booking.state === 'confirmed') return t('payment.success.confirmed');
  if (booking.state !== 'pending') return t('payment.success.settled');
  return t('payment.success.pending', { deadline: formatDeadline(booking.holdUntil) });
}

export function SharePaymentForm({
  booking,
  share,
  isCover,
  hasLostSeat,
  onLeave,
}: SharePaymentFormProps): ReactElement {
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const purpose = getPurpose(share, isCover);
  const dueAgorot = isCover ? booking.remainingAgorot : share.dueAgorot;
  const hasClaimExpired = share.claimExpiresAt !== null && Date.parse(share.claimExpiresAt) <= now;
  const reason =
    hasLostSeat || hasClaimExpired ? 'seatLost' : findUnavailableReason(booking, dueAgorot);

  const unavailableState = reason && (
    <EmptyState
      icon={UNAVAILABLE_ICONS[reason]}
      title={t(`payment.unavailable.${reason}.title`)}
      message={t(`payment.unavailable.${reason}.message`)}
      action={
        reason === 'seatLost'
          ? { label: t('payment.findGame'), onPress: () => openTab('/play') }
          : { label: t('payment.viewGame'), onPress: onLeave }
      }
    />
  );
  return (
    <PaymentForm
      payable={{ shareId: share.id, payRemainingBalance: isCover }}
      amountAgorot={dueAgorot}
      amountLabel={t(`payment.purpose.${purpose}`)}
      hints={purpose !== 'repayment' && <RefundTerms booking={booking} />}
      unavailableState={unavailableState}
      successMessage={getSuccessMessage(booking)}
      onPaid={onLeave}
    >
      {share.claimExpiresAt && <HoldNotice holdUntil={share.claimExpiresAt} />}
      {purpose !== 'share' && (
        <Notice
          icon={purpose === 'topUp' ? 'people-outline' : 'shield-checkmark-outline'}
          tone={purpose === 'repayment' ? 'success' : 'warning'}
          title={t(`payment.explanation.${purpose}.title`)}
          message={t(`payment.explanation.${purpose}.message`)}
        />
      )}
      <SlotSummaryCard terms={booking} />
      {share.claimExpiresAt && (
        <ScheduleConflictNotice period={booking.slot} bookingId={booking.id} />
      )}
      <ShareBreakdown booking={booking} share={share} isCover={isCover} dueAgorot={dueAgorot} />
    </PaymentForm>
  );
}
