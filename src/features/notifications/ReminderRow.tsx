import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import type { Booking, Share } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { CARD_PADDING, Spacing } from '@/constants/theme';
import { getAvatarName, getSeatTitle } from '@/features/bookings/shares';
import { useShareText } from '@/hooks/useShareText';
import { getLocalized, t } from '@/i18n';
import { useServices } from '@/services/context';
import { useUserId } from '@/stores/session';
import { formatMoney } from '@/utils/money';
import { formatDeadline } from '@/utils/time';

interface ReminderRowProps {
  booking: Booking;
  share: Share;
}

function buildSharedReminder(booking: Booking, share: Share): string {
  return t('notifications.remind.sharedText', {
    club: getLocalized(booking.club, 'name'),
    time: formatDeadline(booking.slot.start),
    amount: formatMoney(share.dueAgorot),
    url: share.invitationUrl,
  });
}

/** An invitee who is known only by phone number gets their link through the share sheet. */
export function ReminderRow({ booking, share }: ReminderRowProps): ReactElement {
  const { haptics, pushGateway } = useServices();
  const shareText = useShareText();
  const name = getSeatTitle(share, useUserId());
  const reminder = useMutation({
    mutationFn: (recipientId: string) =>
      pushGateway.send(recipientId, { type: 'payment_reminder', bookingId: booking.id }),
    onSettled: (_data, error) => haptics.playFeedback(error ? 'error' : 'success'),
    meta: { invalidatedTags: ['bookings'] },
  });

  const { userId: recipientId } = share;
  const button = recipientId ? (
    <Button
      isSmall
      label={t('notifications.remind.action')}
      aria-label={t('notifications.remind.remindPlayer', { name })}
      requiresNetwork
      isLoading={reminder.isPending}
      onPress={() => reminder.mutate(recipientId)}
    />
  ) : (
    <Button
      isSmall
      variant="secondary"
      label={t('common.share')}
      aria-label={t('notifications.remind.shareWithPlayer', { name })}
      onPress={() => shareText(buildSharedReminder(booking, share))}
    />
  );
  return (
    <>
      <ListRow
        leading={<Avatar name={getAvatarName(share) ?? ''} />}
        title={name}
        subtitle={t('notifications.remind.due', { amount: formatMoney(share.dueAgorot) })}
        trailing={
          reminder.isSuccess ? (
            <StatusPill icon="checkmark" label={t('notifications.remind.sent')} />
          ) : (
            button
          )
        }
      />
      {reminder.error && (
        <Text role="alert" variant="caption" color="error" style={styles.error}>
          {getErrorCode(reminder.error) === 'rate_limited'
            ? t('notifications.remind.rateLimited')
            : getErrorMessage(reminder.error)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: CARD_PADDING, paddingBottom: Spacing.sm },
});
