export const sale = {} as const;
