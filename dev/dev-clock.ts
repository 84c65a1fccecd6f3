import type { Clock } from '@/server/services';

export interface DevClock extends Clock {
  /** Milliseconds ahead of real time. */
  offsetMs: number;
}

/** A clock that can be moved, and keeps ticking from wherever it is put. */
export function createDevClock(): DevClock {
  const clock: DevClock = { offsetMs: 0, now: () => new Date(Date.now() + clock.offsetMs) };
  return clock;
}
