import { mainStep, totalSec, workSec } from '../intensity';
import { LEAST_COOL_DOWN_SEC, LEAST_WARM_UP_SEC } from '../safety/session-rules';
import { INTERVAL_SEC, isWork, stepMidpoint } from '../targets';
import type { Step } from '../workout';
import { INTERVAL_FAMILIES, type IntervalFamily, type SetShape } from './interval-families';
import { EASY_PCT, easyStep, recoveryStep, repeated, type Session, steadySteps, toFives } from './steps';

export interface IntervalSet extends SetShape {
  family: IntervalFamily;
  pct: number;
}

const MOST_EXTRA_WARM_UP_MINUTES = 5;
const LEAST_ENDURANCE_MINUTES = 10;
/** Efforts need fresh legs, so most of a long ride comes after them, and all of it after a test. */
const BEFORE_EFFORTS = { fromMinutes: 45, share: 1 / 3, mostMinutes: 30 } as const;

function setSteps({ family, repeats, effortSec, restSec, pct }: IntervalSet): Step[] {
  return repeated(repeats, INTERVAL_FAMILIES[family].effort(effortSec, pct), [recoveryStep(restSec)]);
}

/** From a session's first effort to its last. */
export function setStepsOf({ steps }: Session): Step[] {
  return steps.slice(steps.findIndex(isWork), steps.findLastIndex(isWork) + 1);
}

/** Reads the set back from a session that has one. */
export function setOf(session: Session): Omit<IntervalSet, 'family'> {
  // The half-minute breaks inside a set of 30/30s are not rests between repeats.
  const rests = setStepsOf(session).filter((step) => !isWork(step) && step.sec > INTERVAL_SEC.min);
  const repeats = rests.length + 1;
  return {
    repeats,
    effortSec: workSec(session.steps) / repeats,
    restSec: rests.at(0)?.sec ?? INTERVAL_SEC.min,
    pct: stepMidpoint(mainStep(session.steps)),
  };
}

/** The shortest ride that holds the set. */
export function leastMinutesFor(set: IntervalSet): number {
  return (LEAST_WARM_UP_SEC + totalSec(setSteps(set)) + LEAST_COOL_DOWN_SEC) / 60;
}

/** Spare time goes to the warm-up, then to endurance riding, and what is left to the cool-down. */
export function intervalSession(set: IntervalSet, minutes: number): Session {
  const spare = Math.max(0, minutes - leastMinutesFor(set));
  const extraWarmUp = Math.min(MOST_EXTRA_WARM_UP_MINUTES, Math.floor(spare));
  const endurance =
    spare - extraWarmUp < LEAST_ENDURANCE_MINUTES ? 0 : toFives(spare - extraWarmUp, Math.floor);
  const ridesOutFirst = endurance >= BEFORE_EFFORTS.fromMinutes && set.family !== 'test';
  const before = ridesOutFirst
    ? Math.min(BEFORE_EFFORTS.mostMinutes, toFives(BEFORE_EFFORTS.share * endurance))
    : 0;
  return {
    title: INTERVAL_FAMILIES[set.family].title(set),
    family: set.family,
    steps: [
      easyStep(LEAST_WARM_UP_SEC + extraWarmUp * 60, EASY_PCT.warmUp),
      ...steadySteps(before * 60, EASY_PCT.endurance),
      ...setSteps(set),
      ...steadySteps((endurance - before) * 60, EASY_PCT.endurance),
      recoveryStep(LEAST_COOL_DOWN_SEC + Math.round((spare - extraWarmUp - endurance) * 60)),
    ],
  };
}
