import type { slotAlerts as english } from '../en/slotAlerts';
import type { Translation } from '../translation';

export const slotAlerts: Translation<typeof english> = {
  errors: {},
};
