export const REQUEST_TIMEOUT_MS = 15_000;
/** How often an active job is refetched, in case one of its socket events was lost. */
export const ACTIVE_JOB_REFETCH_INTERVAL_MS = 30_000;
