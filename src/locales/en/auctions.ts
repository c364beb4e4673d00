export const auctions = {
  countdown: {
    upcoming: 'Opens in {{time}}',
    opening: 'Opening now',
    live: '{{time}} left',
    confirming: 'Confirming result',
    closed: 'Closed',
    cancelled: 'Cancelled',
  },
  bidStatus: {
    short: {
      leading: 'Leading',
      outbid: 'Outbid',
      won: 'Won',
      lost: 'Lost',
      void: 'Cancelled',
    },
    long: {
      leading: 'You are leading',
      outbid: 'You are outbid',
      won: 'You won',
      lost: 'You lost',
      void: 'Your bid is void',
    },
  },
  watch: {
    add: 'Add to watchlist',
    remove: 'Remove from watchlist',
    failed: 'Your watchlist was not changed',
  },
} as const;
