export const paymentHistory = {
  errors: {},
};
