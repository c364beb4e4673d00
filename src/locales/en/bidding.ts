export const bidding = {
  titles: {
    amount: 'Place a bid',
    confirm: { single: 'Confirm your bid', proxy: 'Confirm auto-bid' },
    checking: 'Checking your bid',
    unknown: 'Bid not confirmed',
    accepted: 'Bid placed',
    rejected: 'Bid not placed',
  },
  subtitle: {
    highestBid: 'Highest bid {{amount}} · {{model}}',
    basePrice: 'Base price {{amount}} · {{model}}',
  },
  amount: {
    modes: { single: 'Single bid', proxy: 'Auto-bid' },
    label: { single: 'Bid amount', proxy: 'Maximum amount' },
    hint: {
      single: 'Minimum next bid {{amount}}',
      proxy: 'Your maximum, from {{amount}}',
    },
    proxyExplanation:
      'We bid only as much as it takes to keep you in the lead. Nobody else sees your maximum.',
    decrease: 'Decrease by {{amount}}',
    increase: 'Increase by {{amount}}',
    quickAmounts: 'Quick amounts',
    minimum: 'Minimum',
    alreadyLeading: 'You are already leading',
    alreadyLeadingMessage:
      'Set an auto-bid to stay ahead if another dealer bids.',
    review: 'Review bid',
    tooLow: 'Minimum bid {{amount}}',
  },
  funds: {
    depositToHold: 'Deposit to be held',
    depositHeldNow: 'Deposit held now',
    depositHeld: 'Deposit held',
    depositNeeded: 'Deposit needed',
    alreadyHeld: 'Already held',
    available: 'Available balance',
    balanceLoading: '…',
    balanceFailed: 'Could not load',
    leftToPay: {
      single: 'Left to pay if you win',
      proxy: 'Left to pay, at most',
    },
  },
  confirm: {
    belowMarket: '{{percent}}% below market value',
    aboveMarket: '{{percent}}% above market value',
    atMarket: 'At market value',
    unusuallyHigh: 'Check this amount',
    unusuallyHighMessage: 'It is far above the market value of {{amount}}.',
    priceChanged: 'The price has gone up',
    priceChangedMessage: 'The minimum bid is now {{amount}}.',
    changeToMinimum: 'Change my bid to {{amount}}',
    terms: {
      single:
        'A bid cannot be taken back. Your deposit is released if you are outbid.',
      proxy:
        'We bid for you up to this maximum. You can change or stop it, but bids already placed stand.',
    },
    submit: 'Confirm {{amount}}',
  },
  result: {
    checking:
      'The connection is slow, so we are checking whether your bid of {{amount}} arrived.',
    unknown: 'We do not know the result yet',
    unknownMessage:
      'Your bid of {{amount}} may have been placed. We will show it here if it was. Retry is safe: it cannot bid twice.',
    closes: 'Closes',
    rejected: {
      too_low: 'Your bid is too low',
      outbid: 'Outbid before your bid arrived',
      insufficient_balance: 'Insufficient balance',
      closed: 'Bidding is closed',
      already_leading: 'No need to bid again',
      not_verified: 'Your account cannot bid',
    },
    done: 'Done',
    checkLater: 'Check later',
    addFunds: 'Add Funds',
    changeAmount: 'Change amount',
    bidAgain: 'Bid again at {{amount}}',
    setProxyBid: 'Set an auto-bid',
    viewDeletionRequest: 'View deletion request',
  },
  outcomes: {
    leading: {
      title: 'Bid accepted',
      message: 'You are leading at {{amount}}.',
    },
    leadingByProxy: {
      title: 'Auto-bid accepted',
      message:
        'You are leading at {{price}}. We will bid for you up to {{amount}}.',
    },
    won: {
      title: 'You won',
      message: 'The auction closed with your bid of {{price}} in the lead.',
    },
    ended: {
      title: 'The auction has ended',
      message: 'Your bid was placed but did not win. No deposit is held.',
    },
    outbid: {
      title: 'You have been outbid',
      message: 'Another dealer now leads at {{price}}. No deposit is held.',
    },
    instantlyOutbid: {
      title: 'Outbid by an auto-bid',
      message:
        'Another dealer had set a maximum above your {{amount}} and now leads at {{price}}. No deposit is held.',
    },
    tied: {
      title: 'Matched by an auto-bid',
      message:
        'Another dealer set {{amount}} before you, and the earlier of two equal bids leads. No deposit is held.',
    },
  },
  proxyPanel: {
    title: 'Auto-bid up to {{amount}}',
    message: 'Only you can see your maximum.',
    change: 'Change',
    changeLabel: 'Change auto-bid',
    stop: 'Stop',
    stopLabel: 'Stop auto-bid',
    stopTitle: 'Stop auto-bid?',
    stopMessage:
      'Your leading bid of {{amount}} stands, but we will not raise it if another dealer bids.',
    confirmStop: 'Yes, stop',
    keep: 'Keep auto-bid',
  },
} as const;
