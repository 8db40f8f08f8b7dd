import type { rebooking as english } from '../en/rebooking';
import type { Translation } from '../translation';

export const rebooking: Translation<typeof english> = {
  errors: {},
};
