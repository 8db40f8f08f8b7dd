import type { tournaments as english } from '../en/tournaments';
import type { Translation } from '../translation';

export const tournaments: Translation<typeof english> = {
  errors: {},
};
