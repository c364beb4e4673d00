export const myBids = {
  title: 'My Bids',
  sectionsLabel: 'Bid status',
  sections: {
    leading: 'Leading {{count}}',
    outbid: 'Outbid {{count}}',
    won: 'Won {{count}}',
    lost: 'Lost {{count}}',
  },
  myTopBid: 'My top bid',
  highestBid: 'Highest bid',
  bidAgain: 'Bid again',
  startProxyBid: 'Auto-bid',
  viewSale: 'View purchase',
  cancelled: 'Our team cancelled this auction. No deposit is held.',
  cancelledWithReason:
    'Our team cancelled this auction. No deposit is held. Reason: {{reason}}',
  empty: {
    action: 'See live auctions',
    all: {
      title: "You haven't bid yet",
      message: 'Auctions you lead, lose or win will show up here.',
    },
    leading: {
      title: 'No leading bids',
      message: 'Live auctions where your bid is the highest show up here.',
    },
    outbid: {
      title: 'Nobody is ahead of you',
      message:
        'If someone beats your bid, we alert you and list the auction here.',
    },
    won: {
      title: 'No wins yet',
      message:
        'Vehicles you win show up here, with the steps to pay and collect.',
    },
    lost: {
      title: 'No lost auctions',
      message:
        'Auctions that go to someone else or are cancelled show up here.',
    },
  },
} as const;
