export const auctionDetail = {} as const;
