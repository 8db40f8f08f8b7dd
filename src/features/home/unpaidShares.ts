import type { Booking, Share } from '@/api/generated';
import { findOwnShare } from '@/features/bookings/shares';
import { t } from '@/i18n';
import { joinDetails } from '@/utils/text';
import { DAY_MS, formatDate, formatDeadline } from '@/utils/time';

/** Within this period, a weekday names one date only. */
const WEEKDAY_PERIOD_MS = 6 * DAY_MS;

const NO_DEADLINE = Number.MAX_SAFE_INTEGER;

interface UnpaidShare {
  booking: Booking;
  share: Share;
  deadline: number;
}

/** Returns the shares that can still be paid, the earliest deadline first. */
export function listUnpaidShares(bookings: Booking[], userId: string, now: number): UnpaidShare[] {
  return bookings
    .flatMap((booking) => {
      const share = findOwnShare(booking, userId);
      if (!share?.dueAgorot) return [];
      const holdEnd = Date.parse(booking.holdUntil);
      const claimEnd = share.claimExpiresAt ? Date.parse(share.claimExpiresAt) : NO_DEADLINE;
      return { booking, share, deadline: share.isCovered ? claimEnd : Math.min(holdEnd, claimEnd) };
    })
    .filter(({ deadline }) => deadline > now)
    .sort((first, second) => first.deadline - second.deadline);
}

export function describeUnpaidShare({ booking, deadline }: UnpaidShare, now: number): string {
  const { start } = booking.slot;
  const startsInMs = Date.parse(start) - now;
  return joinDetails(
    startsInMs > 0 && startsInMs < WEEKDAY_PERIOD_MS
      ? t('home.gameOnWeekday', { weekday: formatDate(start, 'weekday') })
      : t('home.gameOnDate', { date: formatDate(start, 'dayMonth') }),
    deadline === NO_DEADLINE
      ? t('home.coveredForYou')
      : t('home.payBy', { deadline: formatDeadline(deadline) }),
  );
}
