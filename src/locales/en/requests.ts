export const requests = {
  queueFilter: 'Kind of request',
  queues: {
    bankTransfers: 'Transfers',
    withdrawals: 'Withdrawals',
    sales: 'Sales',
    deletions: 'Deletions',
  },
  decline: 'Decline',
  utr: {
    label: 'UTR',
    optionalLabel: 'UTR (optional)',
    placeholder: 'Bank reference number',
    invalid: 'Enter the UTR: 12 to 22 letters or digits',
  },
  transfers: {
    search: 'Search transfers',
    searchPlaceholder: 'Payment reference or UTR',
    empty: {
      title: 'No transfers to confirm',
      message:
        'If money arrived that nobody reported, search for its payment reference.',
    },
    noMatches: {
      title: 'No transfer matches',
      message: 'Enter the whole payment reference or UTR.',
      action: 'Show all',
    },
    amount: 'Top-up',
    reference: 'Reference',
    claimedUtr: 'Reported UTR',
    notReported: 'Not reported',
    credited: 'Credited',
    failed: 'Failed',
    confirm: {
      action: 'Confirm',
      title: 'Confirm this transfer',
      message:
        'In the bank statement, find {{reference}} or the payer {{name}}, and copy both values from there. A credit is final.',
      amount: 'Amount received',
      confirm: 'Credit wallet',
      success: '{{amount}} credited',
    },
    decline: {
      title: 'Decline this transfer?',
      message:
        'Nothing is credited. {{name}} sees your reason and can report the transfer again.',
      placeholder: 'e.g. This UTR is not in our bank statement',
      confirm: 'Decline transfer',
      success: 'Transfer declined',
    },
  },
  withdrawals: {
    empty: {
      title: 'No withdrawals to pay',
      message: 'They appear here when a partner asks for money back.',
    },
    amount: 'To pay out',
    holder: 'Account holder',
    accountNumber: 'Account',
    ifsc: 'IFSC',
    firstPayment: {
      title: 'First payment to this account',
      message: 'Call the partner to check it before you pay.',
      action: 'Call {{phone}}',
    },
    complete: {
      action: 'Complete',
      title: 'Have you paid {{amount}}?',
      message:
        'Pay {{holder}}, account {{accountNumber}}, then enter the UTR. We tell the partner that the money has been sent.',
      confirm: 'Mark as sent',
      success: 'Withdrawal completed',
    },
    decline: {
      title: 'Decline this withdrawal?',
      message:
        '{{amount}} returns to the wallet of {{name}}, who will see your reason.',
      placeholder: 'e.g. The account is in another name',
      confirm: 'Decline withdrawal',
      success: 'Withdrawal declined',
    },
  },
  sales: {
    empty: {
      title: 'No open sales',
      message: 'A won auction stays here until its vehicle is collected.',
    },
    lot: 'Lot {{lotNumber}}',
    price: 'Winning bid',
    deposit: 'Deposit settled',
    balanceDue: 'Left to pay',
    balancePaid: 'Balance paid',
    wonAt: 'Won',
    paid: {
      action: 'Mark paid',
      title: 'Record the payment?',
      message:
        'Check that {{balance}} has arrived. {{name}} is then told to collect the {{vehicle}}.',
      confirm: 'Record payment',
      success: 'Sale marked as paid',
    },
    collected: {
      action: 'Mark collected',
      title: 'Record the handover?',
      message:
        '{{name}} has taken the {{vehicle}}. This finishes the sale, and it can no longer be refunded.',
      confirm: 'Record handover',
      success: 'Sale marked as collected',
    },
    forfeited: {
      action: 'Forfeit',
      title: 'Forfeit the deposit?',
      message:
        '{{name}} loses the {{deposit}} deposit, and the {{vehicle}} can be relisted. This cannot be undone.',
      confirm: 'Forfeit deposit',
      success: 'Deposit forfeited',
    },
    refunded: {
      action: 'Refund',
      title: 'Refund this sale?',
      message:
        'The {{deposit}} deposit returns to the wallet of {{name}}, and the {{vehicle}} can be relisted. This cannot be undone.',
      balanceNote:
        'They also paid {{balance}} outside the app. Send that back from the bank.',
      confirm: 'Refund deposit',
      success: 'Deposit refunded',
    },
  },
  deletions: {
    empty: {
      title: 'No postponed deletions',
      message:
        'Accounts are erased automatically. One appears here only when money or a sale holds it up.',
    },
    overdue: 'Overdue',
    requestedAt: 'Requested',
    deadline: 'Erase by',
    reference: 'Last top-up',
    blockers: {
      balance: {
        title: 'The wallet holds money',
        message:
          'Ask them to withdraw it. If they cannot, suspend them and file the withdrawal here.',
        action: 'Suspend',
      },
      suspended_balance: {
        message: 'They cannot sign in, so ask for their bank details.',
        action: 'File withdrawal',
      },
      erased_balance: {
        message:
          'Find the last top-up in the bank statement and return the money to that account.',
        action: 'File withdrawal',
      },
      pending_top_up: {
        title: 'A top-up is pending',
        message: 'Confirm or decline it.',
        action: 'Find the transfer',
      },
      pending_withdrawal: {
        title: 'A withdrawal is pending',
        message: 'Pay it and mark it as sent.',
        action: 'Open withdrawals',
      },
      unfinished_sale: {
        title: 'A sale is unfinished',
        message: 'Record its handover, or forfeit or refund it.',
        action: 'Open sales',
      },
    },
  },
} as const;
