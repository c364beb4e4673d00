export const common = {
  appName: 'MotoBoli',
  actions: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    dismiss: 'Dismiss',
    retry: 'Retry',
  },
  tabs: {
    Operator: 'Operator',
    Auctions: 'Auctions',
    MyBids: 'My Bids',
    Wallet: 'Wallet',
    Profile: 'Profile',
  },
  tabBadges: {
    outbid: 'My Bids, {{count}} outbid',
    waiting: 'Operator, {{count}} waiting',
  },
  errors: {
    timeout: 'MotoBoli took too long to answer. Please try again.',
    connection:
      'We could not reach MotoBoli. Check your connection and try again.',
    unexpected: 'Something went wrong. Please try again.',
    nameLength: 'Enter 2 to 80 characters',
    tooLong: 'Use at most {{maximumLength}} characters',
  },
  query: {
    loading: 'Loading',
    loadingMore: 'Loading more',
    networkErrorTitle: 'No connection',
    errorTitle: 'We could not load this',
    stale: 'Could not refresh',
    staleSince: 'Could not refresh. Updated {{time}}',
    refreshing: 'Refreshing. Last updated {{time}}',
  },
  offline: {
    title: 'You are offline.',
    message: 'We will keep trying to connect.',
    savedData: 'Last updated {{time}}.',
    notes: {
      bid: 'Reconnect to bid.',
      addFunds: 'Reconnect to add funds.',
      withdraw: 'Reconnect to withdraw funds.',
    },
  },
  callFailed: 'The call to {{phone}} was not started',
  unsavedChanges: {
    title: 'Discard what you typed?',
    message: 'It has not been submitted yet.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your bids and your wallet are safe. Restart the app to carry on.',
    restart: 'Restart',
  },
} as const;
