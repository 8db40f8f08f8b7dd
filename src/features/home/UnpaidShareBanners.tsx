import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Booking } from '@/api/generated';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { findInvitationRoute } from '@/features/bookings/routes';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatMoney } from '@/utils/money';

import { describeUnpaidShare, listUnpaidShares } from './unpaidShares';

const MAX_BANNERS = 3;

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
