import { LEAST_COOL_DOWN_SEC } from '../plan/safety';
import { INTERVAL_SEC } from '../plan/targets';
import type { Part, Step, StepRole } from '../plan/workout';

type Details = Partial<Pick<Step, 'role' | 'cadence' | 'label' | 'cue'>>;

/** Midpoints, in % of FTP. */
export const EASY_PCT = { recovery: 50, spin: 55, warmUp: 60, endurance: 65, brisk: 72, group: 75 } as const;

export const CADENCE = {
  fromRest: { low: 50, high: 100 },
  bigGear: { low: 55, high: 65 },
  climbing: { low: 65, high: 75 },
  steady: { low: 85, high: 95 },
  quick: { low: 95, high: 105 },
  spinning: { low: 100, high: 110 },
} as const;

export function cued(label: string, cue: string, cadence?: Step['cadence']): Details {
  return cadence ? { label, cadence, cue } : { label, cue };
}

export function effortStep(sec: number, pct: number, details?: Details): Step {
  return { role: 'effort', sec, lowPct: pct - 5, highPct: pct + 5, ...details };
}

export function easyStep(role: StepRole, sec: number, pct: number, details?: Details): Step {
  return { role, sec, lowPct: pct - 10, highPct: pct + 10, ...details };
}

export function recoveryStep(sec: number): Step {
  return easyStep('recovery', sec, EASY_PCT.recovery);
}

export function sprintStep(allOutSec: number, details?: Details): Step {
  return { role: 'effort', sec: INTERVAL_SEC.min, lowPct: 160, highPct: 200, allOutSec, ...details };
}

/** Easy riding of any length, split where one step would be too long. No time gives no steps. */
export function steadySteps(sec: number, pct: number = EASY_PCT.endurance): Step[] {
  if (sec <= 0) return [];
  const firstSec = Math.min(sec, 300 * Math.ceil(sec / Math.ceil(sec / INTERVAL_SEC.max) / 300));
  return [easyStep('steady', firstSec, pct), ...steadySteps(sec - firstSec, pct)];
}

export function repeat(times: number, parts: Part[], rest?: Step): Part[] {
  return times === 1 ? parts : [{ times, parts, ...(rest && { rest }) }];
}

export function easyWarmUp(sec: number): Step {
  return easyStep('warm_up', sec, EASY_PCT.warmUp);
}

/** Ten or fifteen minutes that build, with a few short efforts at `openerPct` to open the legs. */
export function buildingWarmUp(minutes: 10 | 15, openerPct: number): Part[] {
  const isFull = minutes === 15;
  const riseSec = isFull ? 180 : 120;
  const opener = effortStep(30, openerPct, { role: 'warm_up', label: 'Opener', cadence: CADENCE.quick });
  return [
    easyStep('warm_up', riseSec + 60, EASY_PCT.spin, { cue: 'Start gently, in a light gear.' }),
    easyStep('warm_up', riseSec, EASY_PCT.endurance),
    easyStep('warm_up', riseSec, EASY_PCT.brisk),
    ...repeat(isFull ? 3 : 2, [opener], easyStep('warm_up', isFull ? 60 : 30, EASY_PCT.spin)),
    easyStep('warm_up', 90, EASY_PCT.spin, { cue: 'Have a drink, and let your breathing settle.' }),
  ];
}

export function coolDown(sec: number = LEAST_COOL_DOWN_SEC): Step {
  return easyStep('cool_down', sec, EASY_PCT.recovery);
}

/** Riders think of a workout's length in fives of minutes, and past an hour in quarters. */
export function roundMinutes(minutes: number, round: (value: number) => number = Math.round): number {
  const unit = minutes > 60 ? 15 : 5;
  return unit * round(minutes / unit);
}
