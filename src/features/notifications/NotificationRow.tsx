import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Notification, NotificationKind } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { CARD_PADDING, type ColorName, Colors, Radius, Spacing } from '@/constants/theme';
import { t } from '@/i18n';
import { isolateName, joinDetails } from '@/utils/text';
import { formatTime } from '@/utils/time';

const WARNING = { color: 'warningText', fill: 'warningFillStrong' } as const;
const ERROR = { color: 'error', fill: 'errorFill' } as const;

const TILES: Record<NotificationKind, { icon: IconName; color?: ColorName; fill?: ColorName }> = {
  invitation: { icon: 'person-add' },
  invitation_declined: { icon: 'person-remove', ...WARNING },
  share_paid: { icon: 'card' },
  booking_confirmed: { icon: 'checkmark-circle' },
  booking_changed: { icon: 'people' },
  booking_expired: { icon: 'hourglass', ...ERROR },
  booking_cancelled: { icon: 'close-circle', ...ERROR },
  game_reminder: { icon: 'alarm' },
  payment_reminder: { icon: 'wallet', ...WARNING },
  refund_succeeded: { icon: 'arrow-undo' },
  refund_failed: { icon: 'alert-circle', ...ERROR },
  result_submitted: { icon: 'clipboard' },
  result_confirmed: { icon: 'ribbon' },
  result_disputed: { icon: 'flag', ...WARNING },
  activity_updated: { icon: 'school' },
  activity_cancelled: { icon: 'close-circle', ...ERROR },
  tournament_updated: { icon: 'trophy' },
  clips_ready: { icon: 'videocam' },
  slot_available: { icon: 'tennisball' },
  chat_message: { icon: 'chatbubbles' },
};

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { kind, isRead } = notification;
  // A notification stays in the language that the user had when it was written.
  const title = isolateName(notification.title);
  const body = isolateName(notification.body);
  const time = formatTime(notification.createdAt);
  return (
    <Touchable
      aria-label={joinDetails(!isRead && t('notifications.unread'), title, body, time)}
      onPress={onPress}
      style={[styles.row, !isRead && styles.unreadRow]}
    >
      <IconTile {...TILES[kind]} />
      <Column isFlexible>
        <Row justify="space-between" align="flex-start">
          <Text variant="label" weight={isRead ? 'medium' : 'bold'}>
            {title}
          </Text>
          <Row gap="xs" style={styles.time}>
            <Text variant="caption" color="textMuted" isCompact>
              {time}
            </Text>
            {!isRead && <View style={styles.unreadDot} />}
          </Row>
        </Row>
        <Text variant="detail" color="textSecondary">
          {body}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: Spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: Spacing.md,
  },
  unreadRow: { backgroundColor: Colors.tintSubtle },
  time: { paddingTop: 2 },
  unreadDot: { width: 8, height: 8, borderRadius: Radius.pill, backgroundColor: Colors.primary },
});
