export const bidding = {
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
    keep: 'Keep auto-bid',
  },
} as const;
