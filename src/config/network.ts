/** How long a request may wait for its answer, and an upload for its next progress event. */
export const REQUEST_TIMEOUT_MS = 15_000;

export const MAX_RETRY_COUNT = 3;

/** The wait before the first retry. The second waits twice as long, the third three times. */
export const RETRY_DELAY_MS = 500;

/** How often the app checks whether an unreachable server answers again. */
export const PROBE_INTERVAL_MS = 5_000;

/** The pause in typing after which a search goes to the server. */
export const SEARCH_DEBOUNCE_MS = 300;
