import type { bookingSetup as english } from '../en/bookingSetup';
import type { Translation } from '../translation';

export const bookingSetup: Translation<typeof english> = {};
