import type { activities as english } from '../en/activities';
import type { Translation } from '../translation';

export const activities: Translation<typeof english> = {
  errors: {},
};
