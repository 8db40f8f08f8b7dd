export const bookingDetail = {};
