import { totalSec } from '../plan/intensity';
import type { Sample } from '../sensors/latest-readings';
import { type Erg, ERG_HOLDING, ERG_RETURNING, ergWatts, nextErg } from './erg';
import { placeOf, type Progress, secToGo } from './progress';
import { heldWatts, type PlayedWorkout } from './step-target';
import { emptyTrace, extendTrace, type Trace } from './trace';

/** Live power is shown as the mean of this many seconds, as bike computers show it. */
const SMOOTHING_SEC = 3;
/** Longer than the wait for a standing start. */
const STILL_SEC = 30;

/** `waiting` is a pause that pedalling ends. */
export type RideStatus = 'riding' | 'paused' | 'waiting';

export interface LiveRide {
  workout: PlayedWorkout;
  progress: Progress;
  status: RideStatus;
  trace: Trace;
  /** The last few seconds, oldest first. */
  recent: Sample[];
  /** Seconds in a row without power, once there has been some. */
  stillSec: number | null;
  erg: Erg;
}

export function isPedalling({ power }: Sample): boolean {
  return power !== null && power > 0;
}

export function pausedRide(workout: PlayedWorkout, progress: Progress, samples: Sample[]): LiveRide {
  const trace = samples.reduce(extendTrace, emptyTrace(totalSec(workout.steps)));
  return { workout, progress, status: 'paused', trace, recent: [], stillSec: null, erg: ERG_HOLDING };
}

export function resumed(ride: LiveRide): LiveRide {
  const erg = ride.progress.riddenSec === 0 ? ERG_HOLDING : ERG_RETURNING;
  return { ...ride, status: 'riding', recent: [], stillSec: null, erg };
}

function targetWatts({ workout, progress }: LiveRide): number | null {
  return heldWatts(workout, placeOf(progress).index, progress.intensityPct);
}

/** What the trainer should hold now, or null to let go. */
export function trainerWatts(ride: LiveRide): number | null {
  return ride.status === 'riding' ? ergWatts(ride.erg, targetWatts(ride)) : null;
}

/**
 * After one more second. The ride waits for a rider who isn't pedalling as the workout ends, and for one who has
 * climbed off. Outdoors, still pedals may be a descent, and a silent trainer may only be out of reach.
 */
export function rideSecond(ride: LiveRide, sample: Sample, isOnTrainer: boolean): LiveRide {
  const progress = { ...ride.progress, riddenSec: ride.progress.riddenSec + 1 };
  const stillSec = isPedalling(sample) ? 0 : nextStillSec(ride, sample);
  const toGo = secToGo(progress);
  const hasClimbedOff = (stillSec ?? 0) >= STILL_SEC && (toGo < 0 || (isOnTrainer && sample.power === 0));
  return {
    ...ride,
    progress,
    status: hasClimbedOff || (toGo === 0 && stillSec !== 0) ? 'waiting' : 'riding',
    trace: extendTrace(ride.trace, sample),
    recent: [...ride.recent, sample].slice(-SMOOTHING_SEC),
    stillSec,
    erg: nextErg(ride.erg, sample, targetWatts(ride)),
  };
}

function nextStillSec({ stillSec }: LiveRide, { power }: Sample): number | null {
  return stillSec === null && power === null ? null : (stillSec ?? 0) + 1;
}

/** Skipping the last step ends the workout, as its last second would. */
export function bent(ride: LiveRide, bend: (progress: Progress) => Progress): LiveRide {
  const progress = bend(ride.progress);
  const hasEnded = secToGo(ride.progress) > 0 && secToGo(progress) === 0;
  return { ...ride, progress, status: hasEnded && ride.stillSec !== 0 ? 'waiting' : ride.status };
}
