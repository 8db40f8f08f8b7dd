import type { clips as english } from '../en/clips';
import type { Translation } from '../translation';

export const clips: Translation<typeof english> = {
  errors: {},
};
