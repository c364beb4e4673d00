export const myBids = {} as const;
