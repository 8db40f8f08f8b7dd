import type { PushTokenUpdate } from '@/api/generated';

import type { PermissionGate, Unsubscribe } from './interfaces';

export interface PushPayload {
  type: 'payment_reminder';
  bookingId: string;
}

export interface OpenedPush {
  notificationId: string;
  route: string;
}

export interface PushGateway {
  register(token: PushTokenUpdate): Promise<void>;
  /** The server checks that both users share the booking, and writes the text itself. */
  send(userId: string, payload: PushPayload): Promise<void>;
  /** Also reports, once, the push whose tap started the app. */
  onOpen(handler: (push: OpenedPush) => void): Unsubscribe;
}

/** The part of push notifications that the operating system provides. */
export interface PushReceiver extends PermissionGate, Pick<PushGateway, 'onOpen'> {
  /** Resolves to null if the device gives no token. */
  getDeviceToken(): Promise<PushTokenUpdate | null>;
  onReceive(handler: () => void): Unsubscribe;
}
