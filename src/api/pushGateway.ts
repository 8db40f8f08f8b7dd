import type { PushGateway, PushReceiver } from '@/services/push';

import { sendPaymentReminder, setPushToken } from './generated';

/** Sends through Reva's server, and receives through the operating system. */
export function createPushGateway(receiver: PushReceiver): PushGateway {
  return {
    async register(token) {
      await setPushToken({ body: token });
    },
    async send(userId, { bookingId }) {
      await sendPaymentReminder({ path: { id: bookingId }, body: { userId } });
    },
    onOpen: (handler) => receiver.onOpen(handler),
  };
}
