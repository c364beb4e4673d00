export const deletion = {
  title: 'Data deletion',
  intro:
    'We erase your account 7 days after you ask. You can cancel until then.',
  requested: 'Deletion requested',
  scheduled: {
    dateLabel: 'Your data will be erased on',
    message: 'You can cancel until then and keep your account.',
  },
  postponed: {
    dateLabel: 'Your data was due to be erased on',
    message:
      'We will erase it as soon as nothing is left to settle. You can still cancel.',
  },
  walletNote: {
    title: 'While you wait',
    message:
      'You cannot bid or add funds. A balance, a pending payment or an unfinished purchase delays deletion. Our team will help you settle it within 30 days of your request.',
  },
  erased: {
    heading: 'What we erase',
    profile: 'Your profile',
    profileDescription: 'Name, business, phone, e-mail, city and trade licence',
    bank: 'Your bank details',
    bankDescription: 'Every account that you withdrew to',
    activity: 'Your alerts and watchlist',
    activityDescription: 'You are also signed out everywhere',
  },
  retained: {
    heading: 'What remains',
    records: 'Records without your name',
    recordsDescription:
      'Bids, wallet transactions and bank references, for our accounts',
  },
  request: 'Request deletion',
  dialog: {
    title: 'Delete your data?',
    message:
      'After 7 days this cannot be undone. To use MotoBoli again, you would have to register and be verified again.',
    confirm: 'Delete my data',
    cancel: 'Keep my account',
  },
  errors: {
    title: 'We cannot delete your data yet',
    actions: {
      leading_auction: 'View my bids',
      wallet_not_empty: 'Withdraw funds',
    },
  },
  cancel: 'Cancel deletion request',
  cancelledTitle: 'Deletion request cancelled',
  cancelledMessage: 'Your account stays as it is.',
} as const;
