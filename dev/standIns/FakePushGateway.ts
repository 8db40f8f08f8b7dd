import type { PushTokenUpdate } from '@/api/generated';
import { createPushGateway } from '@/api/pushGateway';
import type { Unsubscribe } from '@/services/interfaces';
import type { OpenedPush, PushGateway, PushPayload, PushReceiver } from '@/services/push';

/** Forwards each call to the fake or real server, and records those that it accepts. */
export class FakePushGateway implements PushGateway {
  readonly registeredTokens: PushTokenUpdate[] = [];
  readonly sentPushes: { userId: string; payload: PushPayload }[] = [];

  private readonly delegate: PushGateway;

  constructor(receiver: PushReceiver) {
    this.delegate = createPushGateway(receiver);
  }

  async register(token: PushTokenUpdate): Promise<void> {
    await this.delegate.register(token);
    this.registeredTokens.push(token);
  }

  async send(userId: string, payload: PushPayload): Promise<void> {
    await this.delegate.send(userId, payload);
    this.sentPushes.push({ userId, payload });
  }

  onOpen(handler: (push: OpenedPush) => void): Unsubscribe {
    return this.delegate.onOpen(handler);
  }
}
