import type { bookingChanges as english } from '../en/bookingChanges';
import type { Translation } from '../translation';

export const bookingChanges: Translation<typeof english> = {
  errors: {},
};
