import type { Alternative, Workout } from '@/contract/workouts';
import type { LocalDate } from '@/domain/calendar';

import type { Action, QueuedAction } from './action';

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

export function reschedule(
  { id, title, date: movedFrom }: Named & { date?: LocalDate },
  date: LocalDate,
): WorkoutAction {
  return {
    route: 'rescheduleWorkout',
    input: { params: { id }, body: { date } },
    refusal: `${title} wasn't moved.`,
    movedFrom,
  };
}

/** While it is pending, its `changeId` is the id of the action in the queue. */
export type ShownChoice = Workout['choices'][number] & { isPending?: boolean };

export interface ShownWorkout extends Workout {
  choices: ShownChoice[];
  isPending: boolean;
}

function workoutIdOf({ route, input }: Action): unknown {
  if (route === 'logRide') return input.body.workoutId;
  return 'params' in input && 'id' in input.params && input.params.id;
}

function applyAction(workout: ShownWorkout, action: QueuedAction): ShownWorkout {
  const chosen = (kind: ShownChoice['kind'], changes: Partial<Workout> | undefined): ShownWorkout => ({
    ...workout,
    ...changes,
    choices: [...workout.choices, { changeId: action.actionId, kind, canUndo: true, isPending: true }],
    isPending: true,
  });
  switch (action.route) {
    case 'skipWorkout':
      return chosen('skip', { status: 'skipped', skipReason: action.input.body.reason ?? null });
    case 'swapWorkout':
      return chosen('swap', { ...action.swappedIn, progression: null });
    case 'rescheduleWorkout': {
      const { date } = action.input.body;
      const movedFrom = date === workout.date ? workout.movedFrom : workout.date;
      return chosen('move', { status: 'planned', date, movedFrom });
    }
    case 'logRide':
      return { ...workout, status: 'done', isPending: true };
    default:
      return workout;
  }
}

/** The workout as it will be once the queue has been sent. No action undoes one that was ridden meanwhile. */
export function withQueuedActions(workout: Workout, queue: QueuedAction[]): ShownWorkout {
  const actions =
    workout.status === 'done' ? [] : queue.filter((action) => workoutIdOf(action) === workout.id);
  return actions.reduce(applyAction, { ...workout, isPending: false });
}
