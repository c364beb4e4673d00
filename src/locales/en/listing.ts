export const listing = {
  list: {
    statusFilter: 'Auction status',
    statuses: {
      live: 'Live',
      scheduled: 'Scheduled',
      closed: 'Closed',
      cancelled: 'Cancelled',
    },
    search: 'Search listings',
    searchPlaceholder: 'Make, model, city or lot',
    clearSearch: 'Clear search',
    scopes: {
      own: { title: 'Listed by you', toggle: 'Show all operators' },
      all: { title: 'Listed by all operators', toggle: 'Show only mine' },
    },
    empty: {
      live: {
        title: 'No live auctions',
        message: 'A listing moves here when its bidding opens.',
      },
      scheduled: {
        title: 'Nothing is scheduled',
        message:
          'A saved listing waits here, and can be edited until it opens.',
      },
      closed: {
        title: 'No closed auctions',
        message: 'Results and winners appear here when bidding ends.',
      },
      cancelled: {
        title: 'No cancelled auctions',
        message: 'A cancelled auction is kept here, ready to be relisted.',
      },
    },
    listVehicle: 'List a vehicle',
    noMatches: {
      title: 'No matches',
      message: 'Check the spelling, or look under another status.',
      action: 'Show all listings',
    },
  },
  card: {
    basePrice: 'Base price {{amount}}',
    bids_one: '{{amount}} · {{count}} bid',
    bids_other: '{{amount}} · {{count}} bids',
    unsold: 'Unsold',
    saleStatuses: {
      payment_due: 'Payment due',
      paid: 'Paid',
      collected: 'Collected',
      forfeited: 'Forfeited',
      refunded: 'Refunded',
    },
    lot: 'Lot {{lotNumber}}',
    reason: 'Reason: {{reason}}',
    winner: 'Winner',
    contact: 'Contact',
    phone: 'Phone',
    email: 'E-mail',
    erasedWinner: 'Account deleted',
    call: 'Call winner',
    callLabel: 'Call {{name}}',
    callFailed: 'This device cannot make calls',
    edit: 'Edit',
    editLabel: 'Edit {{name}}',
    cancel: 'Cancel',
    cancelLabel: 'Cancel {{name}}',
    relist: 'Relist',
    relistLabel: 'Relist {{name}}',
  },
  cancellation: {
    title: 'Cancel this auction?',
    withoutBids:
      'Dealers will no longer be able to bid on the {{model}}. You can relist it later.',
    withBids_one:
      'The bid on the {{model}} becomes void and the deposit is released. This cannot be undone.',
    withBids_other:
      'All {{count}} bids on the {{model}} become void and the deposit is released. This cannot be undone.',
    reason: 'Reason (optional)',
    reasonHint: 'Dealers will see this',
    confirm: 'Cancel auction',
    keepLive: 'Keep it live',
    keepScheduled: 'Keep it scheduled',
    done: 'Auction cancelled',
  },
} as const;
