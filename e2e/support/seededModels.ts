/** Seeded auctions whose state lasts at least 45 minutes after seeding. */
export const SEEDED_MODELS = {
  outbid: 'Apache RTR 160',
  leadingByProxyBid: 'Yamaha R15 V4',
  withDefects: 'Pulsar NS200',
  watched: 'Splendor Plus',
  upcoming: 'TVS Jupiter',
};
