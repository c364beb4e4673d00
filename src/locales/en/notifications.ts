export const notifications = {
  title: 'Alerts',
  open_zero: 'Alerts',
  open_one: 'Alerts, {{count}} unread',
  open_other: 'Alerts, {{count}} unread',
  unread: 'Unread',
  unreadCount_zero: 'All caught up',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  markAllRead: 'Mark all read',
  markAllReadFailed: 'Your alerts were not marked as read',
  empty: {
    title: 'No alerts yet',
    message:
      'We will tell you here when you are outbid, when you win and when money moves.',
    action: 'See live auctions',
  },
  unconfirmedEmail: {
    title: 'E-mail alerts are off',
    message: 'Confirm {{email}} to hear from us while the app is closed.',
    action: 'Confirm e-mail',
  },
  mail: {
    title: 'E-mail alerts',
    recipient: 'To {{email}}',
    outbid: {
      label: 'Outbid',
      description: 'At most one e-mail per auction in 10 minutes',
    },
    watchlist: {
      label: 'Watched auctions',
      description: 'When one opens, and 10 minutes before it closes',
    },
    results: {
      label: 'Lost or cancelled',
      description: 'When an auction ends without a win for you',
    },
    wallet: {
      label: 'Wallet',
      description: 'Results of top-ups and withdrawals',
    },
    alwaysSent: 'Wins and purchase updates cannot be switched off.',
    done: 'Done',
  },
} as const;
