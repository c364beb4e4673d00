export const auth = {
  signIn: 'Sign in',
  register: 'Register',
  email: {
    label: 'E-mail',
    placeholder: 'name@example.com',
    invalid: 'Enter a valid e-mail address',
  },
  welcome: {
    title: 'Motorcycle auctions for dealers',
    pictureLabel: 'A blue sports motorcycle',
    verified: {
      title: 'Verified dealers only',
      description: 'Every bidder is checked by our team',
    },
    extension: {
      title: 'Fair to the last second',
      description: 'A late bid gives everyone two more minutes',
    },
    deposit: {
      title: 'Deposit back at once',
      description: 'Released the moment you are outbid',
    },
  },
  signInForm: {
    title: 'Welcome back',
    description:
      'Enter the e-mail you registered with. We will send you a 6-digit code.',
    signedOutTitle: 'You were signed out',
    sendCode: 'Send code',
    enterExistingCode: 'I already have a code',
    registerQuestion: 'New to MotoBoli?',
  },
  code: {
    title: 'Check your e-mail',
    description: 'Enter the 6-digit code sent to',
    label: '6-digit code',
    change: 'Change',
    changeLabel: 'Change e-mail',
    resend: 'Send a new code',
    resendCountdown: 'Send a new code in {{countdown}}',
    resent: 'We sent a new code. Check your spam folder too.',
  },
  details: {
    fullName: 'Full name',
    businessName: 'Business name',
    phone: 'Phone',
    city: 'City',
    licence: 'Trade licence number (optional)',
    invalidPhone: 'Enter a 10-digit phone number',
    invalidLicence: 'Enter up to {{maximum}} characters',
  },
  registration: {
    title: 'Become a trade partner',
    subtitle: 'Our team verifies every dealer',
    submit: 'Submit for verification',
    signInInstead: 'Already registered? Sign in',
  },
  resubmission: {
    title: 'Correct your details',
    subtitle: 'Our team will check them again',
    submit: 'Resubmit for verification',
  },
  verification: {
    pending: {
      title: 'We are checking your details',
      message: 'You will get an e-mail as soon as {{name}} is verified.',
    },
    rejected: {
      title: 'We could not verify you',
      message: 'Correct the details of {{name}} and we will look again.',
    },
    reason: 'Reason from our team',
    steps: {
      submitted: 'Details submitted',
      review: 'Review by our team',
      inProgress: 'In progress',
      bid: 'Add funds and bid',
      afterVerification: 'After verification',
    },
    refresh: 'Refresh status',
    unchanged: 'Still under review',
    refreshFailed: 'Could not check your status',
    edit: 'Edit and resubmit',
  },
  confirmEmail: {
    validCode: {
      message: 'We sent a code to {{email}}.',
      action: 'Enter code',
    },
    expiredCode: {
      message: '{{email}} is not confirmed yet.',
      action: 'Send code',
    },
    change: 'Change e-mail',
    submit: 'Confirm e-mail',
    success: 'E-mail confirmed',
  },
  changeEmail: {
    title: 'Change your e-mail',
    description:
      'You sign in with this address. We will send it a 6-digit code.',
    submit: 'Save and send code',
  },
} as const;
