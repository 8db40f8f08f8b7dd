import type { Booking, CancellationTier } from '@/api/generated';
import { t } from '@/i18n';
import { formatDeadline } from '@/utils/time';

/** Earlier cancellations are refunded in full at every club, so higher tiers never apply. */
const FREE_CANCELLATION_HOURS = 24;

export type CancellationTerms = Pick<Booking, 'freeCancellationUntil' | 'cancellationTiers'>;

function describeTier({ minHoursBefore, refundPercent }: CancellationTier): string {
  if (minHoursBefore === 0) return t('bookingSetup.policy.untilStart', { percent: refundPercent });
  return t('bookingSetup.policy.tier', { percent: refundPercent, count: minHoursBefore });
}

function describeLateCancellation(tiers: CancellationTier[]): string[] {
  const refundTiers = tiers
    .filter((tier) => tier.minHoursBefore < FREE_CANCELLATION_HOURS && tier.refundPercent > 0)
    .sort((first, second) => second.minHoursBefore - first.minHoursBefore);
  const sentences = refundTiers.map(describeTier);
  if (refundTiers.length === 0) return [t('bookingSetup.policy.noLateRefund')];
  if (refundTiers.at(-1)?.minHoursBefore === 0) return sentences;
  return [...sentences, t('bookingSetup.policy.noRefundAfter')];
}

/** Returns a club's policy as one sentence per period, the earliest first. */
export function describeCancellationPolicy(tiers: CancellationTier[] | null): string[] {
  if (tiers === null) return [t('bookingSetup.policy.alwaysFree')];
  return [t('bookingSetup.policy.freePeriod'), ...describeLateCancellation(tiers)];
}

/** Returns the policy of one booking, quote or registration as it stands at `now`. */
export function describeCancellationTerms(
  { freeCancellationUntil, cancellationTiers }: CancellationTerms,
  now: number,
): string {
  if (cancellationTiers === null) return t('bookingSetup.policy.alwaysFree');
  const freePeriod =
    now < Date.parse(freeCancellationUntil)
      ? t('bookingSetup.policy.freeUntil', { deadline: formatDeadline(freeCancellationUntil) })
      : t('bookingSetup.policy.freePeriodOver');
  return [freePeriod, ...describeLateCancellation(cancellationTiers)].join(' ');
}
