/** The server's limit, checked before the upload so that a larger file is refused at once. */
export const MAX_IMPORT_MEGABYTES = 5;

/** The server reports no progress while it processes up to 10,000 rows. */
export const IMPORT_TIMEOUT_MS = 120_000;
