export const wallet = {
  amountErrors: {
    empty: 'Enter an amount',
    fraction: 'Enter whole rupees, without paise',
    invalid: 'Enter the amount in digits, such as 25,000',
    tooLow: 'Enter {{amount}} or more',
    tooHigh: 'Enter {{amount}} or less',
  },
  bankAccount: {
    holder: 'Account holder',
    holderPlaceholder: 'Name as the bank has it',
    number: 'Account number',
    numberPlaceholder: '9 to 18 digits',
    invalidNumber: 'Enter an account number of 9 to 18 digits',
    ifsc: 'IFSC',
    ifscPlaceholder: 'On your cheque or passbook',
    invalidIfsc: 'Enter an 11-character IFSC whose fifth character is zero',
  },
} as const;
