import type { Alternative, Workout } from '@/contract/workouts';
import type { LocalDate } from '@/domain/calendar';

/** What a rider can do to a workout without a connection. */
export type WorkoutAction =
  | { kind: 'skip'; reason: string | null }
  | { kind: 'swap'; alternative: Alternative }
  | { kind: 'reschedule'; date: LocalDate };

export type QueuedAction = WorkoutAction & {
  /** The server applies an id once, however often it is sent. */
  actionId: string;
  /** Higher is later. */
  place: number;
  riderId: string;
  workoutId: string;
  /** For the notice if the action is refused, by when the workout may be gone. */
  workoutTitle: string;
};

/** Both swaps chose among the alternatives of the workout that the server knows, so only the later should go. */
export function replaces(later: QueuedAction, earlier: QueuedAction): boolean {
  const areSwaps = later.kind === 'swap' && earlier.kind === 'swap';
  return areSwaps && later.workoutId === earlier.workoutId && later.place > earlier.place;
}

export interface ShownWorkout extends Workout {
  isPending: boolean;
}

function applyAction(workout: Workout, action: WorkoutAction): Workout {
  switch (action.kind) {
    case 'skip':
      return { ...workout, status: 'skipped', skipReason: action.reason };
    case 'swap':
      return { ...workout, ...action.alternative, id: workout.id };
    case 'reschedule':
      return action.date === workout.date
        ? workout
        : { ...workout, status: 'planned', date: action.date, movedFrom: workout.date };
  }
}

/** The workout as it will be once the queue has been sent. No action undoes one that was ridden meanwhile. */
export function withQueuedActions(workout: Workout, queue: QueuedAction[]): ShownWorkout {
  const actions = workout.status === 'done' ? [] : queue.filter(({ workoutId }) => workoutId === workout.id);
  return { ...actions.reduce(applyAction, workout), isPending: actions.length > 0 };
}
