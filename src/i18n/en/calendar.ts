export const calendar = {
  action: 'Calendar',
  saved: 'Added to your calendar',
  failed: 'We couldn’t open a calendar on this phone.',
  deniedTitle: 'No calendar access',
  deniedMessage: 'Allow access in Settings to add this event. Reva’s own reminders still work.',
};
