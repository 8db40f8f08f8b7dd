export const results = {
  errors: {},
};
