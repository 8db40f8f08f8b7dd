export const bookingSetup = {};
