import {
  skipToken,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import type { Message, SendMessageData } from '@/api/generated';
import { sendMessageMutation } from '@/api/generated/@tanstack/react-query.gen';
import { t } from '@/i18n';
import { useServices } from '@/services/context';

import { addToHistory } from './useMessages';

export interface UnsentMessage {
  /** Every attempt sends the same key, so the server never posts the message twice. */
  idempotencyKey: string;
  text: string;
  failureReason?: string;
}

export interface Outbox {
  /** Oldest first. */
  messages: (UnsentMessage & { isSending: boolean })[];
  sendText: (text: string) => void;
  retryMessage: (message: UnsentMessage) => void;
  discardMessage: (message: UnsentMessage) => void;
}

function getIdempotencyKey(request: Pick<SendMessageData, 'headers'>): string | null | undefined {
  return request.headers?.['Idempotency-Key'];
}

/**
 * Holds each message until it appears in `history`. The messages are kept in the query cache,
 * which survives a restart and is cleared on sign-out.
 */
export function useOutbox(bookingId: string, history: Message[]): Outbox {
  const { system } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['chatOutbox', bookingId];
  const { data: storedMessages = [] } = useQuery<UnsentMessage[]>({ queryKey, queryFn: skipToken });

  function updateMessages(update: (messages: UnsentMessage[]) => UnsentMessage[]): void {
    queryClient.setQueryData<UnsentMessage[]>(queryKey, (messages = []) => update(messages));
  }

  const { mutate } = useMutation({
    ...sendMessageMutation(),
    mutationKey: queryKey,
    meta: { invalidatedTags: ['chat'] },
    onSuccess: (message) => addToHistory(queryClient, message),
    onError(error, request) {
      const failureReason =
        getErrorCode(error) === 'rate_limited' ? t('chat.tooFast') : getErrorMessage(error);
      updateMessages((messages) =>
        messages.map((item) =>
          item.idempotencyKey === getIdempotencyKey(request) ? { ...item, failureReason } : item,
        ),
      );
    },
  });
  const sendingKeys = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => getIdempotencyKey(state.variables as SendMessageData),
  });

  function postMessage({ idempotencyKey, text }: UnsentMessage): void {
    mutate({
      path: { id: bookingId },
      headers: { 'Idempotency-Key': idempotencyKey },
      body: { text },
    });
  }

  // The history also delivers a message whose request timed out after the server had stored it.
  function isUnsent({ idempotencyKey }: UnsentMessage): boolean {
    return !history.some((message) => message.idempotencyKey === idempotencyKey);
  }
  const hasDeliveredMessages = !storedMessages.every(isUnsent);
  const removeDeliveredMessages = useEffectEvent(() =>
    updateMessages((messages) => messages.filter(isUnsent)),
  );
  useEffect(() => {
    if (hasDeliveredMessages) removeDeliveredMessages();
  }, [hasDeliveredMessages]);

  return {
    messages: storedMessages
      .filter(isUnsent)
      .map((message) => ({ ...message, isSending: sendingKeys.includes(message.idempotencyKey) })),
    sendText(text) {
      const message = { idempotencyKey: system.generateUuid(), text };
      postMessage(message);
      updateMessages((messages) => [...messages, message]);
    },
    retryMessage: postMessage,
    discardMessage: ({ idempotencyKey }) =>
      updateMessages((messages) =>
        messages.filter((item) => item.idempotencyKey !== idempotencyKey),
      ),
  };
}
