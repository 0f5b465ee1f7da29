export const notifications = {
  title: 'Notifications',
  unread: 'New',
  markAllRead: 'Mark all as read',
  offline: 'New notifications will arrive once you are connected again.',
  summary: '{{count}} new notifications',
  empty: {
    title: 'Nothing new',
    message: 'News from the town hall and replies to your reports will appear here.',
    action: 'Choose topics',
  },
  offer: {
    title: 'Stay up to date',
    message: 'Get news and urgent alerts, and a reminder the evening before bin day.',
    reportMessage: 'Get a notification when the town hall replies, and for news and alerts.',
    accept: 'Notify me',
    dismiss: 'Not now',
    enabled: 'Notifications are on. Choose your topics in Profile.',
    declined: 'You can turn notifications on later in Profile.',
  },
  denied: {
    title: 'Notifications are turned off',
    message:
      'Your phone does not let Belfry notify you. Allow it in the settings to get alerts and waste reminders.',
    action: 'Open settings',
  },
  channels: {
    news: 'News',
    alerts: 'Urgent alerts',
    waste: 'Waste dates',
    replies: 'Board replies to my posts',
    editors: 'Work for editors',
  },
  wasteReminder: {
    title: 'Tomorrow: {{types}}',
    body: 'Collection in {{village}}. Please put it out tonight.',
  },
};
