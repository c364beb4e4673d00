export const MINIMUM_TOP_UP = 1_000;
export const MAXIMUM_TOP_UP = 500_000;
export const DEFAULT_TOP_UP = 10_000;
export const TOP_UP_PRESETS = [5_000, 10_000, 25_000, 50_000];

export const TOP_UP_POLLING_INTERVAL_MS = 3_000;

/** Every gateway ends its checkout at this path of the API. */
export const CHECKOUT_RETURN_PATH = '/checkout/return';
