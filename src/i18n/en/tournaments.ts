export const tournaments = {
  errors: {},
};
