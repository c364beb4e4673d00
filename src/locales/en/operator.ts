export const operator = {
  title: 'Operator',
  newListing: 'New listing',
  segments: {
    partners: 'Partners',
    listings: 'My listings',
    requests: 'Requests',
  },
  conflict: 'An operator has already changed this',
  clearSearch: 'Clear search',
  reason: {
    label: 'Reason',
    required: 'Enter a reason. The partner will read it.',
  },
  card: {
    phone: 'Phone',
    call: 'Call {{name}} on {{phone}}',
    email: 'E-mail',
    licence: 'Trade licence',
    notGiven: 'Not given',
    emailConfirmed: 'Confirmed',
    emailUnconfirmed: 'Not confirmed',
    erased: 'Contact details erased',
    reason: 'Reason: {{reason}}',
    removal: 'Data deletion is set for {{date}}.',
  },
  queue: {
    statusFilter: 'Partner status',
    search: 'Search partners',
    searchPlaceholder: 'Name, phone, e-mail or city',
    noMatches: {
      title: 'No partner matches',
      message: 'Check the spelling, or look under another status.',
      action: 'Show all',
    },
    empty: {
      pending: {
        title: 'Nobody is waiting',
        message: 'New registrations appear here, oldest first.',
      },
      verified: {
        title: 'No verified partners yet',
        message: 'Verify a partner under Pending so that they can bid.',
      },
      rejected: {
        title: 'No rejected partners',
        message: 'A partner that you reject stays here until they resubmit.',
      },
      suspended: {
        title: 'No suspended partners',
        message: 'You can suspend a partner under Verified.',
      },
    },
  },
  verify: {
    action: 'Verify',
    success: 'Partner verified',
    failure: 'Could not verify',
  },
  reinstate: {
    action: 'Reinstate',
    success: 'Partner reinstated',
    failure: 'Could not reinstate',
  },
  reject: {
    action: 'Reject',
    title: 'Reject this partner?',
    message:
      '{{name}} will see your reason, and can correct their details and resubmit.',
    placeholder: 'e.g. We could not find your trade licence',
    confirm: 'Reject partner',
    success: 'Registration rejected',
  },
  suspend: {
    action: 'Suspend',
    title: 'Suspend this partner?',
    message:
      '{{name}} is signed out and told why. Their leading bids and deposits stand, but auto-bid stops.',
    placeholder: 'e.g. Two purchases were not paid for',
    confirm: 'Suspend partner',
    success: 'Partner suspended',
  },
  correctEmail: {
    action: 'Change e-mail',
    title: 'Change their e-mail',
    message:
      'Call {{name}} first: whoever has the new address gets the account and its wallet. Saving signs them out.',
    unchanged: 'This is their current address',
    confirm: 'Save e-mail',
    success: 'E-mail corrected',
  },
  fileWithdrawal: {
    action: 'File withdrawal',
    title: 'File a withdrawal',
    message:
      'The whole available balance of {{name}} goes to Requests, to be paid to this account.',
    confirm: 'Withdraw balance',
    success: 'Withdrawal filed under Requests',
  },
  fileDeletion: {
    action: 'File deletion',
    title: 'Delete their data?',
    message:
      'Do this only if {{name}} has asked for it. Their account is erased for good after 7 days.',
    confirm: 'Request deletion',
    success: 'Deletion request filed',
  },
} as const;
