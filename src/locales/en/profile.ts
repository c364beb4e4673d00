export const profile = {
  title: 'Profile',
  statuses: {
    pending: 'Pending',
    verified: 'Verified',
    rejected: 'Rejected',
    suspended: 'Suspended',
  },
  operator: 'Operator',
  details: {
    phone: 'Phone',
    email: 'E-mail',
    city: 'City',
    licence: 'Trade licence',
  },
  alerts: 'Alerts',
  watchlist: 'Watchlist',
  appearance: {
    title: 'Appearance',
    subtitle: 'System follows the setting of your phone',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'To sign in again, you will need a code that we send to {{email}}.',
    unconfirmedEmail:
      'This address is not confirmed. If it is wrong, change it before you sign out.',
    cancel: 'Stay signed in',
  },
  deletion: {
    action: 'Request data deletion',
    title: 'Deletion requested',
    message: 'The removal date is {{date}}.',
    review: 'Review or cancel',
  },
} as const;
