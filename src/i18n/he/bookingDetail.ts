import type { bookingDetail as english } from '../en/bookingDetail';
import type { Translation } from '../translation';

export const bookingDetail: Translation<typeof english> = {};
