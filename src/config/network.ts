export const REQUEST_TIMEOUT_MS = 15_000;
export const UPLOAD_PROCESSING_TIMEOUT_MS = 60_000;
export const LIST_POLLING_INTERVAL_MS = 30_000;
export const LIVE_AUCTION_POLLING_INTERVAL_MS = 3_000;
export const OFFLINE_PROBE_INTERVAL_MS = 5_000;

/** The server sends a heartbeat after 25 s of silence. */
export const HEARTBEAT_TIMEOUT_MS = 35_000;
export const INITIAL_RECONNECT_DELAY_MS = 1_000;
export const MAXIMUM_RECONNECT_DELAY_MS = 30_000;

/** Socket events within this period share one refetch. */
export const EVENT_REFETCH_DELAY_MS = 2_000;
