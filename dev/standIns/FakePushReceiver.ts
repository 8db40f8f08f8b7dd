import type { PushTokenUpdate } from '@/api/generated';
import type { Unsubscribe } from '@/services/interfaces';
import type { OpenedPush, PushReceiver } from '@/services/push';

import { FakePermission } from './FakePermission';
import { Listeners } from './Listeners';

export class FakePushReceiver extends FakePermission implements PushReceiver {
  deviceToken: PushTokenUpdate | null = { token: crypto.randomUUID(), platform: 'ios' };
  /** The push whose tap starts the app. */
  launchPush: OpenedPush | null = null;
  readonly opens = new Listeners<OpenedPush>();
  readonly arrivals = new Listeners();

  async getDeviceToken(): Promise<PushTokenUpdate | null> {
    return this.deviceToken;
  }

  onOpen(handler: (push: OpenedPush) => void): Unsubscribe {
    if (this.launchPush) handler(this.launchPush);
    this.launchPush = null;
    return this.opens.subscribe(handler);
  }

  onReceive(handler: () => void): Unsubscribe {
    return this.arrivals.subscribe(handler);
  }
}
