export const sale = {
  title: 'Your purchase',
  vehicleSummary: '{{year}} · {{distance}} · Lot {{lotNumber}}',
  viewAuction: 'Opens the auction',
  call: 'Call the auction team',
  statuses: {
    payment_due: 'You won',
    paid: 'Ready to collect',
    collected: 'Collected',
    forfeited: 'Sale ended',
    refunded: 'Refunded',
  },
  amounts: {
    price: 'Winning bid',
    depositSettled: 'Deposit settled',
    balancePaid: 'Balance paid',
    leftToPay: 'Left to pay',
    forfeited: 'Deposit forfeited',
    refunded: 'Deposit refunded',
  },
  steps: {
    won: 'Auction won',
    pay: 'Pay the balance',
    payDescription: 'Our team will share the payment details',
    coveredByDeposit: 'Your deposit covers the price. Our team will confirm it',
    paid: 'Payment received',
    collect: 'Collect the vehicle',
    collected: 'Vehicle collected',
    forfeited: 'Balance not paid',
    refunded: 'Sale cancelled',
  },
  notes: {
    forfeited:
      'The balance was not paid, so the deposit is kept. Call us if this is a mistake.',
    refunded: 'Your deposit is back in your wallet.',
    refundedAfterPayment:
      'Your deposit is back in your wallet. Our team will return the other {{balance}} separately.',
  },
} as const;
