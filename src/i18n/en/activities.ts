export const activities = {
  errors: {},
};
