import type { Alternative, Workout } from '@/contract/workouts';
import type { LocalDate } from '@/domain/calendar';

import type { Action } from './action';

type Named = Pick<Workout, 'id' | 'title'>;
export type WorkoutAction = Action<'skipWorkout' | 'swapWorkout' | 'rescheduleWorkout'>;

export function skip({ id, title }: Named, reason: string | null): WorkoutAction {
  return {
    route: 'skipWorkout',
    input: { params: { id }, body: { reason } },
    refusal: `${title} wasn't skipped.`,
  };
}

export function swap(
  { id, title }: Named,
  { id: alternativeId, ...swappedIn }: Named & Partial<Alternative>,
): WorkoutAction {
  return {
    route: 'swapWorkout',
    input: { params: { id }, body: { alternativeId } },
    refusal: `${title} wasn't swapped.`,
    swappedIn,
  };
}

export function reschedule({ id, title }: Named, date: LocalDate): WorkoutAction {
  return {
    route: 'rescheduleWorkout',
    input: { params: { id }, body: { date } },
    refusal: `${title} wasn't moved.`,
  };
}

/** Both swaps chose among the alternatives of the workout that the server knows, so only the later should go. */
export function replaces(later: Action, earlier: Action): boolean {
  const areSwaps = later.route === 'swapWorkout' && earlier.route === 'swapWorkout';
  return areSwaps && later.input.params.id === earlier.input.params.id;
}

export interface ShownWorkout extends Workout {
  isPending: boolean;
}

function changesTo(workout: Workout, action: Action): Partial<Workout> | false {
  switch (action.route) {
    case 'skipWorkout':
      return (
        action.input.params.id === workout.id && {
          status: 'skipped',
          skipReason: action.input.body.reason ?? null,
        }
      );
    case 'swapWorkout':
      return action.input.params.id === workout.id && { ...action.swappedIn };
    case 'rescheduleWorkout': {
      const { date } = action.input.body;
      const movedFrom = date === workout.date ? workout.movedFrom : workout.date;
      return action.input.params.id === workout.id && { status: 'planned', date, movedFrom };
    }
    default:
      return false;
  }
}

/** The workout as it will be once the queue has been sent. No action undoes one that was ridden meanwhile. */
export function withQueuedActions(workout: Workout, queue: Action[]): ShownWorkout {
  const saved = { ...workout, isPending: false };
  if (workout.status === 'done') return saved;
  return queue.reduce((shown, action) => {
    const changes = changesTo(shown, action);
    return changes ? { ...shown, ...changes, isPending: true } : shown;
  }, saved);
}
