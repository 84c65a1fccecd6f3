import { isSprint } from '../intensity';
import { intervalMidpoint, shownInterval } from '../targets';
import type { Calibration, Step } from '../workout';

const CRITICAL_POWER_PCT = 103;
/** 70 J for each watt of FTP, in seconds × % of FTP. */
const W_PRIME = 7000;

/** The least that is left of the rider's work capacity above critical power, from 1 (all of it) down. Sprints are exempt. */
export function lowestWPrimeBalance(steps: Step[], calibration: Calibration): number {
  let spent = 0;
  let mostSpent = 0;
  for (const step of steps) {
    if (isSprint(step)) continue;
    const excess = intervalMidpoint(shownInterval(step, calibration, 'power')) - CRITICAL_POWER_PCT;
    spent = excess > 0 ? spent + excess * step.sec : spent * (1 + excess / W_PRIME) ** step.sec;
    mostSpent = Math.max(mostSpent, spent);
  }
  return 1 - mostSpent / W_PRIME;
}
