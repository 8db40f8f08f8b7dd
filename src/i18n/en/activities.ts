export const activities = {
  errors: {
    activity_full: 'The last seat was just taken.',
    activity_cancelled: 'This has been cancelled.',
    registration_closed: 'Registration has closed.',
    registration_cancelled: 'Your seat is no longer held. Please register again.',
  },
};
