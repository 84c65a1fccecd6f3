import type { Workout } from '@/contract/workouts';
import { useQueuedActions } from '@/lib/offline/action-queue';
import { type ShownWorkout, withQueuedActions } from '@/lib/offline/workout-action';

import { useAccount } from './use-account';
import { useKeptRides } from './use-kept-rides';

interface UnsentChanges {
  hasAny: boolean;
  /** The workout as it will be once the server has heard. */
  applyTo: (workout: Workout) => ShownWorkout;
}

/** What only this device knows so far: queued actions, and rides finished in the player. */
export function useUnsentChanges(): UnsentChanges {
  const queue = useQueuedActions(useAccount().id);
  const rides = useKeptRides().filter(({ isFinished, refusal }) => isFinished && !refusal);
  return {
    hasAny: queue.length + rides.length > 0,
    applyTo(workout) {
      const shown = withQueuedActions(workout, queue);
      const isRidden = rides.some((ride) => ride.workout.id === workout.id);
      return isRidden ? { ...shown, status: 'done', isPending: true } : shown;
    },
  };
}
