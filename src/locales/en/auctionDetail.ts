export const auctionDetail = {
  lot: 'Lot\u00a0{{lotNumber}}',
  price: {
    highestBid: 'Highest bid',
    winningBid: 'Winning bid',
    lastBid: 'Last bid',
    basePrice: 'Base price',
    marketValue: 'Market value',
    bidCount_zero: 'No bids',
    bidCount_one: '{{count}} bid',
    bidCount_other: '{{count}} bids',
    progress: 'Price between base price and market value',
  },
  schedule: {
    closes: 'Closes {{time}}',
    closed: 'Closed {{time}}',
    cancelled: 'Cancelled {{time}}',
    extended: 'Extended',
    final: 'Closing time is final',
  },
  specs: {
    year: 'Year',
    kilometres: 'Kilometres',
    fuel: 'Fuel',
    owners: 'Owners',
    registrationYear: 'Registered',
    location: 'Location',
    unknown: 'Not given',
  },
  actions: {
    closesIn: 'Closes in',
    opensIn: 'Opens in',
    opensAt: 'Opens at {{time}}',
    bid: 'Bid {{amount}}',
    setProxyBid: 'Set auto-bid',
    editProxyBid: 'Edit auto-bid',
    operator: 'Operators cannot bid',
    viewSale: 'View purchase',
    browse: 'See other auctions',
  },
  pending: {
    opening: {
      title: 'Opening now',
      message: 'Bidding starts in a moment.',
    },
    confirming: {
      title: 'Confirming result',
      message: 'Checking for last-second bids.',
    },
  },
  result: {
    won: {
      title: 'This vehicle is yours',
      message:
        'Your deposit counts towards the price. Open your purchase for payment and collection.',
    },
    lost: {
      title: 'Sold to another dealer',
      message: 'Your top bid was {{amount}}. No deposit is held for it.',
    },
    sold: { title: 'Sold', message: 'Bidding on this vehicle has ended.' },
    unsold: { title: 'Not sold', message: 'This auction closed with no bids.' },
    cancelled: {
      title: 'This auction was cancelled',
      message: 'All bids are void and all deposits have been released.',
    },
  },
  history: {
    title: 'Bid history',
    all: 'All {{count}}',
    allLabel: 'All {{count}} bids',
    you: 'You',
    bidder: 'Bidder {{number}}',
    highest: 'Highest',
    chart: 'The price rose from {{from}} to {{to}}',
    emptyTitle: 'No bids yet',
    emptyMessage: 'Bids appear here as dealers place them.',
  },
  soldPrices: {
    title: 'Sold prices',
    caption: 'Recent {{name}} sales on MotoBoli',
  },
} as const;
