export const games = {
  errors: {},
};
