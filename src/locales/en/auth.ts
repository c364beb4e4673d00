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
} as const;
