export const notifications = {
  title: 'Notifications',
  permission: {
    title: 'Stay up to date',
    message: 'Get invitations, payment deadlines and game reminders as they happen.',
    allow: 'Turn on notifications',
    deniedTitle: 'Notifications are off',
    deniedMessage: 'Updates still reach your inbox in Reva, but your phone won’t alert you.',
  },
  errors: {},
};
