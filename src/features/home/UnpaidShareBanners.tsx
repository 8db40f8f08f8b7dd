import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking, Share } from '@/api/generated';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { findInvitationRoute } from '@/features/bookings/routes';
import { findOwnShare } from '@/features/bookings/shares';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { DAY_MS, formatDate, formatDeadline } from '@/utils/time';

const MAX_BANNERS = 3;
/** Within this period, a weekday names one date only. */
const WEEKDAY_PERIOD_MS = 6 * DAY_MS;
const NO_DEADLINE = Number.MAX_SAFE_INTEGER;

interface UnpaidShare {
  booking: Booking;
  share: Share;
  deadline: number;
}

/** Returns the shares that can still be paid, the earliest deadline first. */
function listUnpaidShares(bookings: Booking[], userId: string, now: number): UnpaidShare[] {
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

function describeUnpaidShare({ booking, deadline }: UnpaidShare, now: number): string {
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

export function UnpaidShareBanners({
  bookings,
  now,
}: {
  bookings: Booking[];
  now: number;
}): ReactElement[] {
  const userId = useUserId();
  const unpaidShares = listUnpaidShares(bookings, userId, now).slice(0, MAX_BANNERS);
  return unpaidShares.map((unpaidShare) => {
    const { booking, share } = unpaidShare;
    const route = findInvitationRoute(booking, userId) ?? `/bookings/${booking.id}/pay`;
    const amount = formatMoney(share.dueAgorot);
    return (
      <Notice
        key={booking.id}
        icon="wallet-outline"
        title={t(share.paidAgorot > 0 ? 'home.yourTopUp' : 'home.yourShare', { amount })}
        message={describeUnpaidShare(unpaidShare, now)}
        trailing={
          <Button
            isSmall
            label={t('home.pay')}
            requiresNetwork
            onPress={() => router.push(route)}
          />
        }
      />
    );
  });
}
