import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { StatusPill } from '@/components/StatusPill';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_TARGET, Spacing } from '@/constants/theme';
import { t } from '@/i18n';
import { useUserId } from '@/stores/session';
import { formatFirstName, formatFullName } from '@/utils/text';
import { formatDay, formatTime, getLocalDate } from '@/utils/time';

import { Bubble } from './Bubble';

const AVATAR_SIZE = 30;

interface MessageRowProps {
  message: Message;
  previous?: Message;
  onModerate: (message: Message) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  previous,
  onModerate,
}: MessageRowProps): ReactElement {
  const { author, text, createdAt } = message;
  const isOwn = useUserId() === author.id;
  const startsDay = !previous || getLocalDate(previous.createdAt) !== getLocalDate(createdAt);
  const startsGroup = startsDay || previous.author.id !== author.id;
  return (
    <Column gap="md" style={startsGroup && styles.groupStart}>
      {startsDay && (
        <Row justify="center">
          <StatusPill tone="neutral" label={formatDay(createdAt)} />
        </Row>
      )}
      {isOwn ? (
        <Bubble variant="own" text={text} caption={formatTime(createdAt)} />
      ) : (
        <View style={styles.incoming}>
          <View style={styles.avatar}>
            {startsGroup && <Avatar name={author.displayName} size={AVATAR_SIZE} />}
          </View>
          <Bubble
            variant="other"
            authorName={startsGroup ? formatFullName(author) : undefined}
            text={text}
            caption={formatTime(createdAt)}
          />
          <Touchable
            aria-label={t('chat.moderate', { name: formatFirstName(author) })}
            onPress={() => onModerate(message)}
            style={styles.menuButton}
          >
            <Icon name="ellipsis-horizontal" size={16} color="textMuted" />
          </Touchable>
        </View>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  groupStart: { marginTop: Spacing.sm },
  incoming: { flexDirection: 'row' },
  avatar: { width: AVATAR_SIZE, marginEnd: Spacing.sm },
  menuButton: {
    width: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: Spacing.sm,
  },
});
