export const auctions = {} as const;
