import { maxBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { RideSummary } from '@/contract/rides';
import type { Workout } from '@/contract/workouts';
import { useApiMutation } from '@/hooks/use-api';
import { showFailure } from '@/lib/toast';

/** Of a day's rides, the one most likely to have been ridden in place of its workout. */
export function longestUnplanned(rides: RideSummary[]): RideSummary | undefined {
  return maxBy(
    rides.filter(({ plannedWorkoutId }) => !plannedWorkoutId),
    ({ durationSec }) => durationSec,
  );
}

export function CountRideButton({ ride, workout }: { ride: RideSummary; workout: Workout }): ReactNode {
  const { mutate, isPending } = useApiMutation('linkRide');
  return (
    <Button
      variant="plain"
      label="Count it"
      spokenLabel={`Count it: ${ride.name} as ${workout.title}`}
      busy={isPending}
      onPress={() =>
        mutate({ params: { id: ride.id }, body: { workoutId: workout.id } }, { onError: showFailure })
      }
    />
  );
}
