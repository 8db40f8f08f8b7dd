import type { PushTokenUpdate } from '@/api/generated';
import { createPushGateway } from '@/api/pushGateway';
import type { Unsubscribe } from '@/services/interfaces';
import type { OpenedPush, PushGateway, PushPayload, PushReceiver } from '@/services/push';

/** Records each call, then forwards it, so that the fake or real server can refuse it. */
export class FakePushGateway implements PushGateway {
  readonly registeredTokens: PushTokenUpdate[] = [];
  readonly sentPushes: { userId: string; payload: PushPayload }[] = [];

  private readonly delegate: PushGateway;

  constructor(receiver: PushReceiver) {
    this.delegate = createPushGateway(receiver);
  }

  register(token: PushTokenUpdate): Promise<void> {
    this.registeredTokens.push(token);
    return this.delegate.register(token);
  }

  send(userId: string, payload: PushPayload): Promise<void> {
    this.sentPushes.push({ userId, payload });
    return this.delegate.send(userId, payload);
  }

  onOpen(handler: (push: OpenedPush) => void): Unsubscribe {
    return this.delegate.onOpen(handler);
  }
}
