import type { ReactElement } from 'react';

import type { ActivityDetail, RefundReason } from '@/api/generated';
import { Notice } from '@/components/Notice';
import { HoldNotice } from '@/components/HoldNotice';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';

function describeCancellation(reason: RefundReason): string {
  switch (reason) {
    case 'hold_expired':
    case 'cancelled_by_club':
    case 'no_partner':
    case 'too_few_pairs':
      return t(`activities.cancellationReason.${reason}`);
    default:
      return t('activities.cancellationReason.cancelled');
  }
}

/** The countdown of a held seat, or why the activity or the registration was cancelled. */
export function RegistrationNotice({
  activity,
}: {
  activity: ActivityDetail;
}): ReactElement | null {
  const { registration } = activity;
  if (registration?.holdUntil) return <HoldNotice holdUntil={registration.holdUntil} />;
  const reason = activity.cancellationReason ?? registration?.cancellationReason;
  if (!reason) return null;
  const refundAgorot = registration?.refundAgorot;
  return (
    <Notice
      tone="neutral"
      icon="information-circle-outline"
      title={describeCancellation(reason)}
      message={
        refundAgorot
          ? t('activities.refundIssued', { amount: formatMoney(refundAgorot) })
          : undefined
      }
    />
  );
}
