export const bookingChanges = {
  errors: {},
};
