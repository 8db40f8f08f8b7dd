export const slotAlerts = {
  errors: {},
};
