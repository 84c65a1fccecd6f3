import { timeOffOn } from '../plan/safety/day-rules';
import type { PlanState, PlanWorkout } from './plan-state';

type Standing = Pick<PlanWorkout, 'status' | 'skipReason'>;

function standingOf({ today, timeOff }: PlanState, workout: PlanWorkout, hasRide: boolean): Standing {
  const skipReason = workout.isSkipped ? workout.skipReason : null;
  if (hasRide || workout.isDoneByHand) return { status: 'done', skipReason };
  if (workout.isSkipped) return { status: 'skipped', skipReason };
  if (workout.date >= today) return { status: 'planned', skipReason };
  const absence = timeOffOn(timeOff, workout.date);
  return absence
    ? { status: 'skipped', skipReason: `You were ${absence.kind}.` }
    : { status: 'missed', skipReason };
}

/** Statuses are derived afresh each time, so a late ride, a deleted one and a clock set back all come out right. */
export function markStatuses(state: PlanState): PlanState {
  const ridden = new Set(state.rides.map(({ workoutId }) => workoutId));
  const workouts = state.workouts.map((workout) => {
    const { status, skipReason } = standingOf(state, workout, ridden.has(workout.id));
    if (status === workout.status && skipReason === workout.skipReason) return workout;
    const isMakeUpDecided = workout.isMakeUpDecided && isLost({ status });
    return { ...workout, status, skipReason, isMakeUpDecided };
  });
  return { ...state, workouts };
}

export function isLost({ status }: Pick<PlanWorkout, 'status'>): boolean {
  return status === 'missed' || status === 'skipped';
}
