import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

import { Bubble } from './Bubble';
import type { Outbox, UnsentMessage } from './useOutbox';

function FailedMessage({
  message,
  outbox,
}: {
  message: UnsentMessage;
  outbox: Outbox;
}): ReactElement {
  return (
    <Column align="flex-end" gap="xs">
      <Bubble variant="failed" text={message.text} caption={t('chat.notSent')} />
      {message.failureReason ? (
        <Text role="alert" variant="caption" color="error">
          {message.failureReason}
        </Text>
      ) : null}
      <Row>
        <Button
          isSmall
          variant="plain"
          label={t('common.delete')}
          onPress={() => outbox.discardMessage(message)}
        />
        <Button
          isSmall
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          requiresNetwork
          onPress={() => outbox.retryMessage(message)}
        />
      </Row>
    </Column>
  );
}

export function UnsentMessages({ outbox }: { outbox: Outbox }): ReactElement {
  return (
    <Column gap="xs">
      {outbox.messages.map((message) =>
        message.isSending ? (
          <Bubble
            key={message.idempotencyKey}
            variant="own"
            text={message.text}
            caption={t('chat.sending')}
          />
        ) : (
          <FailedMessage key={message.idempotencyKey} message={message} outbox={outbox} />
        ),
      )}
    </Column>
  );
}
