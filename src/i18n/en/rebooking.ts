export const rebooking = {
  errors: {},
};
