import { absoluteTarget, intervalMidpoint, isWork, shownInterval } from '@/domain/plan/targets';
import type { PrescribedWorkout, Step } from '@/domain/plan/workout';
import type { Recording } from '@/domain/ride/recording';

import { type Outing, record, ride, USUAL_THRESHOLD_HR } from './outing';
import { type Leg, repeat } from './pedalling';

export type RideStyle = 'exact' | 'trainer' | 'outdoors' | 'fading' | 'badly';

type RiddenWorkout = Pick<PrescribedWorkout, 'steps' | 'calibration'>;

/** Shares of the way through the workout, and of the target power lost by then. */
const FADING = { from: 0.5, lostByEnd: 0.14, givesUpAt: 1 };
const BADLY = { from: 0.1, lostByEnd: 0.7, givesUpAt: 0.55 };
/** Of FTP. */
const SOFT_PEDALLING = 0.6;

/** Every style but 'exact' is limited by the rider's true FTP. */
export function rideWorkout(workout: RiddenWorkout, style: RideStyle, given: Outing): Recording {
  const thresholdHr = given.thresholdHr ?? workout.calibration.thresholdHr ?? USUAL_THRESHOLD_HR;
  const outing = { ...given, thresholdHr };
  const legs = legsOf(workout, outing.ftpW).flatMap((leg, index) =>
    sprinted(leg, workout.steps[index], outing.ftpW),
  );
  switch (style) {
    case 'exact':
      return rideExactly(workout, outing);
    case 'trainer':
      return ride(legs, 'indoors', outing);
    case 'outdoors':
      return ride(legs, 'outdoors', outing);
    case 'fading':
      return ride(tiring(legs, FADING), 'indoors', outing);
    case 'badly':
      return ride(tiring(legs, BADLY), 'indoors', outing);
  }
}

function rideExactly(workout: RiddenWorkout, outing: Outing & { thresholdHr: number }): Recording {
  const seconds = legsOf(workout, outing.ftpW).flatMap(({ sec, watts }, index) => {
    const hrPct = intervalMidpoint(shownInterval(workout.steps[index], workout.calibration, 'hr'));
    return repeat(sec, () => ({ watts, hr: absoluteTarget(hrPct, outing.thresholdHr) }));
  });
  return record(seconds, 'indoors', outing);
}

function legsOf({ steps, calibration }: RiddenWorkout, ftpW: number): Leg[] {
  return steps.map((step) => ({
    sec: step.sec,
    watts: absoluteTarget(intervalMidpoint(shownInterval(step, calibration, 'power')), ftpW),
    isEffort: isWork(step),
  }));
}

/** A short sprint does its step's work at once, and the rest is soft-pedalled. */
function sprinted(leg: Leg, { sec, allOutSec = sec }: Step, ftpW: number): Leg[] {
  const after = { ...leg, sec: sec - allOutSec, watts: SOFT_PEDALLING * ftpW };
  return [{ ...leg, sec: allOutSec, watts: (leg.watts * sec - after.watts * after.sec) / allOutSec }, after];
}

function tiring(legs: Leg[], { from, lostByEnd, givesUpAt }: typeof FADING): Leg[] {
  const seconds = legs.flatMap((leg) => repeat(leg.sec, () => leg));
  return seconds.slice(0, Math.ceil(seconds.length * givesUpAt)).map((leg, second) => {
    const lost = (lostByEnd * Math.max(0, second / seconds.length - from)) / (1 - from);
    return { ...leg, sec: 1, watts: leg.watts * (1 - lost) };
  });
}
