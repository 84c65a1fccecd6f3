export const READINESSES = ['ready', 'hard_finish', 'unprepared'] as const;
export type Readiness = (typeof READINESSES)[number];

/** When the longest ride does most good: late enough to keep, early enough to recover from. */
export const LONGEST_RIDE_DAYS_OUT = { min: 14, max: 35 } as const;
const LONGEST_RIDE = { share: 0.7, mostSec: 5 * 3600 };
const TOO_SHORT = { share: 0.5, sec: 3 * 3600 };
const MOST_LOAD_PER_CTL = 10;

/** How long the longest ride before an event should be. */
export function neededRideSec(movingSec: number): number {
  return Math.min(LONGEST_RIDE.share * movingSec, LONGEST_RIDE.mostSec);
}

export function neededCtl(tss: number): number {
  return tss / MOST_LOAD_PER_CTL;
}

/** `ctl` is the fitness projected for the event's morning. */
export function readinessOf(
  { movingSec, tss }: { movingSec: number; tss: number },
  longestRideSec: number,
  ctl: number,
): Readiness {
  const isTooShort = longestRideSec < Math.min(TOO_SHORT.sec, TOO_SHORT.share * movingSec);
  if (isTooShort || ctl < neededCtl(tss)) return 'unprepared';
  return longestRideSec < neededRideSec(movingSec) ? 'hard_finish' : 'ready';
}
