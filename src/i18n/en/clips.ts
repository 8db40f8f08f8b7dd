export const clips = {
  errors: {},
};
