import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Message } from '@/api/generated';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollContent } from '@/components/ScrollContent';
import { Spacing } from '@/constants/theme';
import { ModerationSheet } from '@/features/moderation/ModerationSheet';
import { t } from '@/i18n';

import { Composer } from './Composer';
import { MessageRow } from './MessageRow';
import { UnsentMessages } from './UnsentMessages';
import { useOutbox } from './useOutbox';

/** A new message scrolls into view only if the user is not reading earlier ones. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface ConversationProps {
  bookingId: string;
  /** Latest first. */
  messages: Message[];
  query: UseInfiniteQueryResult<Message[]>;
}

export function Conversation({ bookingId, messages, query }: ConversationProps): ReactElement {
  const listRef = useRef<FlatList<Message>>(null);
  const [moderatedMessage, setModeratedMessage] = useState<Message | null>(null);
  const outbox = useOutbox(bookingId, messages);

  function loadEarlierMessages(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function sendText(text: string): void {
    outbox.sendText(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <>
      {messages.length + outbox.messages.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon="chatbubbles"
            title={t('chat.emptyTitle')}
            message={t('chat.emptyMessage')}
          />
        </ScrollContent>
      ) : (
        <FlatList
          ref={listRef}
          inverted
          data={messages}
          renderItem={({ item, index }) => (
            <MessageRow
              message={item}
              previous={messages[index + 1]}
              onModerate={setModeratedMessage}
            />
          )}
          ListHeaderComponent={<UnsentMessages outbox={outbox} />}
          ListFooterComponent={
            query.hasNextPage ? (
              <Button
                isSmall
                variant="plain"
                label={t('chat.loadEarlier')}
                requiresNetwork
                isLoading={query.isFetching}
                onPress={loadEarlierMessages}
              />
            ) : null
          }
          onEndReached={query.isFetchNextPageError ? undefined : loadEarlierMessages}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
      <Composer bookingId={bookingId} onSend={sendText} />
      {moderatedMessage && (
        <ModerationSheet
          player={moderatedMessage.author}
          messageId={moderatedMessage.id}
          onClose={() => setModeratedMessage(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: Spacing.xs, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.sm },
});
