export const REQUEST_TIMEOUT_MS = 15_000;
/** When a skeleton gains a spinner. */
export const SLOW_REQUEST_MS = 1500;
export const OFFLINE_PROBE_MS = 3000;
/** Between tries of a call that the app makes by itself. */
export const RETRY_MS = 5000;
/** How often to ask about work that the server does in the background. */
export const JOB_POLL_MS = 1000;
export const TOAST_MS = 6000;
