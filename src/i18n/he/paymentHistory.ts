import type { paymentHistory as english } from '../en/paymentHistory';
import type { Translation } from '../translation';

export const paymentHistory: Translation<typeof english> = {
  errors: {},
};
