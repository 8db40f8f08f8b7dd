export const chat = {
  errors: {},
};
